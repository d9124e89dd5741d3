import type { Services } from '@/services/Services'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import type { CallSessions } from './createCallSessions'

/** Applies each report of the call observer to `sessions`, then calls `onReport`. */
export function startCallDetection(
  {
    appLifecycle,
    callObserver,
  }: Pick<Services, 'appLifecycle' | 'callObserver'>,
  sessions: CallSessions,
  onReport: () => void
): Unsubscribe {
  // A hang-up in the background may be reported hours later, on the return.
  // Its session then ends at the last time that the call was observed.
  let suspendedAt: string | undefined

  function updateSuspendedAt(): void {
    suspendedAt = appLifecycle.isInForeground()
      ? undefined
      : new Date().toISOString()
  }

  return combineSubscriptions(
    appLifecycle.subscribeToBackground(updateSuspendedAt),
    appLifecycle.subscribeToForeground(() => callObserver.refreshCalls()),
    callObserver.subscribeToCalls((calls) => {
      sessions.setObservedCalls(calls, suspendedAt)
      updateSuspendedAt()
      onReport()
    })
  )
}
