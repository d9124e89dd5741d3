import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import { readOutboxSummary, type OutboxSummary } from '@/database/syncOutbox'
import { parseJson } from '@/utils/parseJson'
import { readLinkedAccount } from './accountRepository'
import type { SyncContext } from './SyncContext'
import {
  INITIAL_SYNC_STATE,
  type ItemFailure,
  type SyncState,
} from './SyncState'

const STORAGE_KEY = 'lastSyncedAt'

/** What the screens show. No method rejects: the next cycle corrects a stale value. */
export interface SyncStatus {
  store: StoreApi<SyncState>
  loadStatus: () => Promise<void>
  /** Reads the counts and failures again. */
  refreshStatus: () => Promise<void>
  saveLastSyncedAt: (lastSyncedAt: string | null) => void
}

export function createSyncStatus({
  services: { keyValueStorage },
  library,
  failedTransfers,
}: SyncContext): SyncStatus {
  const store = createStore(() => INITIAL_SYNC_STATE)

  function updateItemFailures({ rejections }: OutboxSummary): void {
    const { isEnabled } = store.getState()
    const { itemsById } = library.store.getState()
    const transferFailures = [...failedTransfers].map(
      ([id, { failure }]) => [id, failure] as const
    )
    const itemFailures = new Map<string, ItemFailure>(
      [...transferFailures, ...rejections].filter(
        ([id]) => isEnabled && itemsById.has(id)
      )
    )
    // A new reference would render the Library again after every cycle.
    if (shallow(itemFailures, store.getState().itemFailures)) return
    store.setState({ itemFailures, rejectedIds: new Set(itemFailures.keys()) })
  }

  async function readStatus(): Promise<void> {
    const account = await readLinkedAccount(library)
    const summary = await library.runWrite(({ database }) =>
      readOutboxSummary(database)
    )
    store.setState({
      hasSyncedCopy: account !== null,
      pendingCount: summary.pendingCount,
    })
    updateItemFailures(summary)
  }

  async function readLastSyncedAt(): Promise<void> {
    const json = await keyValueStorage.getItem(STORAGE_KEY)
    store.setState(({ lastSyncedAt }) => ({
      lastSyncedAt: lastSyncedAt ?? parseJson(json, z.iso.datetime()),
    }))
  }

  return {
    store,
    loadStatus: async () => {
      await Promise.allSettled([readLastSyncedAt(), readStatus()])
    },
    refreshStatus: () => readStatus().catch(() => undefined),
    saveLastSyncedAt: (lastSyncedAt) => {
      store.setState({ lastSyncedAt })
      keyValueStorage
        .setItem(STORAGE_KEY, JSON.stringify(lastSyncedAt))
        .catch(() => undefined)
    },
  }
}
