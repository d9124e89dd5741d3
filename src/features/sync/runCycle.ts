import { CloudSyncError } from '@/services/cloud-sync/CloudSync'
import { pullChanges } from './pullChanges'
import { pushChanges } from './pushChanges'
import type { SyncConnection } from './SyncContext'
import { syncSettings } from './syncSettings'
import { transferMedia } from './transferMedia'

/** Audio goes last, so that a long transfer delays neither text nor settings. */
export async function runCycle(
  connection: SyncConnection,
  onProgress: () => void
): Promise<void> {
  const syncAccountId = await pullChanges(connection)
  const linkedConnection = { ...connection, syncAccountId }
  const pendingRecordings = await pushChanges(linkedConnection, onProgress)
  // Audio does not use the platform cloud, so a full cloud must not block it.
  const cloudError = await syncSettings(connection).catch((error: unknown) => {
    if (error instanceof CloudSyncError) return error
    throw error
  })
  await transferMedia(linkedConnection, pendingRecordings, onProgress)
  if (cloudError) throw cloudError
}
