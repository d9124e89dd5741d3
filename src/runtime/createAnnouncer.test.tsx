import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { SAMPLE_LIBRARY } from '@dev/sample-data/sampleData'
import { advanceTime, pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import { joinCall, sendLine } from '@dev/testing/talkActions'

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility)

async function getAnnouncements() {
  await advanceTime(100)
  return announceMock.mock.calls.flat()
}

beforeEach(() => {
  jest.useFakeTimers()
  announceMock.mockClear()
})

it('announces each call change, and no timer tick', async () => {
  const { services } = await renderApp()

  await joinCall(services)
  await advanceTime(5000)
  await pressButton('Leave')
  services.callObserver.endCall()

  expect(await getAnnouncements()).toEqual([
    'Call detected. You can join it on Talk.',
    'Joined the call',
    'Left the call',
    'Call ended',
  ])
})

it('holds the announcement of a call joined by speaking until the line ends', async () => {
  const { services } = await renderApp()
  services.callObserver.connectCall()

  await sendLine('Hello')
  expect(await getAnnouncements()).not.toContain('Joined the call')
  services.speechSynthesizer.emitFinish()

  expect(await getAnnouncements()).toContain('Joined the call')
})

it('holds a failure until the next line ends', async () => {
  const { services } = await renderApp()
  await sendLine('First')
  await sendLine('Second')

  services.speechSynthesizer.emitError()
  expect(await getAnnouncements()).toEqual([])
  services.speechSynthesizer.emitFinish()

  expect(await getAnnouncements()).toEqual([
    'Failed. The voice could not say this.',
  ])
})

it('announces nothing while the Greeting is about to play', async () => {
  const { services } = await renderApp({
    ...SAMPLE_LIBRARY,
    isPremium: true,
    settings: { autoJoin: true, autoPlayGreeting: true },
  })

  services.callObserver.connectCall()

  expect(await getAnnouncements()).toEqual([])
})

it('announces a warning', async () => {
  await renderApp({ settings: { volume: 0 } })

  expect(await getAnnouncements()).toEqual(['Sayline’s volume is at zero.'])
})

describe('a notice that appears while a line plays', () => {
  const SAVE_FAILURE = expect.stringMatching(/full/)

  async function failSaveWhileSpeaking() {
    const { services } = await renderApp({ isPremium: true })
    await sendLine('Hello')
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }))
    services.disk.setState({ isFull: true })
    fireEvent(
      screen.getByRole('switch', { name: /Auto-Join/ }),
      'valueChange',
      true
    )
    await advanceTime(1000)
    return services
  }

  it('is announced when the line ends', async () => {
    const services = await failSaveWhileSpeaking()
    expect(await getAnnouncements()).toEqual([])

    services.speechSynthesizer.emitFinish()

    expect(await getAnnouncements()).toEqual([SAVE_FAILURE])
  })

  it('is not announced if it has gone by then', async () => {
    const services = await failSaveWhileSpeaking()
    services.disk.setState({ isFull: false })
    await pressButton('Retry')

    services.speechSynthesizer.emitFinish()

    expect(await getAnnouncements()).toEqual([])
  })
})
