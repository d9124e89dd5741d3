import type { Unsubscribe } from '@/utils/subscriptions'
import type { AppLifecycle } from './AppLifecycle'

export const POLL_INTERVAL_MS = 500

/** Calls `poll` now, then at intervals while the app is in the foreground. */
export function startForegroundPolling(
  appLifecycle: AppLifecycle,
  poll: () => void
): Unsubscribe {
  poll()
  const timer = setInterval(() => {
    if (appLifecycle.isInForeground()) poll()
  }, POLL_INTERVAL_MS)
  return () => clearInterval(timer)
}
