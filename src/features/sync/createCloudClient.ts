import type { CloudSync } from '@/services/cloud-sync/CloudSync'
import { runUnlessAborted } from '@/utils/runUnlessAborted'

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
  return {
    getSyncKey: () =>
      runUnlessAborted(signal, () =>
        cloudSync.getOrCreateSyncKey(generateSyncKey())
      ),
    readSettingsDocument: () =>
      runUnlessAborted(signal, () => cloudSync.readSettingsDocument()),
    writeSettingsDocument: (json) =>
      runUnlessAborted(signal, () => cloudSync.writeSettingsDocument(json)),
  }
}
