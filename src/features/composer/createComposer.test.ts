import { createFakeServices } from '@dev/fakes/createFakeServices'
import { startTestRuntime } from '@dev/testing/startTestRuntime'
import { HOLD_MESSAGE_DELAY_MS } from './startAutoHoldMessage'

const HOLD_MESSAGE = 'One moment'

async function startComposer(
  settingValues = {},
  services = createFakeServices()
) {
  services.speechSynthesizer.setState({ mode: 'instant' })
  const runtime = await startTestRuntime(services)
  runtime.settings.updateSettings({
    holdMessage: HOLD_MESSAGE,
    ...settingValues,
  })
  jest.useFakeTimers()
  const { composer } = runtime
  const getDraftText = () => composer.store.getState().text

  function typeText(text: string) {
    for (const character of text) {
      composer.applyEdit({
        text: getDraftText() + character,
        eventCount: 0,
        timestampMs: 0,
      })
    }
  }

  return {
    ...runtime,
    getDraftText,
    typeText,
    spokenTexts: services.speechSynthesizer.spokenTexts,
  }
}

async function startTypingInCall(
  settingValues = { autoPlayHoldMessage: true }
) {
  const runtime = await startComposer(settingValues)
  runtime.calls.joinCall()
  runtime.typeText('I need')
  return runtime
}

afterEach(() => jest.useRealTimers())

describe('Send', () => {
  it('calls the engine before the draft changes', async () => {
    const { composer, typeText, spokenTexts } = await startComposer()
    typeText('Hello')
    const listener = jest.fn(() => [...spokenTexts])
    composer.store.subscribe(listener)

    composer.sendDraft()

    expect(listener).toHaveNthReturnedWith(1, ['Hello'])
  })

  it('ignores the release of a hardware Enter key on Android', async () => {
    const { composer, typeText, getDraftText } = await startComposer(
      {},
      createFakeServices({ platform: 'android' })
    )
    typeText('Hello')
    composer.sendDraftOnEnter(1000)
    typeText('a')

    composer.sendDraftOnEnter(1080)

    expect(getDraftText()).toBe('a')
  })
})

describe('speakEachSentence', () => {
  it('speaks finished sentences and keeps the rest as the draft', async () => {
    const { typeText, getDraftText, spokenTexts } = await startComposer({
      speakEachSentence: true,
    })

    typeText('Dr. Vale said 2.5 tablets. Is th')

    expect(spokenTexts).toEqual(['Dr. Vale said 2.5 tablets.'])
    expect(getDraftText()).toBe('Is th')
  })

  it('speaks a sentence when a suggestion starts the next one', async () => {
    const { composer, typeText, getDraftText, spokenTexts } =
      await startComposer({ speakEachSentence: true })
    typeText('Hello.')

    composer.insertWord('How')

    expect(spokenTexts).toEqual(['Hello.'])
    expect(getDraftText()).toBe('How ')
  })
})

describe('autoPlayHoldMessage', () => {
  it('speaks 8 seconds after the first keystroke', async () => {
    const { typeText, spokenTexts } = await startTypingInCall()

    await jest.advanceTimersByTimeAsync(7999)
    typeText(' a')
    expect(spokenTexts).toEqual([])
    await jest.advanceTimersByTimeAsync(1)

    expect(spokenTexts).toEqual([HOLD_MESSAGE])
  })

  it('speaks once per draft', async () => {
    const { typeText, spokenTexts } = await startTypingInCall()
    await jest.advanceTimersByTimeAsync(2 * HOLD_MESSAGE_DELAY_MS)

    typeText(' a refill')
    await jest.advanceTimersByTimeAsync(2 * HOLD_MESSAGE_DELAY_MS)

    expect(spokenTexts).toEqual([HOLD_MESSAGE])
  })

  it('speaks again for the next draft', async () => {
    const { composer, typeText, spokenTexts } = await startTypingInCall()
    await jest.advanceTimersByTimeAsync(HOLD_MESSAGE_DELAY_MS)
    composer.sendDraft()
    await jest.advanceTimersByTimeAsync(100)

    typeText('And')
    await jest.advanceTimersByTimeAsync(HOLD_MESSAGE_DELAY_MS)

    expect(spokenTexts).toEqual([HOLD_MESSAGE, 'I need', HOLD_MESSAGE])
  })

  it('is cancelled by any other speech', async () => {
    const { composer, spokenTexts } = await startTypingInCall()

    composer.speakQuickReply('yes')
    await jest.advanceTimersByTimeAsync(HOLD_MESSAGE_DELAY_MS)

    expect(spokenTexts).toEqual(['Yes'])
  })

  it('is cancelled by leaving the call', async () => {
    const { calls, spokenTexts } = await startTypingInCall()
    await jest.advanceTimersByTimeAsync(1000)

    calls.leaveCall()
    await jest.advanceTimersByTimeAsync(HOLD_MESSAGE_DELAY_MS)

    expect(spokenTexts).toEqual([])
  })

  it('is cancelled by erasing the draft', async () => {
    const { composer, spokenTexts } = await startTypingInCall()

    composer.replaceDraft('')
    await jest.advanceTimersByTimeAsync(HOLD_MESSAGE_DELAY_MS)

    expect(spokenTexts).toEqual([])
  })

  it('ignores a draft typed before the call', async () => {
    const { calls, typeText, spokenTexts } = await startComposer({
      autoPlayHoldMessage: true,
    })
    typeText('I need')

    calls.joinCall()
    await jest.advanceTimersByTimeAsync(HOLD_MESSAGE_DELAY_MS)

    expect(spokenTexts).toEqual([])
  })

  it('does nothing when it is off', async () => {
    const { spokenTexts } = await startTypingInCall({
      autoPlayHoldMessage: false,
    })

    await jest.advanceTimersByTimeAsync(HOLD_MESSAGE_DELAY_MS)

    expect(spokenTexts).toEqual([])
  })
})

it('spells in the language of the voice', async () => {
  const { composer, spokenTexts } = await startComposer({
    voiceId: 'voice.fr-FR.Thomas',
  })

  composer.speakSpelling('Al')

  expect(spokenTexts).toEqual(['A comme Anatole, L comme Louis'])
})
