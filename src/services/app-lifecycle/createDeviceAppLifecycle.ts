import { AppState, type AppStateStatus } from 'react-native'
import type { Unsubscribe } from '@/utils/subscriptions'
import type { AppLifecycle } from './AppLifecycle'

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => AppState.currentState !== 'background',
    subscribeToForeground: (listener) => subscribeToState('active', listener),
    subscribeToBackground: (listener) =>
      subscribeToState('background', listener),
  }
}

function subscribeToState(
  expectedState: AppStateStatus,
  listener: () => void
): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) listener()
  })
  return () => subscription.remove()
}
