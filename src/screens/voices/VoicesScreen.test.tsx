import { screen } from '@testing-library/react-native'
import {
  openTab,
  pressButton,
  pressRadio,
  returnToForeground,
} from '@dev/testing/appActions'
import { sendLine } from '@dev/testing/talkActions'
import {
  createNamedVoice,
  FREE_VOICE,
  PREMIUM_VOICE,
  renderVoices,
} from '@dev/testing/voiceActions'

jest.useFakeTimers()

async function speakFromTalk(services) {
  await openTab('Talk')
  await sendLine('Hello')
  return services.speechSynthesizer.utterances.at(-1)
}

async function selectLanguage(name) {
  await pressButton(/^Language:/)
  await pressRadio(name)
}

describe('selection', () => {
  it('speaks the next line with the selected voice', async () => {
    const { services } = await renderVoices()

    await pressRadio(/^Samantha/)

    expect(await speakFromTalk(services)).toMatchObject({
      voiceId: FREE_VOICE.id,
    })
  })

  it('returns to the system default', async () => {
    const { services } = await renderVoices({
      settings: { voiceId: FREE_VOICE.id },
    })

    await pressRadio(/^System default/)

    expect(await speakFromTalk(services)).toMatchObject({ voiceId: null })
  })

  it.each([
    ['en-US', /^Robin, English \(United States\)/],
    ['es-ES', /^Robin, Spanish \(Spain\)/],
  ])('selects the %s voice of two named Robin', async (language, name) => {
    const voices = ['en-US', 'es-ES'].map((tag) =>
      createNamedVoice('Robin', tag)
    )
    const { services } = await renderVoices({ speechSynthesizer: { voices } })
    await selectLanguage(/All languages/)

    await pressRadio(name)

    expect(await speakFromTalk(services)).toMatchObject({
      voiceId: createNamedVoice('Robin', language).id,
    })
  })

  it('distinguishes two qualities of one voice', async () => {
    const voices = [PREMIUM_VOICE, createNamedVoice('Ava', 'en-US', 'enhanced')]

    await renderVoices({ speechSynthesizer: { voices } })

    expect(screen.getByText('United States · Enhanced')).toBeOnTheScreen()
    expect(screen.getByText('United States · Premium')).toBeOnTheScreen()
  })

  it.each([
    ['missing', 'removed', /is not on this phone/],
    ['locked', PREMIUM_VOICE.id, /you chose needs Premium/],
  ])(
    'shows a fallback notice for a %s voice',
    async (_, voiceId, expectedText) => {
      await renderVoices({ settings: { voiceId } })

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
      expect(
        screen.getByRole('radio', { name: /^System default/ })
      ).toBeChecked()
    }
  )
})

describe('speech settings', () => {
  it('applies rate, pitch and volume after a restart', async () => {
    const { services, restartApp } = await renderVoices()
    await pressButton('Increase Speed')
    await pressButton('Decrease Pitch')
    await pressButton('Decrease Volume')

    await restartApp()

    expect(await speakFromTalk(services)).toMatchObject({
      rate: 1.1,
      pitch: 0.9,
      volume: 0.9,
    })
  })

  it('reports a full disk', async () => {
    const { services } = await renderVoices()
    services.disk.setState({ isFull: true })

    await pressButton('Increase Speed')

    expect(screen.getByText(/^Your phone is full/)).toBeOnTheScreen()
  })

  it('warns at volume zero', async () => {
    await renderVoices({ settings: { volume: 0.1 } })

    await pressButton('Decrease Volume')

    expect(screen.getByText(/At 0% volume/)).toBeOnTheScreen()
  })
})

describe('language filter', () => {
  it('starts on the language of the user', async () => {
    await renderVoices()

    expect(screen.getByText('Samantha')).toBeOnTheScreen()
    expect(screen.queryByText('Thomas')).toBeNull()
  })

  it('shows every language when the language of the user has no voice', async () => {
    await renderVoices({ languageTags: ['cy-GB'] })

    expect(screen.getByText('Samantha')).toBeOnTheScreen()
    expect(screen.getByText('Thomas')).toBeOnTheScreen()
  })
})

describe('preview', () => {
  it('plays a locked voice without selecting it', async () => {
    const { services } = await renderVoices()

    await pressButton(/^Preview Ava/)

    expect(services.speechSynthesizer.utterances).toMatchObject([
      { voiceId: PREMIUM_VOICE.id },
    ])
    expect(screen.getByRole('radio', { name: /^Ava/ })).not.toBeChecked()
  })

  it('uses the language of the voice', async () => {
    const { services } = await renderVoices()
    await selectLanguage(/French/)

    await pressButton(/^Preview Thomas/)

    expect(services.speechSynthesizer.spokenTexts[0]).toMatch(/^Bonjour/)
  })

  it('is disabled with an explanation during a call', async () => {
    await renderVoices({
      beforeMount: ({ callObserver }) => callObserver.connectCall(),
    })

    expect(screen.getByRole('button', { name: /^Preview Ava/ })).toBeDisabled()
    expect(screen.getByText(/Previews are off during a call/)).toBeOnTheScreen()
  })
})

describe('voice list', () => {
  it('shows progress while it loads', async () => {
    await renderVoices({
      beforeMount: ({ speechSynthesizer }) => speechSynthesizer.suspendCalls(),
    })

    expect(
      screen.getByRole('progressbar', { name: 'Loading' })
    ).toBeOnTheScreen()
  })

  it('loads on Retry after a failure', async () => {
    await renderVoices({
      beforeMount: ({ speechSynthesizer }) => speechSynthesizer.failNextCall(),
    })

    await pressButton('Retry')

    expect(screen.getByText('Samantha')).toBeOnTheScreen()
  })

  it('offers the installer when there is no engine', async () => {
    const { services } = await renderVoices({
      platform: 'android',
      speechSynthesizer: { isEngineInstalled: false },
    })

    await pressButton('Install a speech engine')

    expect(services.device.getState().openedSystemScreens).toEqual([
      'engineInstaller',
    ])
  })

  it('opens the voice downloads on Android', async () => {
    const { services } = await renderVoices({ platform: 'android' })
    await pressButton('Get more voices')

    await pressButton('Open voice downloads')

    expect(services.device.getState().openedSystemScreens).toEqual([
      'voiceInstaller',
    ])
  })

  it('lists a downloaded voice on return to the app', async () => {
    const { services } = await renderVoices()
    services.speechSynthesizer.setState({
      voices: [createNamedVoice('Moira', 'en-IE')],
    })

    await returnToForeground(services)

    expect(
      screen.getByRole('radio', { name: 'Moira, Ireland' })
    ).toBeOnTheScreen()
  })
})
