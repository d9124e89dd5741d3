import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import type { Scheduler } from './createScheduler'
import type { SyncStatus } from './createSyncStatus'
import type { SyncDependencies } from './SyncContext'

/** Connects the events that start or stop a cycle to the scheduler. */
export function subscribeToTriggers(
  { services, calls, library, premium, settings }: SyncDependencies,
  scheduler: Scheduler,
  { store, refreshStatus }: SyncStatus
): Unsubscribe {
  function setEnabled(isEnabled: boolean): void {
    if (isEnabled === store.getState().isEnabled) return
    store.setState({
      isEnabled,
      isFirstCyclePending: isEnabled,
      pauseCause: null,
    })
    scheduler.setEnabled(isEnabled)
    void refreshStatus()
  }

  function updateEnabled(): void {
    setEnabled(
      services.httpTransport.isConfigured &&
        premium.store.getState().isPremium &&
        settings.store.getState().syncEnabled
    )
  }

  updateEnabled()
  return combineSubscriptions(
    premium.store.subscribe(updateEnabled),
    settings.store.subscribe(updateEnabled),
    settings.subscribeToSyncedEdits(scheduler.debounceCycle),
    library.subscribeToEdits(() => {
      scheduler.debounceCycle()
      if (store.getState().isEnabled) void refreshStatus()
    }),
    calls.store.subscribe(({ session }, previousState) => {
      if (previousState.session && !session) scheduler.requestCycle()
    }),
    services.appLifecycle.subscribeToForeground(scheduler.requestCycle),
    // The system may suspend the app before the debounce ends.
    services.appLifecycle.subscribeToBackground(scheduler.flushDebounce),
    services.connectivity.subscribeToConnectivity((isOnline) => {
      if (isOnline === store.getState().isOnline) return
      store.setState({ isOnline })
      // The report can be wrong, so only a failed cycle pauses sync.
      scheduler.requestCycle()
    }),
    () => setEnabled(false)
  )
}
