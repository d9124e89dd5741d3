import { resetLinkedAccount } from './accountRepository'
import { openConnection } from './openConnection'
import { EMPTY_SETTINGS_DOCUMENT } from './settingsDocument'
import type { SyncContext } from './SyncContext'

/**
 * The account is unlinked last. If an earlier step fails or the process is
 * killed, the next cycle finds a new `syncAccountId` and asks before uploading.
 */
export async function deleteSyncedCopy(context: SyncContext): Promise<void> {
  const { library, settings } = context
  const { api, cloud } = await openConnection(
    context,
    new AbortController().signal
  )
  await api.deleteAccount()
  await cloud.writeSettingsDocument(JSON.stringify(EMPTY_SETTINGS_DOCUMENT))
  settings.updateSettings({ syncEnabled: false })
  await settings.flushChanges()
  await resetLinkedAccount(library, null)
}
