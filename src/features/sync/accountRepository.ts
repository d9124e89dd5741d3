import { z } from 'zod'
import { ENQUEUE_ALL_STATEMENT } from '@/database/syncOutbox'
import type { Library } from '@/features/library/createLibrary'
import type { SqlStatement } from '@/services/database/Database'

/** The server would reject a corrupt cursor on every pull; null pulls everything again. */
const cursorSchema = z.iso.datetime().nullable().catch(null)

/** The account that the library syncs with, and the position of its last pull. */
interface LinkedAccount {
  keyPrefix: string
  /** Null until the first pull. */
  syncAccountId: string | null
  cursor: string | null
}

export async function readLinkedAccount(
  library: Library
): Promise<LinkedAccount | null> {
  const [account] = await library.runWrite(({ database }) =>
    database.executeQuery<LinkedAccount>({
      sql: 'SELECT keyPrefix, syncAccountId, cursor FROM sync_account',
    })
  )
  return account
    ? { ...account, cursor: cursorSchema.parse(account.cursor) }
    : null
}

export function createSaveAccountStatement({
  keyPrefix,
  syncAccountId,
  cursor,
}: LinkedAccount): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO sync_account (id, keyPrefix, syncAccountId, cursor) VALUES (1, ?, ?, ?)',
    parameters: [keyPrefix, syncAccountId, cursor],
  }
}

/**
 * Resets the cursor and queues the whole library for the account with
 * `keyPrefix`. With null, the next cycle accepts whichever account it finds.
 */
export function resetLinkedAccount(
  library: Library,
  keyPrefix: string | null
): Promise<void> {
  const accountStatement = keyPrefix
    ? createSaveAccountStatement({
        keyPrefix,
        syncAccountId: null,
        cursor: null,
      })
    : { sql: 'DELETE FROM sync_account' }
  return library.runWrite(({ database }) =>
    database.executeBatch([accountStatement, ENQUEUE_ALL_STATEMENT])
  )
}
