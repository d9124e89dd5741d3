import Tts from 'react-native-tts'
import type { OutputFailure } from '@/services/audio-output/AudioOutput'
import type { AudioSession } from '@/services/audio-output/createAudioSession'
import type { Device } from '@/services/device/Device'
import { createAndroidSpeechEngine } from './createAndroidSpeechEngine'
import { createIosSpeechEngine } from './createIosSpeechEngine'
import type {
  SpeechSynthesizer,
  Utterance,
  UtteranceListener,
} from './SpeechSynthesizer'
import { subscribeToUtteranceEvents } from './subscribeToUtteranceEvents'

/** A space is inaudible even on an engine that ignores the volume. */
const WARM_UP_UTTERANCE: Omit<Utterance, 'voiceId'> = {
  text: ' ',
  rate: 1,
  pitch: 1,
  volume: 0,
  delivery: 'local',
}

interface ActiveUtterance {
  id: string
  /** Null for a warm-up. */
  listener: UtteranceListener | null
}

export function createDeviceSpeechSynthesizer(
  audioSession: AudioSession,
  { platform, languageTags }: Pick<Device, 'platform' | 'languageTags'>
): SpeechSynthesizer {
  const engine =
    platform === 'ios'
      ? createIosSpeechEngine()
      : createAndroidSpeechEngine(languageTags[0])
  let active: ActiveUtterance | null = null
  let utteranceCount = 0

  function speakUtterance(
    utterance: Utterance,
    listener: UtteranceListener | null
  ): void {
    // The native queue would put this utterance behind a running warm-up.
    stopUtterance()
    const id = String(++utteranceCount)
    active = { id, listener }
    sendToEngine(utterance, id)
      // A rejected utterance was not queued. The retry reconnects the engine.
      .catch(() => sendToEngine(utterance, id))
      .then(
        (failure) => failure && endUtterance(id, failure),
        () => endUtterance(id, 'engineError')
      )
  }

  /** A ready engine is called with no `await`, so that no render runs first. */
  async function sendToEngine(
    utterance: Utterance,
    id: string
  ): Promise<OutputFailure | null> {
    if (engine.getStatus() !== 'ready') await engine.loadVoices()
    if (active?.id !== id) return null
    if (engine.getStatus() !== 'ready') return 'engineMissing'
    if (!audioSession.beginPlayback('speech', utterance.delivery)) {
      return 'audioUnavailable'
    }
    await engine.startUtterance(utterance, id)
    return null
  }

  function endUtterance(id: string, failure: OutputFailure | null): void {
    if (active?.id !== id) return
    const { listener } = active
    clearActiveUtterance()
    if (failure === null) listener?.onFinish()
    else listener?.onError(failure)
  }

  function clearActiveUtterance(): void {
    active = null
    audioSession.endPlayback('speech')
  }

  function stopUtterance(): void {
    if (active === null) return
    clearActiveUtterance()
    stopEngine()
  }

  async function preloadVoice(voiceId: string | null): Promise<void> {
    if (engine.getStatus() === 'initializing') await engine.loadVoices()
    if (active?.listener) return
    stopUtterance()
    // Activating the session would end a recording, or a file's injection.
    if (audioSession.isIdle()) {
      speakUtterance({ ...WARM_UP_UTTERANCE, voiceId }, null)
    }
  }

  subscribeToUtteranceEvents(platform, {
    onStart: (id) => {
      // An engine can miss a stop that arrives while it loads the voice.
      if (active === null) stopEngine()
      else if (active.id === id) active.listener?.onStart()
    },
    onWord: (id, range) => {
      if (active?.id === id) active.listener?.onWord(range)
    },
    onEnd: endUtterance,
  })

  return {
    hasEngine: async () => {
      if (engine.getStatus() !== 'ready') await engine.loadVoices()
      return engine.getStatus() === 'ready'
    },
    getVoices: engine.loadVoices,
    speakUtterance,
    stopUtterance,
    preloadVoice: (voiceId) => void preloadVoice(voiceId),
    openEngineInstaller: async () => {
      await Tts.requestInstallEngine()
    },
    openVoiceInstaller: async () => {
      await Tts.requestInstallData()
    },
  }
}

function stopEngine(): void {
  const shouldFinishWord = false
  // Rejects only when the engine is not initialized, and so is silent.
  Tts.stop(shouldFinishWord).catch(() => undefined)
}
