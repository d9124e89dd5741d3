import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

/** The `AudioManager` mode. `inCall` covers mobile and VoIP calls. */
export type AudioModeEvent = { mode: 'normal' | 'ringing' | 'inCall' }

export interface Spec extends TurboModule {
  /** Emits the current mode, then each change. */
  startObserving: () => void
  stopObserving: () => void
  /** Emits the current mode, even if it has not changed. */
  refreshAudioMode: () => void
  readonly onAudioMode: CodegenTypes.EventEmitter<AudioModeEvent>
}

/** Android only: null on iOS. */
export default TurboModuleRegistry.get<Spec>('NativeCallObserver')
