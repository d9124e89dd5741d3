import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type AudioStatus = {
  route: 'speaker' | 'earpiece' | 'headphones' | 'bluetooth' | 'unknown'
  injectionPermission:
    'unsupported' | 'serviceDisabled' | 'undetermined' | 'denied' | 'granted'
  /** True while the system reports a call that accepts injection. */
  hasInjectableCall: boolean
  /** `hasInjectableCall`, unless the system refused the injection mode. */
  isInjectionAvailable: boolean
  /** From 0 to 1. */
  systemVolume: number
}

/**
 * The only owner of the iOS audio session. The three session methods take
 * effect in call order; on Android they do nothing and report success.
 */
export interface Spec extends TurboModule {
  /**
   * Call before each utterance or file. Returns false only when no audio can
   * play: a refused injection mode shows in `isInjectionAvailable` instead.
   */
  activatePlaybackSession: (shouldInject: boolean) => boolean
  /** Returns false when the microphone is taken, as it is during a call. */
  activateRecordingSession: () => boolean
  deactivateSession: () => void
  getStatus: () => Promise<AudioStatus>
  /** Resolves with the status after the user has answered the prompt. */
  requestInjectionPermission: () => Promise<AudioStatus>
  openInjectionSettings: () => Promise<void>
  /** Runs Android's media playback foreground service. No effect on iOS. */
  setBackgroundPlaybackEnabled: (isEnabled: boolean) => void
  /** No event is emitted before the first call. Later calls have no effect. */
  startObserving: () => void
  readonly onStatusChange: CodegenTypes.EventEmitter<AudioStatus>
  readonly onInterruption: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCallAudio')
