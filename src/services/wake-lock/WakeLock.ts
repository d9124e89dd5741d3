export interface WakeLock {
  setKeepScreenOn: (isEnabled: boolean) => void
}
