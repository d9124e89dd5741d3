import type { Unsubscribe } from '@/utils/subscriptions'

export type AudioRoute =
  'speaker' | 'earpiece' | 'headphones' | 'bluetooth' | 'unknown'

/** `serviceDisabled`: the system switch "Add Audio in Calls" is off. */
export type InjectionPermission =
  'unsupported' | 'serviceDisabled' | 'undetermined' | 'denied' | 'granted'

export interface CallAudioStatus {
  route: AudioRoute
  injectionPermission: InjectionPermission
  /** True during a call that accepts injection, unless the system refused it. */
  isInjectionAvailable: boolean
  /** From 0 to 1. */
  systemVolume: number
}

export interface CallAudio {
  getStatus: () => Promise<CallAudioStatus>
  subscribeToStatus: (
    listener: (status: CallAudioStatus) => void
  ) => Unsubscribe
  /** Called when another app or the system takes the audio session. */
  subscribeToInterruptions: (listener: () => void) => Unsubscribe
  /** Prompts only when the permission is `undetermined`. */
  requestInjectionPermission: () => Promise<InjectionPermission>
  /** Opens the system switch "Add Audio in Calls". */
  openInjectionSettings: () => Promise<void>
  /** Runs Android's media playback foreground service. No effect on iOS. */
  setBackgroundPlaybackEnabled: (isEnabled: boolean) => void
}
