import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

/** The `AudioManager` mode. `inCall` covers mobile and VoIP calls. */
export type AudioMode = 'normal' | 'ringing' | 'inCall'

export type AudioModeEvent = { mode: AudioMode }

export interface Spec extends TurboModule {
  getAudioMode: () => Promise<AudioMode>
  /** No event is emitted before the first call. Later calls have no effect. */
  startObserving: () => void
  /** Never emitted below API level 31, which has no mode listener. */
  readonly onAudioModeChange: CodegenTypes.EventEmitter<AudioModeEvent>
}

/** Android only: null on iOS. */
export default TurboModuleRegistry.get<Spec>('NativeCallObserver')
