import { createUtterance } from '@dev/native-mocks/createUtterance'
import { nativeTts, resetNativeTts } from '@dev/native-mocks/nativeTts'
import { createIosSpeechEngine } from './createIosSpeechEngine'

const engine = createIosSpeechEngine()

beforeEach(resetNativeTts)

it.each([
  [0.5, 0.25],
  [1, 0.5],
  [2, 0.667],
])('maps rate %d to %d', async (rate, expectedRate) => {
  await engine.startUtterance(createUtterance({ rate }), '1')
  expect(nativeTts.utterances[0].rate).toBeCloseTo(expectedRate)
})

it.each([{ pitch: 0.5 }, { pitch: 2 }, { volume: 0 }, { volume: 1 }])(
  'passes the endpoint %j with the utterance',
  async (settings) => {
    await engine.startUtterance(createUtterance(settings), '1')
    expect(nativeTts.utterances[0]).toMatchObject(settings)
  }
)

it('omits the voice for the system default, because iOS cannot take null', async () => {
  await engine.startUtterance(createUtterance({ voiceId: null }), '1')
  expect(nativeTts.utterances[0]).not.toHaveProperty('iosVoiceId')
})

it.each([
  [{ quality: 300 }, 'default'],
  [{ quality: 500 }, 'enhanced'],
  [{ quality: 600 }, 'premium'],
  [{ quality: 300, isPersonal: true }, 'personal'],
])('lists a voice with %j as %s', async (fields, expectedQuality) => {
  const voice = { id: 'robin', name: 'Robin', language: 'en-US' }
  nativeTts.voices = [{ ...voice, ...fields }]
  expect(await engine.loadVoices()).toEqual([
    { ...voice, quality: expectedQuality },
  ])
})

it('drops novelty voices, with or without the iOS 17 trait', async () => {
  nativeTts.voices = [
    { id: 'com.apple.voice.effect', isNovelty: true },
    { id: 'com.apple.speech.synthesis.voice.Bubbles', isNovelty: false },
    { id: 'com.apple.speech.synthesis.voice.Fred', isNovelty: false },
  ]
  expect(await engine.loadVoices()).toMatchObject([
    { id: 'com.apple.speech.synthesis.voice.Fred' },
  ])
})
