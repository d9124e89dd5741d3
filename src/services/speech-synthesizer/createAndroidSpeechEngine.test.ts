import { NativeModules, Platform } from 'react-native'
import { createUtterance } from '@dev/native-mocks/createUtterance'
import { nativeTts, resetNativeTts } from '@dev/native-mocks/nativeTts'
import { waitForDelay } from '@/utils/waitForDelay'
import { createAndroidSpeechEngine } from './createAndroidSpeechEngine'

function createVoice(id, language, overrides = {}) {
  return {
    id,
    name: id,
    language,
    isDefault: false,
    networkConnectionRequired: false,
    notInstalled: false,
    ...overrides,
  }
}

const INSTALLED_VOICES = [
  createVoice('fr-b', 'fr-FR'),
  createVoice('fr-a', 'fr-FR'),
  createVoice('us-a', 'en-US'),
  createVoice('us-z', 'en-US', { isDefault: true }),
]

async function loadEngine(voices = INSTALLED_VOICES) {
  nativeTts.voices = voices
  const engine = createAndroidSpeechEngine('fr-CA')
  const listedVoices = await engine.loadVoices()

  async function speakUtterance(overrides = {}) {
    await engine.startUtterance(createUtterance(overrides), '1')
    return nativeTts.utterances.at(-1)
  }
  return { engine, listedVoices, speakUtterance }
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android')
  resetNativeTts()
})
afterEach(() => jest.restoreAllMocks())

it.each([0.5, 1, 2])(
  'applies rate and pitch %d untransformed',
  async (value) => {
    const { speakUtterance } = await loadEngine()
    const settings = { rate: value, pitch: value }
    expect(await speakUtterance(settings)).toMatchObject(settings)
  }
)

it.each([0, 1])('plays on the media stream at volume %d', async (volume) => {
  const { speakUtterance } = await loadEngine()
  expect(await speakUtterance({ volume })).toMatchObject({
    KEY_PARAM_STREAM: 'STREAM_MUSIC',
    KEY_PARAM_VOLUME: volume,
  })
})

it('marks every voice but the first of its locale as premium', async () => {
  const { listedVoices } = await loadEngine()
  expect(listedVoices).toEqual([
    { id: 'us-z', name: null, language: 'en-US', quality: 'default' },
    { id: 'fr-a', name: null, language: 'fr-FR', quality: 'default' },
    { id: 'fr-b', name: null, language: 'fr-FR', quality: 'premium' },
    { id: 'us-a', name: null, language: 'en-US', quality: 'premium' },
  ])
})

it('drops network and uninstalled voices', async () => {
  const { listedVoices } = await loadEngine([
    createVoice('a', 'en-US', { networkConnectionRequired: true }),
    createVoice('b', 'en-US', { notInstalled: true }),
    createVoice('c', 'en-US'),
  ])
  expect(listedVoices).toMatchObject([{ id: 'c', quality: 'default' }])
})

it.each([null, 'unknown', 'network'])(
  'resets to the default voice for voiceId %s',
  async (voiceId) => {
    const { speakUtterance } = await loadEngine([
      ...INSTALLED_VOICES,
      createVoice('network', 'en-US', { networkConnectionRequired: true }),
    ])
    await speakUtterance({ voiceId: 'fr-b' })
    await speakUtterance({ voiceId })
    expect(nativeTts.utterances).toMatchObject([
      { voiceId: 'fr-b' },
      { voiceId: 'us-z' },
    ])
  }
)

it.each([
  ['en-US', 'us'],
  ['fr-CA', 'fr'],
  ['ja-JP', 'gb'],
])(
  'replaces a network default in %s with the offline voice %s',
  async (language, expectedId) => {
    const { speakUtterance } = await loadEngine([
      createVoice('network', language, {
        isDefault: true,
        networkConnectionRequired: true,
      }),
      createVoice('fr', 'fr-FR'),
      createVoice('gb', 'en-GB'),
      createVoice('us', 'en-US'),
    ])
    expect(await speakUtterance()).toMatchObject({ voiceId: expectedId })
  }
)

it('uses the device language when the engine names no default', async () => {
  const { speakUtterance } = await loadEngine([
    createVoice('en', 'en-US'),
    createVoice('fr', 'fr-FR'),
  ])
  expect(await speakUtterance()).toMatchObject({ voiceId: 'fr' })
})

it('treats an engine with only network voices as missing', async () => {
  const { engine } = await loadEngine([
    createVoice('network', 'en-US', { networkConnectionRequired: true }),
  ])
  expect(engine.getStatus()).toBe('missing')
})

it('accepts an engine that lists no voices', async () => {
  const { engine } = await loadEngine([])
  expect(engine.getStatus()).toBe('ready')
})

it('sets an unchanged voice once', async () => {
  const { speakUtterance } = await loadEngine()
  const setVoice = jest.spyOn(NativeModules.TextToSpeech, 'setDefaultVoice')
  await speakUtterance({ voiceId: 'fr-a' })
  await speakUtterance({ voiceId: 'fr-a' })
  expect(setVoice).toHaveBeenCalledTimes(1)
})

it('keeps speaking after the selected voice is uninstalled', async () => {
  const { speakUtterance } = await loadEngine()
  nativeTts.voices = INSTALLED_VOICES.filter(({ id }) => id !== 'fr-b')

  await speakUtterance({ voiceId: 'fr-b' })
  await waitForDelay(0)
  await speakUtterance({ voiceId: 'fr-b' })

  expect(nativeTts.utterances).toMatchObject([
    { text: 'Yes' },
    { voiceId: 'us-z' },
  ])
})
