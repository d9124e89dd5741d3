import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type Authorization =
  'unsupported' | 'undetermined' | 'denied' | 'authorized'

export interface Spec extends TurboModule {
  getAuthorization: () => Promise<Authorization>
  requestAuthorization: () => Promise<Authorization>
  /** Opens the Personal Voice settings, or the app's own before iOS 18. */
  openSettings: () => Promise<void>
  /** No event is emitted before the first call. Later calls have no effect. */
  startObserving: () => void
  readonly onVoicesChange: CodegenTypes.EventEmitter<void>
}

/** iOS only: null on Android. */
export default TurboModuleRegistry.get<Spec>('NativePersonalVoice')
