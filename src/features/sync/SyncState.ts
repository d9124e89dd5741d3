import type { RejectionCode } from '@/database/syncOutbox'

/** Sync continues after one of these only with the user's consent. */
export type AccountChange = 'cloudAccountChanged' | 'syncedCopyDeleted'

export type PauseCause =
  | AccountChange
  | 'offline'
  | 'noCloudAccount'
  | 'cloudAccessRequired'
  | 'cloudFull'
  | 'cloudUnavailable'
  | 'serverUnreachable'
  | 'serverTimeout'
  | 'serverBusy'
  | 'serverRefused'
  | 'serverError'
  | 'invalidResponse'
  | 'storageFull'
  | 'storageError'

export type TransferFailure =
  'uploadFailed' | 'downloadFailed' | 'audioMissing' | 'storageFull'

/** Why one item is not synced while the others are. */
export type ItemFailure = RejectionCode | TransferFailure

export interface SyncState {
  /** The build has a server, and the user has Premium and has switched sync on. */
  isEnabled: boolean
  isOnline: boolean
  /** No cycle has ended since launch, enabling or consent. */
  isFirstCyclePending: boolean
  /** Why the last cycle failed. */
  pauseCause: PauseCause | null
  /** Stays true while sync is off, so that the copy can still be deleted. */
  hasSyncedCopy: boolean
  lastSyncedAt: string | null
  /** Library changes that wait for a push, excluding rejected ones. */
  pendingCount: number
  /** Empty while sync is off. */
  itemFailures: ReadonlyMap<string, ItemFailure>
  /** The keys of `itemFailures`. */
  rejectedIds: ReadonlySet<string>
}

export const INITIAL_SYNC_STATE: SyncState = {
  isEnabled: false,
  isOnline: true,
  isFirstCyclePending: false,
  pauseCause: null,
  hasSyncedCopy: false,
  lastSyncedAt: null,
  pendingCount: 0,
  itemFailures: new Map(),
  rejectedIds: new Set(),
}

export function isAccountChange(
  cause: PauseCause | null
): cause is AccountChange {
  return cause === 'cloudAccountChanged' || cause === 'syncedCopyDeleted'
}
