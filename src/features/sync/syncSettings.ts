import { getCallPhase } from '@/features/calls/CallState'
import { selectNewerEntries } from '@/features/settings/settingEntries'
import { checkCloudAccount } from './checkAccount'
import { pullChanges } from './pullChanges'
import {
  addEntries,
  getReadableEntries,
  parseSettingsDocument,
} from './settingsDocument'
import type { SyncConnection } from './SyncContext'

/**
 * Merges the cloud document entry by entry. When two devices write at once, the
 * one whose write was replaced finds its entries newer and writes them again.
 */
export async function syncSettings(connection: SyncConnection): Promise<void> {
  const { calls, cloud, settings } = connection
  const cloudDocument = parseSettingsDocument(
    await cloud.readSettingsDocument()
  )
  const remoteEntries = getReadableEntries(cloudDocument)
  const localEntries = settings.getSyncedEntries()
  const incomingEntries = selectNewerEntries(remoteEntries, localEntries)
  const outgoingEntries = selectNewerEntries(localEntries, remoteEntries)
  if (incomingEntries.size === 0 && outgoingEntries.size === 0) return

  // Deleting the synced copy empties the document. A pull detects the deletion.
  if (remoteEntries.size === 0) await pullChanges(connection)
  // The document belongs to whichever account is signed in now, not to the key
  // that was checked when the cycle began.
  await checkCloudAccount(connection)

  // The end of the call starts another cycle.
  if (getCallPhase(calls.store.getState()) !== 'joined') {
    settings.mergeSyncedEntries(incomingEntries)
  }
  if (outgoingEntries.size > 0) {
    await cloud.writeSettingsDocument(
      JSON.stringify(addEntries(cloudDocument, outgoingEntries))
    )
  }
}
