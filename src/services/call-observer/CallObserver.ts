import type { Unsubscribe } from '@/utils/subscriptions'

export interface ObservedCall {
  /** Stable for the duration of a call, and never reused. */
  id: string
  /** False while ringing. Android reports dialling as connected. */
  isConnected: boolean
  isOnHold: boolean
}

export interface CallObserver {
  /**
   * Reports all calls that have not ended: soon after subscribing, on each
   * change, and after `refreshCalls`. The same list may be reported repeatedly.
   */
  subscribeToCalls: (listener: (calls: ObservedCall[]) => void) => Unsubscribe
  /** Reads the calls again, asynchronously. Works in the background. */
  refreshCalls: () => void
}
