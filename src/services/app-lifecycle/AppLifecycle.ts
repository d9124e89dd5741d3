import type { Unsubscribe } from '@/utils/subscriptions'

export interface AppLifecycle {
  /** Also true under a system prompt, which iOS calls inactive. */
  isInForeground: () => boolean
  /** Called on each return from another app or from a system prompt. */
  subscribeToForeground: (listener: () => void) => Unsubscribe
  subscribeToBackground: (listener: () => void) => Unsubscribe
}
