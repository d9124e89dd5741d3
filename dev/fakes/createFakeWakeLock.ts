import { createStore, type StoreApi } from 'zustand/vanilla'
import type { WakeLock } from '@/services/wake-lock/WakeLock'

export interface WakeLockState {
  isScreenKeptOn: boolean
}

export type FakeWakeLock = WakeLock & StoreApi<WakeLockState>

export function createFakeWakeLock(): FakeWakeLock {
  const store = createStore<WakeLockState>(() => ({ isScreenKeptOn: false }))

  return {
    ...store,
    setKeepScreenOn: (isScreenKeptOn) => store.setState({ isScreenKeptOn }),
  }
}
