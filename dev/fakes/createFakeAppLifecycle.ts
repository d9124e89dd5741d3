import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AppLifecycle } from '@/services/app-lifecycle/AppLifecycle'

export interface AppLifecycleState {
  isInForeground: boolean
}

export interface FakeAppLifecycle
  extends AppLifecycle, StoreApi<AppLifecycleState> {
  /** Also notifies when already in the foreground, as after a system prompt. */
  enterForeground: () => void
  enterBackground: () => void
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const store = createStore<AppLifecycleState>(() => ({ isInForeground: true }))

  return {
    ...store,
    isInForeground: () => store.getState().isInForeground,
    subscribeToForeground: (listener) =>
      store.subscribe(({ isInForeground }) => {
        if (isInForeground) listener()
      }),
    subscribeToBackground: (listener) =>
      store.subscribe(({ isInForeground }) => {
        if (!isInForeground) listener()
      }),
    enterForeground: () => store.setState({ isInForeground: true }),
    enterBackground: () => store.setState({ isInForeground: false }),
  }
}
