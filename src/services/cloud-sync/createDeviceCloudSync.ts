import { Platform } from 'react-native'
import { z } from 'zod'
import { config } from '@/config'
import type { CloudDocumentStore } from './CloudDocumentStore'
import { type CloudSync, CloudSyncError } from './CloudSync'
import { createCloudKitStore } from './createCloudKitStore'
import { createDriveStore } from './createDriveStore'

const SYNC_KEY_NAME = 'sync-key'
const SETTINGS_NAME = 'settings'

const nativeRejectionSchema = z.object({
  code: z.enum(['noAccount', 'consentRequired', 'quotaExceeded']),
})

export function createDeviceCloudSync(): CloudSync {
  const store =
    Platform.OS === 'ios'
      ? createCloudKitStore(config.iCloudContainerId)
      : createDriveStore()

  return {
    requestAccess: () => store.requestAccess().catch(throwCloudSyncError),
    getOrCreateSyncKey: (candidateKey) =>
      getOrCreateSyncKey(store, candidateKey).catch(throwCloudSyncError),
    readSettingsDocument: () =>
      store.readDocument(SETTINGS_NAME).catch(throwCloudSyncError),
    writeSettingsDocument: (settingsDocument) =>
      store
        .writeDocument(SETTINGS_NAME, settingsDocument)
        .catch(throwCloudSyncError),
  }
}

async function getOrCreateSyncKey(
  store: CloudDocumentStore,
  candidateKey: string
): Promise<string> {
  const existingKey = await store.readDocument(SYNC_KEY_NAME)
  if (existingKey !== null) return existingKey

  await store.createDocument(SYNC_KEY_NAME, candidateKey)
  // Another device may have been first, so only a key that was read back counts.
  const storedKey = await store.readDocument(SYNC_KEY_NAME)
  if (storedKey === null) throw new CloudSyncError('unavailable')
  return storedKey
}

function throwCloudSyncError(error: unknown): never {
  if (error instanceof CloudSyncError) throw error
  const rejection = nativeRejectionSchema.safeParse(error)
  throw new CloudSyncError(rejection.data?.code ?? 'unavailable')
}
