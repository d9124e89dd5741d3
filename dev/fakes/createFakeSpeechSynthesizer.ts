import { createStore, type StoreApi } from 'zustand/vanilla'
import type {
  SpeechSynthesizer,
  Utterance,
  UtteranceListener,
  VoiceInfo,
} from '@/services/speech-synthesizer/SpeechSynthesizer'
import type { TextRange } from '@/utils/TextRange'
import {
  createOutputChannel,
  type OutputControls,
  type OutputMode,
} from './audio/createOutputChannel'
import { createFakeDevice, type FakeDevice } from './createFakeDevice'
import {
  createFakePersonalVoice,
  isPersonalVoiceListed,
  type FakePersonalVoice,
} from './createFakePersonalVoice'
import { createFaultInjector, type FaultControls } from './createFaultInjector'
import { simulateSpeech, type SpeechEngine } from './speech/simulateSpeech'
import { createVoiceCatalog, PERSONAL_VOICE } from './speech/voiceCatalog'

export interface SpeechSynthesizerState {
  mode: OutputMode
  isEngineInstalled: boolean
  /** Installed voices, without the Personal Voice. */
  voices: VoiceInfo[]
  activeUtterance: Utterance | null
}

export interface FakeSpeechSynthesizer
  extends
    SpeechSynthesizer,
    OutputControls,
    StoreApi<SpeechSynthesizerState>,
    FaultControls<'getVoices'> {
  /** Every `speakUtterance` request, in order, whatever its outcome. */
  readonly utterances: Utterance[]
  /** The text of each entry of `utterances`. */
  readonly spokenTexts: string[]
  readonly preloadedVoiceIds: (string | null)[]
  emitWord: (range: TextRange) => void
  /** Installs the catalog, padded with numbered voices up to `voiceCount`. */
  setVoiceCount: (voiceCount: number) => void
}

interface Dependencies {
  device?: FakeDevice
  personalVoice?: FakePersonalVoice
  speechEngine?: SpeechEngine
}

export function createFakeSpeechSynthesizer({
  device = createFakeDevice(),
  personalVoice = createFakePersonalVoice(device),
  speechEngine = simulateSpeech,
}: Dependencies = {}): FakeSpeechSynthesizer {
  const utterances: Utterance[] = []
  const spokenTexts: string[] = []
  const preloadedVoiceIds: (string | null)[] = []
  const { faultControls, runOperation } = createFaultInjector<'getVoices'>()
  const store = createStore<SpeechSynthesizerState>(() => ({
    mode: 'manual',
    isEngineInstalled: true,
    voices: createVoiceCatalog(device.platform),
    activeUtterance: null,
  }))
  const channel = createOutputChannel('engineError', () =>
    store.setState({ activeUtterance: null })
  )
  let latestListener: UtteranceListener | null = null

  function listVoices(): VoiceInfo[] {
    const { isEngineInstalled, voices } = store.getState()
    if (!isEngineInstalled) return []
    return isPersonalVoiceListed(personalVoice.getState())
      ? [...voices, PERSONAL_VOICE]
      : [...voices]
  }

  return {
    ...store,
    ...channel.controls,
    ...faultControls,
    utterances,
    spokenTexts,
    preloadedVoiceIds,
    hasEngine: () => Promise.resolve(store.getState().isEngineInstalled),
    getVoices: () => runOperation('getVoices', listVoices),
    speakUtterance: (utterance, listener) => {
      const { mode, isEngineInstalled } = store.getState()
      const voice = listVoices().find(({ id }) => id === utterance.voiceId)
      channel.startOutput({
        mode,
        listener,
        failure: isEngineInstalled ? undefined : 'engineMissing',
        playTimed: (channelListener) =>
          speechEngine(utterance, { ...listener, ...channelListener }, voice),
      })
      latestListener = listener
      utterances.push(utterance)
      spokenTexts.push(utterance.text)
      store.setState({ activeUtterance: utterance })
    },
    stopUtterance: channel.stopOutput,
    preloadVoice: (voiceId) => preloadedVoiceIds.push(voiceId),
    openEngineInstaller: () => device.openSystemScreen('engineInstaller'),
    openVoiceInstaller: () => device.openSystemScreen('voiceInstaller'),
    emitWord: (range) => latestListener?.onWord(range),
    setVoiceCount: (voiceCount) =>
      store.setState({
        voices: createVoiceCatalog(device.platform, voiceCount),
      }),
  }
}
