import { readLinkedAccount } from './accountRepository'
import type { SyncConnection } from './SyncContext'
import type { AccountChange } from './SyncState'

/** Enough to tell keys apart. The key itself stays out of the phone's backup. */
const KEY_PREFIX_LENGTH = 16

export class AccountChangedError extends Error {
  readonly change: AccountChange
  /** Identifies the account to which the user's consent would apply. */
  readonly keyPrefix: string

  constructor(change: AccountChange, keyPrefix: string) {
    super(`Sync account differs from the linked account: change=${change}`)
    this.name = 'AccountChangedError'
    this.change = change
    this.keyPrefix = keyPrefix
  }
}

/** Rejects with an `AccountChangedError` when another cloud account is signed in. */
export async function checkCloudAccount({
  cloud,
  library,
}: Pick<SyncConnection, 'cloud' | 'library'>): Promise<{
  syncKey: string
  keyPrefix: string
}> {
  const linkedAccount = await readLinkedAccount(library)
  const syncKey = await cloud.getSyncKey()
  const keyPrefix = syncKey.slice(0, KEY_PREFIX_LENGTH)
  if (linkedAccount && linkedAccount.keyPrefix !== keyPrefix) {
    throw new AccountChangedError('cloudAccountChanged', keyPrefix)
  }
  return { syncKey, keyPrefix }
}
