import type { LibraryWriter } from '@/features/library/createLibraryStorage'
import { getRecordingPath } from '@/features/library/itemProperties'
import type { Recording } from '@/features/library/LibraryItem'
import type { Database } from '@/services/database/Database'
import type { StoragePath } from '@/services/file-storage/FileStorage'
import { parseAudioPath, type AudioFile } from './Draft'
import type { RecordingsDependencies } from './RecordingsDependencies'

async function hasTombstone(database: Database, id: string): Promise<boolean> {
  const rows = await database.executeQuery({
    sql: 'SELECT id FROM tombstone WHERE id = ?',
    parameters: [id],
  })
  return rows.length > 0
}

/** `mediaState` describes this device, so the change is not synced. */
async function updateMediaStates(
  writer: LibraryWriter,
  recordings: readonly Recording[],
  existingPaths: ReadonlySet<StoragePath>
): Promise<void> {
  const savedItems = recordings
    .filter(({ mediaState }) => mediaState !== 'downloading')
    .flatMap((recording): Recording[] => {
      const hasFile = existingPaths.has(getRecordingPath(recording))
      const mediaState = hasFile ? 'available' : 'missing'
      return recording.mediaState === mediaState
        ? []
        : [{ ...recording, mediaState }]
    })
  if (savedItems.length > 0) await writer.commitChange({ savedItems })
}

/**
 * Compares the `recordings` directory with the database. Deletes only the files
 * that have a tombstone, and returns those with neither a row nor a tombstone.
 */
export function reconcileAudioFiles({
  services: { fileStorage },
  library,
}: RecordingsDependencies): Promise<AudioFile[]> {
  return library.runWrite(async (writer) => {
    const paths = await fileStorage.listFiles('recordings')
    const { itemsById, recordings } = library.store.getState()

    const orphanedFiles: AudioFile[] = []
    for (const file of paths.map(parseAudioPath)) {
      if (!file || itemsById.has(file.id)) continue
      if (await hasTombstone(writer.database, file.id)) {
        await fileStorage.deleteFile(file.path).catch(() => undefined)
      } else {
        orphanedFiles.push(file)
      }
    }

    // A full disk must not hide the orphaned files from the user.
    await updateMediaStates(writer, recordings, new Set(paths)).catch(
      () => undefined
    )
    return orphanedFiles
  })
}
