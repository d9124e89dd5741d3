import { isRecording } from './localRecords'
import { readPendingChanges } from './pendingChanges'
import { pushBatch } from './pushBatch'
import type { PendingRecording } from './pushRecording'
import type { LinkedConnection } from './SyncContext'

/** Below the server's 500, so that a slow uplink sends a batch within the timeout. */
const BATCH_SIZE = 200

/**
 * Pushes the pending phrases and tombstones. Returns the pending recordings,
 * each of which must follow its audio.
 */
export async function pushChanges(
  connection: LinkedConnection,
  onProgress: () => void
): Promise<PendingRecording[]> {
  const recordings: PendingRecording[] = []
  let afterId: string | undefined = ''
  while (afterId !== undefined) {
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
