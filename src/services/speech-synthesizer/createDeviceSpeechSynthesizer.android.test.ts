import { nativeTts } from '@dev/native-mocks/nativeTts'
import { createSynthesizer } from '@dev/native-mocks/testSynthesizer'
import { waitForDelay } from '@/utils/waitForDelay'

afterEach(() => jest.restoreAllMocks())

describe('Android initialization', () => {
  it('speaks an early line instead of the pending warm-up', async () => {
    const { synthesizer, speakUtterance } = createSynthesizer('android')
    synthesizer.preloadVoice(null)
    speakUtterance()
    await waitForDelay(0)
    expect(nativeTts.utterances).toMatchObject([{ text: 'Yes' }])
  })

  it('discards an early line that was stopped', async () => {
    const { synthesizer, speakUtterance } = createSynthesizer('android')
    speakUtterance()
    synthesizer.stopUtterance()
    await waitForDelay(0)
    expect(nativeTts.utterances).toEqual([])
  })

  it('reports a phone with no engine', async () => {
    const { synthesizer, speakUtterance } = createSynthesizer('android')
    nativeTts.isEngineInstalled = false
    const events = speakUtterance()

    expect(await synthesizer.hasEngine()).toBe(false)
    expect(await synthesizer.getVoices()).toEqual([])
    expect(events).toEqual(['engineMissing'])
  })
})

describe('Android reconnection', () => {
  async function createUnboundSynthesizer() {
    const context = createSynthesizer('android')
    nativeTts.voices = [
      { id: 'gb-a', language: 'en-GB' },
      { id: 'gb-b', language: 'en-GB' },
    ]
    await context.synthesizer.getVoices()
    context.speakUtterance({ text: 'Earlier', voiceId: 'gb-b' })
    context.synthesizer.stopUtterance()
    nativeTts.isEngineBound = false
    return context
  }

  it.each(['gb-a', 'gb-b'])(
    'speaks a line once with voice %s after the engine was unbound',
    async (voiceId) => {
      const { speakUtterance } = await createUnboundSynthesizer()

      const events = speakUtterance({ voiceId, rate: 2 })
      await waitForDelay(0)

      expect(events).toEqual([])
      expect(nativeTts.queuedTexts).toEqual(['Yes'])
      expect(nativeTts.utterances.at(-1)).toMatchObject({ voiceId, rate: 2 })
    }
  )

  it('keeps a line that is sent during a voice refresh', async () => {
    const { synthesizer, speakUtterance } = await createUnboundSynthesizer()

    void synthesizer.getVoices()
    speakUtterance()
    await waitForDelay(0)

    expect(nativeTts.queuedTexts).toEqual(['Yes'])
  })

  it('discards a line that is stopped before the engine reconnects', async () => {
    const { synthesizer, speakUtterance } = await createUnboundSynthesizer()

    speakUtterance()
    synthesizer.stopUtterance()
    await waitForDelay(0)

    expect(nativeTts.queuedTexts).toEqual([])
  })

  it('lists the voices of an engine that was unbound', async () => {
    const { synthesizer } = await createUnboundSynthesizer()
    expect(await synthesizer.getVoices()).toHaveLength(2)
  })

  it('reports an engine that was uninstalled', async () => {
    const { speakUtterance } = await createUnboundSynthesizer()
    nativeTts.isEngineInstalled = false

    const events = speakUtterance()
    await waitForDelay(0)

    expect(events).toEqual(['engineMissing'])
  })

  it('finds an engine that was installed after the launch', async () => {
    const { synthesizer } = createSynthesizer('android')
    nativeTts.isEngineInstalled = false
    await synthesizer.hasEngine()

    nativeTts.isEngineInstalled = true

    expect(await synthesizer.hasEngine()).toBe(true)
  })
})
