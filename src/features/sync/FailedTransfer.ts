import type { TransferFailure } from './SyncState'

export type TransferDirection = 'upload' | 'download'

export interface FailedTransfer {
  direction: TransferDirection
  failure: TransferFailure
  failureCount: number
  failedAtMs: number
  retryDelayMs: number
}

/** By recording id. Held in memory, so each launch tries every transfer again. */
export type FailedTransfers = Map<string, FailedTransfer>
