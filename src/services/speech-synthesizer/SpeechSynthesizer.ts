import type {
  AudioDelivery,
  OutputListener,
} from '@/services/audio-output/AudioOutput'
import type { TextRange } from '@/utils/TextRange'

export type VoiceQuality = 'default' | 'enhanced' | 'premium' | 'personal'

export interface VoiceInfo {
  id: string
  /** Null when the engine has only an identifier, as on Android. */
  name: string | null
  /** BCP 47 tag, such as `en-US`. */
  language: string
  quality: VoiceQuality
}

export interface Utterance {
  text: string
  /** Null, or an id that the engine lacks, selects the system default voice. */
  voiceId: string | null
  /** Multiplier from 0.5 to 2, inclusive. */
  rate: number
  /** Multiplier from 0.5 to 2, inclusive. */
  pitch: number
  /** From 0 to 1. */
  volume: number
  delivery: AudioDelivery
}

export interface UtteranceListener extends OutputListener {
  /** `range` indexes `Utterance.text`. Some engines never report words. */
  onWord: (range: TextRange) => void
}

export interface SpeechSynthesizer {
  hasEngine: () => Promise<boolean>
  /** Installed voices that work offline. Empty when there is no engine. */
  getVoices: () => Promise<VoiceInfo[]>
  /** The caller stops the previous utterance, or waits for it to end. */
  speakUtterance: (utterance: Utterance, listener: UtteranceListener) => void
  stopUtterance: () => void
  /** Loads a voice silently. Never interrupts or delays an utterance. */
  preloadVoice: (voiceId: string | null) => void
  /** Android only: opens the store page of a speech engine. */
  openEngineInstaller: () => Promise<void>
  /** Android only: opens the engine's voice downloads. */
  openVoiceInstaller: () => Promise<void>
}
