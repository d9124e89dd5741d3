import type { StoreApi } from 'zustand/vanilla'
import { createQueryClient } from '@/api/queryClient'
import { createRequeueStatement } from '@/database/syncOutbox'
import type { Unsubscribe } from '@/utils/subscriptions'
import { resetLinkedAccount } from './accountRepository'
import { AccountChangedError } from './checkAccount'
import { getPauseCause } from './classifyErrors'
import { createScheduler } from './createScheduler'
import { createSyncStatus } from './createSyncStatus'
import { deleteSyncedCopy } from './deleteSyncedCopy'
import { openConnection } from './openConnection'
import { runCycle } from './runCycle'
import { subscribeToTriggers } from './subscribeToTriggers'
import type { SyncContext, SyncDependencies } from './SyncContext'
import type { PauseCause, SyncState } from './SyncState'

/** No method rejects: a failure appears as `pauseCause`. */
export interface Sync {
  store: StoreApi<SyncState>
  /** Runs a cycle at once, and tries the items that were not synced again. */
  syncNow: () => Promise<void>
  /** Switches sync on. May show the platform's prompt, so call it only from a tap. */
  enableSync: () => Promise<void>
  /** Consents to uploading the whole library to the account that paused sync. */
  acceptAccountChange: () => Promise<void>
  /** Works without Premium too. Resolves to the cause of a failure, or null. */
  deleteSyncedCopy: () => Promise<PauseCause | null>
  start: () => Unsubscribe
}

export function createSync(dependencies: SyncDependencies): Sync {
  const { services, library, settings } = dependencies
  const context: SyncContext = {
    ...dependencies,
    queryClient: createQueryClient(),
    failedTransfers: new Map(),
  }
  const status = createSyncStatus(context)
  const { store, refreshStatus } = status
  const scheduler = createScheduler({
    runCycle: runReportedCycle,
    isInForeground: () => services.appLifecycle.isInForeground(),
  })
  let lastError: unknown = null

  function pauseSync(error: unknown): void {
    lastError = error
    store.setState({
      pauseCause: getPauseCause(error, store.getState().isOnline),
    })
  }

  async function runReportedCycle(signal: AbortSignal): Promise<void> {
    try {
      const connection = await openConnection(context, signal)
      await runCycle(connection, () => void refreshStatus())
      lastError = null
      store.setState({ pauseCause: null })
      status.saveLastSyncedAt(new Date().toISOString())
    } catch (error) {
      if (!signal.aborted) pauseSync(error)
      throw error
    } finally {
      await refreshStatus()
      if (!signal.aborted) store.setState({ isFirstCyclePending: false })
    }
  }

  async function syncNow(): Promise<void> {
    if (!store.getState().isEnabled) return
    context.failedTransfers.clear()
    // If this write fails, the items stay listed as not synced.
    await library
      .runWrite(({ database }) =>
        database.executeBatch([createRequeueStatement()])
      )
      .catch(() => undefined)
    await scheduler.forceCycle()
  }

  return {
    store,
    syncNow,
    enableSync: () => {
      // Queued first, so the cycle waits for the prompt and reports a refusal.
      scheduler
        .runExclusive(() => services.cloudSync.requestAccess())
        .catch(() => undefined)
      settings.updateSettings({ syncEnabled: true })
      return scheduler.forceCycle()
    },
    acceptAccountChange: async () => {
      if (!(lastError instanceof AccountChangedError)) return
      const { keyPrefix } = lastError
      await scheduler
        .runExclusive(async () => {
          await resetLinkedAccount(library, keyPrefix)
          store.setState({ isFirstCyclePending: true, pauseCause: null })
          status.saveLastSyncedAt(null)
        })
        .then(syncNow, pauseSync)
    },
    deleteSyncedCopy: async () => {
      const deletion = scheduler.runExclusive(() => deleteSyncedCopy(context))
      scheduler.restartCycle()
      try {
        await deletion
      } catch (error) {
        return getPauseCause(error, store.getState().isOnline)
      }
      context.failedTransfers.clear()
      status.saveLastSyncedAt(null)
      await refreshStatus()
      return null
    },
    start: () => {
      void status.loadStatus()
      return subscribeToTriggers(dependencies, scheduler, status)
    },
  }
}
