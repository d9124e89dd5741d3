import {
  createSaveAccountStatement,
  readLinkedAccount,
} from './accountRepository'
import { AccountChangedError } from './checkAccount'
import { mergeRemoteChanges } from './mergeRemoteChanges'
import type { SyncConnection } from './SyncContext'

/**
 * Commits each page with its cursor. Rejects with an `AccountChangedError`,
 * before merging anything, when the synced copy was deleted.
 */
export async function pullChanges({
  api,
  keyPrefix,
  library,
}: SyncConnection): Promise<void> {
  let account = await readLinkedAccount(library)
  let hasMore = true
  while (hasMore) {
    const page = await api.pullChanges(account?.cursor ?? null)
    const { syncAccountId, cursor } = page
    if (account?.syncAccountId && account.syncAccountId !== syncAccountId) {
      throw new AccountChangedError('syncedCopyDeleted', keyPrefix)
    }
    if (cursor === account?.cursor) return

    account = { keyPrefix, syncAccountId, cursor }
    await mergeRemoteChanges(library, page, [
      createSaveAccountStatement(account),
    ])
    hasMore = page.hasMore
  }
}
