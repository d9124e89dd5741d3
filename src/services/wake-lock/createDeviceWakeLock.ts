import NativeWakeLock from '@modules/specs/NativeWakeLock'
import type { WakeLock } from './WakeLock'

export function createDeviceWakeLock(): WakeLock {
  return {
    setKeepScreenOn: (isEnabled) => NativeWakeLock.setKeepScreenOn(isEnabled),
  }
}
