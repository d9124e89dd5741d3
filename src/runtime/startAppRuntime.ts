import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import type { AppRuntime } from './createAppRuntime'

/** Storage that does not answer must not keep the user from speaking. */
const SETTINGS_TIMEOUT_MS = 1500

function startFeatures(runtime: AppRuntime): Unsubscribe {
  return combineSubscriptions(
    runtime.premium.start(),
    runtime.voices.start(),
    runtime.recordings.start(),
    runtime.playback.start(),
    runtime.calls.start(),
    runtime.greetings.start(),
    runtime.history.start(),
    runtime.sync.start(),
    runtime.composer.start(),
    runtime.announcer.start(),
    // Each of these reads storage only if it has not succeeded yet.
    runtime.services.appLifecycle.subscribeToForeground(() => {
      void runtime.settings.loadSettings()
      void runtime.library.loadItems()
    })
  )
}

/**
 * Loads the settings and the cached entitlement, which decide the first screen
 * and the voice, then starts the features and calls `onReady`. It never waits
 * for a database, the network or the store.
 */
export function startAppRuntime(
  runtime: AppRuntime,
  onReady: () => void
): Unsubscribe {
  const timer = setTimeout(completeStartup, SETTINGS_TIMEOUT_MS)
  let isStartupPending = true
  let stopFeatures: Unsubscribe | undefined

  function cancelStartup(): void {
    isStartupPending = false
    clearTimeout(timer)
  }

  function completeStartup(): void {
    if (!isStartupPending) return
    cancelStartup()
    stopFeatures = startFeatures(runtime)
    onReady()
  }

  void Promise.all([
    runtime.settings.loadSettings(),
    runtime.premium.loadCachedEntitlement(),
  ]).then(completeStartup)
  void runtime.library.loadItems()

  return () => {
    cancelStartup()
    stopFeatures?.()
  }
}
