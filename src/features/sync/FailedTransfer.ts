import type { TransferFailure } from './SyncState'

export interface FailedTransfer {
  failure: TransferFailure
  failureCount: number
  failedAtMs: number
  retryDelayMs: number
}

/** By recording id. Held in memory, so each launch tries every transfer again. */
export type FailedTransfers = Map<string, FailedTransfer>
