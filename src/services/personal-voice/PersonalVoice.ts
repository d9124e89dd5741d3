import type { Unsubscribe } from '@/utils/subscriptions'

export type PersonalVoiceAuthorization =
  'unsupported' | 'undetermined' | 'denied' | 'authorized'

/** Once authorized, `SpeechSynthesizer.getVoices` lists any Personal Voice. */
export interface PersonalVoice {
  getAuthorization: () => Promise<PersonalVoiceAuthorization>
  requestAuthorization: () => Promise<PersonalVoiceAuthorization>
  openSettings: () => Promise<void>
  /** Called when the system's voice list changes. */
  subscribeToVoiceChanges: (listener: () => void) => Unsubscribe
}
