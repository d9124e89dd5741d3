import type { Database } from '@/services/database/Database'

/** Android can use a write-ahead log, which keeps old pages until truncated. */
export async function purgeDeletedText(database: Database): Promise<void> {
  await database.executeQuery({ sql: 'PRAGMA wal_checkpoint(TRUNCATE)' })
}
