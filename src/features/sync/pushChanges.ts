import { isRecording } from './localRecords'
import { readPendingChanges } from './pendingChanges'
import { pullChanges } from './pullChanges'
import { pushBatch } from './pushBatch'
import type { PendingRecording } from './pushRecording'
import type { SyncConnection } from './SyncContext'

/** Below the server's 500, so that a slow uplink sends a batch within the timeout. */
const BATCH_SIZE = 200

/**
 * Pushes the pending phrases and tombstones. Returns the pending recordings,
 * each of which must follow its audio.
 */
export async function pushChanges(
  connection: SyncConnection,
  onProgress: () => void
): Promise<PendingRecording[]> {
  const recordings: PendingRecording[] = []
  let afterId: string | undefined = ''
  while (afterId !== undefined) {
    // Stops a long upload when another device deletes the synced copy.
    if (afterId) await pullChanges(connection)
    onProgress()

    const changes = await readPendingChanges(
      connection.library,
      afterId,
      BATCH_SIZE
    )
    await pushBatch(
      connection,
      changes.filter(({ record }) => !isRecording(record))
    )
    for (const { entry, record } of changes) {
      if (isRecording(record)) recordings.push({ entry, record })
    }
    afterId = changes[BATCH_SIZE - 1]?.entry.id
  }
  return recordings
}
