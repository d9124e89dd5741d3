import { screen } from '@testing-library/react-native'
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderTab,
} from '@dev/testing/appActions'

const AUTOMATIC_OPTIONS = {
  isPremium: true,
  settings: { autoJoin: true, autoPlayGreeting: true },
  phrases: [{ text: 'Hello', category: 'greeting' }],
  speechSynthesizer: { mode: 'instant' },
}

async function connectCall({ callObserver }) {
  callObserver.connectCall()
  await advanceTime(0)
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('joins on Talk and plays the Greeting once, 1.5 seconds after connecting', async () => {
  const { services } = await renderTab('Library', AUTOMATIC_OPTIONS)
  const { speechSynthesizer } = services

  await connectCall(services)
  await advanceTime(1400)
  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen()
  expect(speechSynthesizer.spokenTexts).toEqual([])

  await advanceTime(100)
  expect(speechSynthesizer.spokenTexts).toEqual(['Hello'])
  await advanceTime(10_000)
  expect(speechSynthesizer.spokenTexts).toEqual(['Hello'])
})

it('shows the pending Greeting with a button that cancels it', async () => {
  const { services } = await renderTab('Library', AUTOMATIC_OPTIONS)
  await connectCall(services)

  await pressButton(/Cancel/)
  await advanceTime(5000)

  expect(services.speechSynthesizer.spokenTexts).toEqual([])
})

it('shows Talk again for the next call', async () => {
  const { services } = await renderTab('Library', AUTOMATIC_OPTIONS)
  await connectCall(services)
  services.callObserver.endCall()
  await openTab('History')

  await connectCall(services)

  expect(screen.getByRole('tab', { name: 'Talk' })).toBeSelected()
})

it('closes every pushed screen', async () => {
  const { services } = await renderTab('Settings', AUTOMATIC_OPTIONS)
  await pressButton(/Greeting and Goodbye/)
  await pressButton('Change Greeting')

  await connectCall(services)

  expect(screen.getByRole('tab', { name: 'Talk' })).toBeSelected()
  expect(
    screen.queryByLabelText('Goodbye wording', { includeHiddenElements: true })
  ).toBeNull()
})

it('closes a dialog that is open on another tab', async () => {
  const { services } = await renderTab('History', {
    ...AUTOMATIC_OPTIONS,
    history: [{ lines: ['Hi'] }],
  })
  await pressButton('Delete all')
  const dialogTitle = screen.getByText('Delete all History?')

  await connectCall(services)

  expect(dialogTitle).not.toBeOnTheScreen()
})

it('closes a dialog that belongs to no screen', async () => {
  const { services } = await renderTab('Settings', AUTOMATIC_OPTIONS)
  await pressButton('Restore purchases')
  const dialogButton = screen.getByRole('button', { name: 'OK' })

  await connectCall(services)

  expect(dialogButton).not.toBeOnTheScreen()
})

it('greets without leaving an editor that has unsaved work', async () => {
  const { services } = await renderTab('Library', AUTOMATIC_OPTIONS)
  await pressButton('New phrase')
  await fillField('What to say', 'Unsaved')

  await connectCall(services)
  await advanceTime(1500)

  expect(services.speechSynthesizer.spokenTexts).toEqual(['Hello'])
  expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen()
  expect(screen.queryByText('Discard your changes?')).toBeNull()
})

it('offers to cancel the Greeting over an editor that has unsaved work', async () => {
  const { services } = await renderTab('Library', AUTOMATIC_OPTIONS)
  await pressButton('New phrase')
  await fillField('What to say', 'Unsaved')
  await connectCall(services)

  await pressButton('Cancel')
  await advanceTime(5000)

  expect(services.speechSynthesizer.spokenTexts).toEqual([])
})

it('offers to stop the Greeting over an editor that has unsaved work', async () => {
  const { services } = await renderTab('Library', {
    ...AUTOMATIC_OPTIONS,
    speechSynthesizer: { mode: 'manual' },
  })
  await pressButton('New phrase')
  await fillField('What to say', 'Unsaved')
  await connectCall(services)
  await advanceTime(1500)

  await pressButton('Stop')

  expect(services.speechSynthesizer.getState().activeUtterance).toBeNull()
  expect(screen.queryByText('Greeting is playing')).toBeNull()
})

it('does not navigate for a free user', async () => {
  const { services } = await renderTab('Library', {
    ...AUTOMATIC_OPTIONS,
    isPremium: false,
  })

  await connectCall(services)

  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected()
})
