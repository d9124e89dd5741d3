import { StorageFullError } from '@/services/StorageFullError'
import { getRetryAfterMs } from './classifyErrors'
import { downloadRecording, MediaNotFoundError } from './downloadRecording'
import type { TransferDirection } from './FailedTransfer'
import { pullChanges } from './pullChanges'
import { pushRecording, type PendingRecording } from './pushRecording'
import { getBackoffDelayMs, isRetryDue, TRANSFER_BACKOFF } from './retryPolicy'
import type { LinkedConnection } from './SyncContext'
import type { TransferFailure } from './SyncState'

interface Transfer {
  id: string
  direction: TransferDirection
  runTransfer: () => Promise<void>
}

function getSpecificFailure(error: unknown): TransferFailure | null {
  if (error instanceof StorageFullError) return 'storageFull'
  return error instanceof MediaNotFoundError ? 'audioMissing' : null
}

/** Rejects only when the cause of a failure also applies to the other transfers. */
async function attemptTransfer(
  connection: LinkedConnection,
  { id, direction, runTransfer }: Transfer
): Promise<void> {
  const { failedTransfers, library } = connection
  if (!library.store.getState().itemsById.has(id)) return
  const failedTransfer = failedTransfers.get(id)
  if (
    failedTransfer?.direction === direction &&
    !isRetryDue(failedTransfer, Date.now())
  )
    return
  try {
    await runTransfer()
    failedTransfers.delete(id)
  } catch (error) {
    if (getRetryAfterMs(error, Date.now()) > 0) throw error
    // A pull that succeeds shows that only this transfer is at fault.
    await pullChanges(connection)
    const failureCount = (failedTransfer?.failureCount ?? 0) + 1
    failedTransfers.set(id, {
      direction,
      failure: getSpecificFailure(error) ?? `${direction}Failed`,
      failureCount,
      failedAtMs: Date.now(),
      retryDelayMs: getBackoffDelayMs(
        TRANSFER_BACKOFF,
        failureCount,
        Math.random()
      ),
    })
  }
}

/** Transfers one file at a time, which leaves bandwidth for a call. */
export async function transferMedia(
  connection: LinkedConnection,
  pendingRecordings: readonly PendingRecording[],
  onProgress: () => void
): Promise<void> {
  for (const change of pendingRecordings) {
    onProgress()
    await attemptTransfer(connection, {
      id: change.record.id,
      direction: 'upload',
      runTransfer: () => pushRecording(connection, change),
    })
  }
  for (const recording of connection.library.store.getState().recordings) {
    if (recording.mediaState === 'available') continue
    onProgress()
    await attemptTransfer(connection, {
      id: recording.id,
      direction: 'download',
      runTransfer: () => downloadRecording(connection, recording),
    })
  }
}
