import type { Utterance, VoiceInfo } from './SpeechSynthesizer'

export type EngineStatus = 'initializing' | 'ready' | 'missing'

/** The parts of react-native-tts that differ between the platforms. */
export interface SpeechEngine {
  getStatus: () => EngineStatus
  /** Also updates the status, which is not `initializing` afterwards. */
  loadVoices: () => Promise<VoiceInfo[]>
  /** Calls the native `speak` synchronously. Its events carry `utteranceId`. */
  startUtterance: (utterance: Utterance, utteranceId: string) => Promise<void>
}
