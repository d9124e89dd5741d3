import { v4 as createUuid } from 'uuid'
import { createRequeueStatement } from '@/database/syncOutbox'
import { getRecordingPath } from '@/features/library/itemProperties'
import type { Recording } from '@/features/library/LibraryItem'
import type { StoragePath } from '@/services/file-storage/FileStorage'
import { isRecording } from './localRecords'
import type { SyncConnection } from './SyncContext'

export class MediaNotFoundError extends Error {
  constructor(id: string) {
    super(`Server has no media for recording id=${id}`)
    this.name = 'MediaNotFoundError'
  }
}

function markAudioMissing(
  { library }: SyncConnection,
  id: string
): Promise<void> {
  return library.runWrite(async ({ commitChange }) => {
    const recording = library.store.getState().itemsById.get(id)
    if (!isRecording(recording) || recording.mediaState !== 'downloading')
      return
    await commitChange({
      savedItems: [{ ...recording, mediaState: 'missing' }],
    })
  })
}

function commitAudio(
  { library, services: { fileStorage } }: SyncConnection,
  id: string,
  temporaryPath: StoragePath
): Promise<void> {
  return library.runWrite(async ({ commitChange }) => {
    // Read again: the user can edit or delete the recording during the download.
    const recording = library.store.getState().itemsById.get(id)
    if (!isRecording(recording) || recording.mediaState === 'available') return

    const path = getRecordingPath(recording)
    // A process killed between the move and the commit leaves a file here.
    await fileStorage.deleteFile(path)
    await fileStorage.moveFile(temporaryPath, path)
    await commitChange({
      savedItems: [{ ...recording, mediaState: 'available' }],
      statements: [createRequeueStatement('audioMissing')],
    })
  })
}

/** The recording becomes `available` only after its SHA-256 is verified. */
export async function downloadRecording(
  connection: SyncConnection,
  { id, audioFormat, sha256 }: Recording
): Promise<void> {
  const { fileStorage } = connection.services
  const temporaryPath: StoragePath = `temporary/${createUuid()}.${audioFormat}`
  try {
    if (!(await connection.api.downloadMedia(id, temporaryPath))) {
      await markAudioMissing(connection, id)
      throw new MediaNotFoundError(id)
    }
    if ((await fileStorage.computeSha256(temporaryPath)) !== sha256) {
      throw new Error(`SHA-256 mismatch in the download of recording id=${id}`)
    }
    await commitAudio(connection, id, temporaryPath)
  } finally {
    // A file that cannot be removed now is removed at the next launch.
    await fileStorage.deleteFile(temporaryPath).catch(() => undefined)
  }
}
