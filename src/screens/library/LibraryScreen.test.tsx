import { fireEvent, screen } from '@testing-library/react-native'
import { SAMPLE_LIBRARY } from '@dev/sample-data/sampleData'
import { advanceTime, fillField, pressButton } from '@dev/testing/appActions'
import { renderLibrary } from '@dev/testing/libraryActions'
import { createSyncNetwork } from '@dev/testing/sync/createSyncNetwork'

const SYNC_ENABLED = { isPremium: true, settings: { syncEnabled: true } }

jest.useFakeTimers()

function requestDeletion(title) {
  fireEvent(screen.getByText(title), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  })
}

it('invites the user to add a first phrase', async () => {
  await renderLibrary()

  expect(screen.getByText('No phrases yet – add your first')).toBeVisible()
})

it('shows a skeleton while the database opens', async () => {
  await renderLibrary({
    beforeMount: (services) => services.databaseProvider.library.suspendCalls(),
  })

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
})

it('shows the items on Retry after the database failed to open', async () => {
  const { services } = await renderLibrary({
    ...SAMPLE_LIBRARY,
    beforeMount: (fakes) => fakes.databaseProvider.library.failAllCalls(),
  })
  services.databaseProvider.library.clearFaults()

  await pressButton('Retry')

  expect(screen.getByText('My address')).toBeOnTheScreen()
})

it('still speaks on Talk when the database cannot open', async () => {
  const { services } = await renderLibrary({
    beforeMount: (fakes) => fakes.databaseProvider.library.failAllCalls(),
  })
  fireEvent.press(screen.getByRole('tab', { name: 'Talk' }))

  await pressButton('Yes')

  expect(services.speechSynthesizer.spokenTexts).toHaveLength(1)
})

it('shows only the phrases that match the search', async () => {
  await renderLibrary(SAMPLE_LIBRARY)

  await fillField('Search phrases', 'ORCHARD')

  expect(screen.getByRole('button', { name: /^Play / })).toHaveAccessibleName(
    'Play My address'
  )
})

it('says when nothing matches the search', async () => {
  await renderLibrary(SAMPLE_LIBRARY)

  await fillField('Search phrases', 'dentist')

  expect(screen.getByText('No matching phrases')).toBeVisible()
})

it('clears the search field on Show all', async () => {
  await renderLibrary(SAMPLE_LIBRARY)
  await fillField('Search phrases', 'dentist')

  await pressButton('Show all')

  expect(screen.getByLabelText('Search phrases')).toHaveDisplayValue('')
})

it.each([
  [150, 'Stop Hello'],
  [600, 'Play Hello'],
])('after a second tap on Play at %d ms offers %s', async (delayMs, label) => {
  await renderLibrary({ phrases: [{ text: 'Hello' }] })

  fireEvent.press(screen.getByLabelText('Play Hello'))
  await advanceTime(delayMs)
  await pressButton('Stop Hello')

  expect(screen.getByLabelText(label)).toBeEnabled()
})

it('counts a repeated tap on the star once', async () => {
  await renderLibrary({ phrases: [{ text: 'Hello' }] })

  fireEvent.press(screen.getByLabelText('Add to favourites: Hello'))
  await advanceTime(150)
  await pressButton('Remove from favourites: Hello')

  expect(screen.getByLabelText('Remove from favourites: Hello')).toBeEnabled()
})

it('marks missing audio and disables its play button', async () => {
  await renderLibrary(
    {
      recordings: [{ title: 'My laugh' }],
      beforeMount: (services) => services.fileStorage.files.clear(),
    },
    'Recordings'
  )

  expect(screen.getByText('Audio missing')).toBeOnTheScreen()
  expect(screen.getByLabelText('Play My laugh')).toBeDisabled()
})

it('marks a recording that the server rejected', async () => {
  const network = createSyncNetwork({ maxMediaBytes: 1 })
  const recordings = [{ title: 'My laugh' }]

  await renderLibrary(network.createDeviceOptions({ recordings }), 'Recordings')

  expect(await screen.findByText('Not synced')).toBeOnTheScreen()
})

it('syncs on pull to refresh', async () => {
  const { services } = await renderLibrary(SYNC_ENABLED)
  const initialRequestCount = services.httpTransport.requests.length

  fireEvent(screen.getByText(/No phrases yet/), 'refresh')
  await advanceTime(0)

  expect(services.httpTransport.requests.length).toBeGreaterThan(
    initialRequestCount
  )
})

describe('deletion', () => {
  const options = { recordings: [{ title: 'My laugh' }] }

  it('removes the row and its file after a confirmation', async () => {
    const { services } = await renderLibrary(options, 'Recordings')

    requestDeletion('My laugh')
    await pressButton('Delete')

    expect(screen.getByText(/No recordings yet/)).toBeVisible()
    expect(services.fileStorage.files.size).toBe(0)
  })

  it('reports a failure and keeps the file', async () => {
    const { services } = await renderLibrary(options, 'Recordings')
    services.databaseProvider.library.failNextCall('executeBatch')

    requestDeletion('My laugh')
    await pressButton('Delete')

    expect(screen.getByText(/could not be saved/)).toBeVisible()
    expect(services.fileStorage.files.size).toBe(1)
  })

  it('warns that it affects every device when sync is on', async () => {
    await renderLibrary({ ...options, ...SYNC_ENABLED }, 'Recordings')

    requestDeletion('My laugh')

    expect(screen.getByText(/on all your devices/)).toBeOnTheScreen()
  })
})
