import { fireEvent, screen } from '@testing-library/react-native'
import {
  createNumberedPhrases,
  SAMPLE_LIBRARY,
} from '@dev/sample-data/sampleData'
import {
  advanceTime,
  fillField,
  pressButton,
  renderTab,
} from '@dev/testing/appActions'

async function renderGreetings(options = {}) {
  const app = await renderTab('Settings', options)
  await pressButton(/Greeting and Goodbye/)
  return app
}

async function readPhrases({ databaseProvider }) {
  const database = await databaseProvider.openDatabase('library')
  return database.executeQuery({ sql: 'SELECT text, category FROM phrase' })
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('an empty slot', () => {
  it('suggests wording without saving or speaking it', async () => {
    const { services } = await renderGreetings()

    expect(screen.getByDisplayValue(/I type to talk.*pauses/)).toBeOnTheScreen()
    expect(await readPhrases(services)).toEqual([])
    expect(services.speechSynthesizer.spokenTexts).toEqual([])
  })

  it('saves edited wording once for a double tap', async () => {
    const { services } = await renderGreetings()
    await fillField('Greeting wording', ' Hi, it’s Sam. ')

    const button = screen.getByRole('button', { name: 'Use this Greeting' })
    fireEvent.press(button)
    fireEvent.press(button)
    await advanceTime(0)

    expect(await readPhrases(services)).toEqual([
      { text: 'Hi, it’s Sam.', category: 'greeting' },
    ])
  })

  it.each([
    ['blank', '  ', 'Type what you want to say.'],
    ['over-long', 'a'.repeat(2001), 'Use 2,000 characters or fewer.'],
  ])('rejects %s wording', async (_name, text, expectedError) => {
    await renderGreetings()

    await fillField('Goodbye wording', text)

    expect(screen.getByText(expectedError)).toBeOnTheScreen()
    expect(
      screen.getByRole('button', { name: 'Use this Goodbye' })
    ).toBeDisabled()
  })

  it('opens the Paywall at the free limit and keeps the wording', async () => {
    await renderGreetings({ phrases: createNumberedPhrases(10) })
    await fillField('Greeting wording', 'Hi, it’s Sam.')

    await pressButton('Use this Greeting')
    expect(screen.getByText('Sayline Premium')).toBeOnTheScreen()

    expect(
      screen.getByDisplayValue('Hi, it’s Sam.', { includeHiddenElements: true })
    ).toBeOnTheScreen()
  })

  it('says that the phone is full when the save fails', async () => {
    await renderGreetings({
      phrases: createNumberedPhrases(1),
      disk: { isFull: true },
    })

    await pressButton('Use this Goodbye')

    expect(screen.getByText(/Your phone is full/)).toBeOnTheScreen()
  })
})

describe('a filled slot', () => {
  it('previews its item', async () => {
    const { services } = await renderGreetings({
      phrases: [{ text: 'Bye', category: 'goodbye' }],
    })

    await pressButton('Preview')

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Bye'])
  })

  it('is cleared without deleting its item', async () => {
    const { services } = await renderGreetings({
      phrases: [{ text: 'Bye', category: 'goodbye' }],
    })

    await pressButton('Clear Goodbye')

    expect(screen.getByText(/No Goodbye yet/)).toBeOnTheScreen()
    expect(await readPhrases(services)).toHaveLength(1)
  })

  it('changes to any recording', async () => {
    await renderGreetings(SAMPLE_LIBRARY)
    await pressButton('Change Greeting')

    fireEvent.press(screen.getByRole('radio', { name: 'Recordings' }))
    fireEvent.press(await screen.findByRole('radio', { name: /My laugh/ }))
    await advanceTime(500)

    expect(screen.getByText('My laugh')).toBeOnTheScreen()
    expect(
      screen.getByRole('button', { name: 'Change Greeting' })
    ).toBeOnTheScreen()
  })

  it('opens the picker on its current item', async () => {
    await renderGreetings({
      recordings: [{ title: 'Hi', category: 'greeting' }],
    })

    await pressButton('Change Greeting')

    expect(screen.getByRole('radio', { name: /Hi/ })).toBeChecked()
  })
})

it('offers Retry when a change to a slot could not be stored', async () => {
  await renderGreetings({ ...SAMPLE_LIBRARY, disk: { isFull: true } })

  await pressButton('Clear Goodbye')

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

it('opens the Paywall when a free user turns on auto-play', async () => {
  await renderGreetings()

  fireEvent(
    screen.getByRole('switch', { name: /Auto-play/ }),
    'valueChange',
    true
  )

  expect(await screen.findByText('Sayline Premium')).toBeOnTheScreen()
})

it.each([
  ['android', 1],
  ['ios', 0],
])(
  'on %s, shows the dialling advice %d times',
  async (platform, expectedCount) => {
    await renderGreetings({ platform })

    expect(screen.queryAllByText(/once the call is answered/)).toHaveLength(
      expectedCount
    )
  }
)
