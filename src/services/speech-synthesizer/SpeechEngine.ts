import type { Utterance, VoiceInfo } from './SpeechSynthesizer'

export type EngineStatus = 'initializing' | 'ready' | 'disconnected' | 'missing'

/** The parts of react-native-tts that differ between the platforms. */
export interface SpeechEngine {
  getStatus: () => EngineStatus
  /** Connects if necessary. Afterwards the status is `ready` or `missing`. */
  loadVoices: () => Promise<VoiceInfo[]>
  /** Calls the native `speak` synchronously. Its events carry `utteranceId`. */
  startUtterance: (utterance: Utterance, utteranceId: string) => Promise<void>
}
