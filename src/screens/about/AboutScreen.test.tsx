import { screen } from '@testing-library/react-native'
import { pressButton, renderTab } from '@dev/testing/appActions'
import { config } from '@/config'

jest.useFakeTimers()
afterEach(() => jest.restoreAllMocks())

async function renderAbout(options) {
  await renderTab('Settings', options)
  await pressButton('About')
}

it('shows the app version', async () => {
  await renderAbout()

  expect(screen.getByText(`Version ${config.appVersion}`)).toBeOnTheScreen()
})

it.each([
  ['ios', /your iCloud/, /asks the App Store/],
  ['android', /your Google Drive/, /asks Google Play/],
])(
  'names the cloud and store of %s',
  async (platform, expectedCloud, expectedStore) => {
    await renderAbout({ platform })

    expect(screen.getByText(expectedCloud)).toBeOnTheScreen()
    expect(screen.getByText(expectedStore)).toBeOnTheScreen()
  }
)

it('omits error reports in a build without a Sentry DSN', async () => {
  jest.replaceProperty(config, 'sentryDsn', null)

  await renderAbout()

  expect(screen.queryByText('Error reports')).toBeNull()
})

describe('in a build with a Sentry DSN', () => {
  beforeEach(() => {
    jest.replaceProperty(config, 'sentryDsn', 'https://key@sentry.invalid/1')
  })

  it('lists error reports', async () => {
    await renderAbout()

    expect(screen.getByText('Error reports')).toBeOnTheScreen()
  })

  it('names Sentry on the Privacy page', async () => {
    await renderAbout()

    await pressButton('Privacy')

    expect(screen.getByText(/sends a report to Sentry/)).toBeOnTheScreen()
  })
})

it('opens the built-in terms', async () => {
  await renderAbout()

  await pressButton('Terms of use')

  expect(screen.getByText(/renews automatically/)).toBeOnTheScreen()
})

it('shows the text of a selected license', async () => {
  await renderAbout()
  await pressButton('Licences')

  await pressButton(/Figtree/)

  expect(screen.getByText(/The Figtree Project Authors/)).toBeOnTheScreen()
})
