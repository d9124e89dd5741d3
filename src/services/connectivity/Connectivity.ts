import type { Unsubscribe } from '@/utils/subscriptions'

export interface Connectivity {
  /** Reports the current value soon after subscribing, then each change. */
  subscribeToConnectivity: (
    listener: (isOnline: boolean) => void
  ) => Unsubscribe
}
