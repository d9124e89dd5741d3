import { getRecordingPath } from '@/features/library/itemProperties'
import type { Recording } from '@/features/library/LibraryItem'
import { getRejectionCode, isRejection } from './classifyErrors'
import { encodeRecords } from './convertRecords'
import { rejectChanges, type PendingChange } from './pendingChanges'
import { acknowledgeChanges } from './pushBatch'
import type { LinkedConnection } from './SyncContext'

export interface PendingRecording extends PendingChange {
  record: Recording
}

/** Resolves to false when neither the server nor this device has intact audio. */
async function ensureAudioUploaded(
  { api, services, syncAccountId }: LinkedConnection,
  recording: Recording
): Promise<boolean> {
  if (await api.hasMedia(recording.id)) return true

  const path = getRecordingPath(recording)
  const isIntact =
    (await services.fileStorage.hasFile(path)) &&
    (await services.fileStorage.computeSha256(path)) === recording.sha256
  if (!isIntact) return false

  await api.uploadMedia(syncAccountId, recording.id, path)
  return true
}

/** Uploads the audio if the server lacks it, then pushes the record. */
export async function pushRecording(
  connection: LinkedConnection,
  change: PendingRecording
): Promise<void> {
  const { api, library, syncAccountId } = connection
  const { record } = change
  try {
    if (!(await ensureAudioUploaded(connection, record))) {
      return await rejectChanges(library, [change], 'audioMissing')
    }
    const response = await api.pushChanges(
      syncAccountId,
      encodeRecords([record])
    )
    // An older deletion can erase the audio between the check and the push.
    const isDeleted = response.conflicts.recordings.some(
      ({ deleted }) => deleted
    )
    if (!isDeleted) await ensureAudioUploaded(connection, record)
    await acknowledgeChanges(library, [change], response)
  } catch (error) {
    if (!isRejection(error)) throw error
    await rejectChanges(library, [change], getRejectionCode(error))
  }
}
