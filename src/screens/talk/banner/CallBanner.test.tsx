import { act, fireEvent, screen } from '@testing-library/react-native'
import { SAMPLE_LIBRARY } from '@dev/sample-data/sampleData'
import { advanceTime, pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import { joinCall } from '@dev/testing/talkActions'

const SPEAKER_PROMPT = 'Turn on speaker so they can hear you.'

beforeEach(() => jest.useFakeTimers())

it('joins a detected call and plays nothing', async () => {
  const { services } = await renderApp(SAMPLE_LIBRARY)

  await joinCall(services)
  await advanceTime(3000)

  expect(screen.getByText('In call – 00:03')).toBeOnTheScreen()
  expect(services.speechSynthesizer.spokenTexts).toEqual([])
})

it('joins and leaves when no call is detected', async () => {
  await renderApp()

  await pressButton('Join')
  await pressButton('Leave')

  expect(screen.getByText('No call')).toBeOnTheScreen()
})

it('says that speech is sent into the call during injection, on any route', async () => {
  const { services } = await renderApp({
    callAudio: { injectionPermission: 'granted', route: 'headphones' },
  })

  await joinCall(services)

  expect(screen.getByText(/Sent into the call/)).toBeOnTheScreen()
  expect(screen.queryByText(SPEAKER_PROMPT)).toBeNull()
})

it('names the speaker when the call refuses injection', async () => {
  const { services } = await renderApp({
    callAudio: { injectionPermission: 'granted', isInjectionAccepted: false },
  })

  await joinCall(services)

  expect(screen.getByText('Playing through the speaker')).toBeOnTheScreen()
  expect(screen.queryByText(SPEAKER_PROMPT)).toBeNull()
})

it.each(['earpiece', 'headphones', 'bluetooth', 'unknown'] as const)(
  'prompts for the speaker on the %s route',
  async (route) => {
    const { services } = await renderApp({ callAudio: { route } })

    await joinCall(services)

    expect(screen.getByText(SPEAKER_PROMPT)).toBeOnTheScreen()
  }
)

it.each([/Turn on speaker/, /They can’t hear me/])(
  'opens Call audio from %s',
  async (name) => {
    const { services } = await renderApp({ callAudio: { route: 'earpiece' } })
    await joinCall(services)

    await pressButton(name)

    expect(
      screen.getByRole('heading', { name: /They can’t hear me/i })
    ).toBeOnTheScreen()
  }
)

it('stays on Talk after a double tap on Join', async () => {
  const { services } = await renderApp()
  await act(async () => services.callObserver.connectCall())

  fireEvent.press(screen.getByText('Call detected – Join'))
  await pressButton(/In call/)

  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen()
})

it('cancels the pending Greeting', async () => {
  const { services } = await renderApp({
    ...SAMPLE_LIBRARY,
    isPremium: true,
    settings: { autoPlayGreeting: true },
  })
  await joinCall(services)

  await pressButton('Cancel')
  await advanceTime(3000)

  expect(services.speechSynthesizer.spokenTexts).toEqual([])
})
