import { createStore, type StoreApi } from 'zustand/vanilla'
import type { CallAudioStatus } from '@/services/call-audio/CallAudio'
import type { Services } from '@/services/Services'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'

/** Shows no warning and claims no injection before the first reading. */
const INITIAL_STATUS: CallAudioStatus = {
  route: 'speaker',
  injectionPermission: 'unsupported',
  isInjectionAvailable: false,
  systemVolume: 1,
}

export interface CallAudioMonitor {
  store: StoreApi<CallAudioStatus>
  requestInjectionPermission: () => Promise<void>
  start: () => Unsubscribe
}

export function createCallAudioMonitor({
  appLifecycle,
  callAudio,
}: Pick<Services, 'appLifecycle' | 'callAudio'>): CallAudioMonitor {
  const store = createStore<CallAudioStatus>(() => INITIAL_STATUS)

  async function refreshStatus(): Promise<void> {
    store.setState(await callAudio.getStatus())
  }

  return {
    store,
    requestInjectionPermission: async () => {
      await callAudio.requestInjectionPermission()
      await refreshStatus()
    },
    start: () => {
      void refreshStatus()
      return combineSubscriptions(
        callAudio.subscribeToStatus((status) => store.setState(status)),
        // No event reports a permission changed in the system settings.
        appLifecycle.subscribeToForeground(() => void refreshStatus())
      )
    },
  }
}
