import { screen } from '@testing-library/react-native'
import { advanceTime, openTab, pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import { joinCall } from '@dev/testing/talkActions'

async function renderCallBar() {
  const app = await renderApp({ phrases: [{ text: 'Hello' }] })
  await joinCall(app.services)
  await openTab('Library')
  return app
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('shows the time since joining', async () => {
  await renderCallBar()

  await advanceTime(12_000)

  expect(screen.getByText('In call – 00:12')).toBeOnTheScreen()
})

it('stops playback', async () => {
  const { services } = await renderCallBar()
  await pressButton('Say in call: Hello')

  await pressButton('Stop')

  expect(services.speechSynthesizer.getState().activeUtterance).toBeNull()
})

it('returns to Talk each time', async () => {
  await renderCallBar()
  await pressButton(/Back to Talk/)
  await openTab('History')

  await pressButton(/Back to Talk/)

  expect(screen.getByRole('tab', { name: 'Talk' })).toBeSelected()
})

it('disappears when the call ends', async () => {
  const { services } = await renderCallBar()

  services.callObserver.endCall()
  await advanceTime(0)

  expect(screen.queryByText('Back to Talk')).toBeNull()
})
