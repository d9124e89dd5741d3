import { CloudSyncError, type CloudSync } from '@/services/cloud-sync/CloudSync'
import { runUnlessAborted } from '@/utils/runUnlessAborted'

/** A platform request that never settles would block every later cycle. */
const CLOUD_TIMEOUT_MS = 30_000
const SYNC_KEY_BYTE_COUNT = 32

// Installed by react-native-get-random-values.
declare const crypto: { getRandomValues: (bytes: Uint8Array) => Uint8Array }

/** The part of `CloudSync` that never shows a prompt. */
export interface CloudClient extends Pick<
  CloudSync,
  'readSettingsDocument' | 'writeSettingsDocument'
> {
  getSyncKey: () => Promise<string>
}

function generateSyncKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(SYNC_KEY_BYTE_COUNT))
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(
    ''
  )
}

/** No request starts after `signal` is aborted. */
export function createCloudClient(
  cloudSync: CloudSync,
  signal: AbortSignal
): CloudClient {
  function sendRequest<Result>(
    request: () => Promise<Result>
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new CloudSyncError('unavailable')),
        CLOUD_TIMEOUT_MS
      )
      runUnlessAborted(signal, request)
        .finally(() => clearTimeout(timer))
        .then(resolve, reject)
    })
  }

  return {
    getSyncKey: () =>
      sendRequest(() => cloudSync.getOrCreateSyncKey(generateSyncKey())),
    readSettingsDocument: () =>
      sendRequest(() => cloudSync.readSettingsDocument()),
    writeSettingsDocument: (json) =>
      sendRequest(() => cloudSync.writeSettingsDocument(json)),
  }
}
