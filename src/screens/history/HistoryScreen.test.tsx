import { fireEvent, screen } from '@testing-library/react-native'
import {
  advanceTime,
  openTab,
  pressButton,
  renderTab,
} from '@dev/testing/appActions'
import { joinCall, sendLine } from '@dev/testing/talkActions'

const EMPTY_TITLE = 'Calls you join will appear here'
const SAVED_CALLS = {
  isPremium: true,
  history: [{ lines: ['Newer'] }, { lines: ['Older'] }],
}
const CORRUPT_FILE = {
  isPremium: true,
  beforeMount: ({ databaseProvider }) =>
    databaseProvider.history.setFileBytes(new Uint8Array(4096).fill(7)),
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }))
afterEach(() => jest.useRealTimers())

it('shows an ended call with its three lines in order, and replays each', async () => {
  const texts = ['One', 'Two', 'Three']
  const { services } = await renderTab('Talk', {
    isPremium: true,
    speechSynthesizer: { mode: 'instant' },
  })
  await joinCall(services)
  for (const text of texts) await sendLine(text)
  services.callObserver.endCall()

  await openTab('History')
  expect(screen.getAllByText(/ · \d+ lines?$/)).toHaveLength(1)
  await pressButton(/3 lines/)
  for (const button of screen.getAllByRole('button', { name: /^Play / })) {
    fireEvent.press(button)
    await advanceTime(100)
  }

  expect(services.speechSynthesizer.spokenTexts).toEqual([...texts, ...texts])
})

it('groups sessions by day', async () => {
  const history = [1, 2, 24, 96, 240].map((hours) => ({
    lines: ['Hi'],
    ageMinutes: hours * 60,
  }))

  await renderTab('History', { isPremium: true, history })

  expect(
    screen.getAllByRole('heading').map(({ props }) => props.children)
  ).toEqual([
    'History',
    'Today',
    'Yesterday',
    'Monday 4 January',
    'Tuesday 29 December 2026',
  ])
})

it.each([
  [52, '52 sec · 1 line'],
  [250, '4 min · 1 line'],
  [3900, '1 h 5 min · 1 line'],
])('shows %d seconds as "%s"', async (durationSec, expectedText) => {
  await renderTab('History', {
    isPremium: true,
    history: [{ lines: ['Hi'], durationSec }],
  })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it('deletes one session through its accessibility action', async () => {
  await renderTab('History', SAVED_CALLS)

  fireEvent(
    screen.getByRole('button', { name: /Newer/ }),
    'accessibilityAction'
  )
  await advanceTime(0)
  await pressButton('Delete')

  expect(screen.queryByText('Newer')).toBeNull()
  expect(screen.getByText('Older')).toBeOnTheScreen()
})

it('deletes all sessions after a confirmation', async () => {
  await renderTab('History', SAVED_CALLS)

  await pressButton('Delete all')
  await pressButton('Delete')

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen()
})

it('keeps the sessions when the confirmation is cancelled', async () => {
  await renderTab('History', SAVED_CALLS)

  await pressButton('Delete all')
  await pressButton('Cancel')

  expect(screen.getByText('Newer')).toBeOnTheScreen()
})

it('warns that deleting during a call also stops saving it', async () => {
  const { services } = await renderTab('Talk', SAVED_CALLS)
  await joinCall(services)
  await openTab('History')

  await pressButton('Delete all')

  expect(screen.getByText(/current call will not be saved/)).toBeOnTheScreen()
})

it('says why a deletion failed', async () => {
  const { services } = await renderTab('History', SAVED_CALLS)
  services.databaseProvider.history.failNextCall('deleteDatabase')

  await pressButton('Delete all')
  await pressButton('Delete')

  expect(screen.getByText(/Nothing was deleted, because/)).toBeOnTheScreen()
})

it('hides the sessions when Premium is lost', async () => {
  const { services } = await renderTab('History', SAVED_CALLS)

  services.billing.expirePremium()
  await advanceTime(0)

  expect(screen.queryByText('Newer')).toBeNull()
  expect(await screen.findByText('Your History is locked')).toBeOnTheScreen()
})

it('deletes History without Premium', async () => {
  const { services } = await renderTab('History', {
    ...SAVED_CALLS,
    isPremium: false,
  })

  await pressButton('Delete all')
  await pressButton('Delete')

  const fileBytes = services.databaseProvider.history.getFileBytes()
  expect(Buffer.from(fileBytes).includes('Newer')).toBe(false)
})

it('opens the Paywall from the locked state', async () => {
  await renderTab('History')

  await pressButton('Upgrade')

  expect(screen.getByText('Sayline Premium')).toBeOnTheScreen()
})

it('turns History on from its turned-off state', async () => {
  await renderTab('History', {
    isPremium: true,
    settings: { keepHistory: false },
  })

  await pressButton('Turn on')

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen()
})

it('shows placeholders while loading', async () => {
  await renderTab('History', {
    isPremium: true,
    beforeMount: ({ databaseProvider }) =>
      databaseProvider.history.suspendCalls(),
  })

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

it('reports a corrupt database file', async () => {
  await renderTab('History', CORRUPT_FILE)

  expect(screen.getByText(/History file could not be read/)).toBeOnTheScreen()
})

it('recovers from a corrupt database file through Delete all', async () => {
  await renderTab('History', CORRUPT_FILE)

  await pressButton('Delete all')
  await pressButton('Delete')

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen()
})

it('loads on Retry after a read failure', async () => {
  const { services } = await renderTab('History', {
    ...SAVED_CALLS,
    beforeMount: ({ databaseProvider }) =>
      databaseProvider.history.failAllCalls(),
  })
  services.databaseProvider.history.clearFaults()

  await pressButton('Retry')

  expect(screen.getByText('Newer')).toBeOnTheScreen()
})

it('says that a full phone kept a call from being saved', async () => {
  const { services } = await renderTab('Talk', {
    ...SAVED_CALLS,
    disk: { isFull: true },
  })
  await joinCall(services)

  await openTab('History')

  expect(screen.getByText(/phone is full, so part of a call/)).toBeOnTheScreen()
})
