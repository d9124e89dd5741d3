import {
  createSaveAccountStatement,
  readLinkedAccount,
} from './accountRepository'
import { AccountChangedError } from './checkAccount'
import { mergeRemoteChanges } from './mergeRemoteChanges'
import type { SyncConnection } from './SyncContext'

/**
 * Commits each page with its cursor, and resolves to the `syncAccountId`. Rejects
 * with an `AccountChangedError`, before merging, when the synced copy was deleted.
 */
export async function pullChanges({
  api,
  keyPrefix,
  library,
}: SyncConnection): Promise<string> {
  let account = await readLinkedAccount(library)
  for (;;) {
    const page = await api.pullChanges(account?.cursor ?? null)
    const { syncAccountId, cursor } = page
    if (account?.syncAccountId && account.syncAccountId !== syncAccountId) {
      throw new AccountChangedError('syncedCopyDeleted', keyPrefix)
    }
    if (cursor === account?.cursor) return syncAccountId

    account = { keyPrefix, syncAccountId, cursor }
    await mergeRemoteChanges(library, page, [
      createSaveAccountStatement(account),
    ])
    if (!page.hasMore) return syncAccountId
  }
}
