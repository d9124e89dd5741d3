import { createDeviceAppLifecycle } from '@/services/app-lifecycle/createDeviceAppLifecycle'
import NativeCallObserver from '@modules/specs/NativeCallObserver'
import type { CallObserver } from './CallObserver'
import { createAudioModeObserver } from './createAudioModeObserver'
import { createCallKitObserver } from './createCallKitObserver'

export function createDeviceCallObserver(): CallObserver {
  const appLifecycle = createDeviceAppLifecycle()
  return NativeCallObserver
    ? createAudioModeObserver(NativeCallObserver, appLifecycle)
    : createCallKitObserver(appLifecycle)
}
