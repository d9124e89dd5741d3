import type { Database } from '@/services/database/Database'

const PURGE_STATEMENTS = [
  // A rollback journal in PERSIST mode otherwise keeps old pages after a commit.
  'PRAGMA journal_size_limit = 0',
  // With a write-ahead log, the file keeps its old pages until a checkpoint.
  // This one is quick, and precedes VACUUM in case the process is killed.
  'PRAGMA wal_checkpoint(TRUNCATE)',
  // secure_delete zeroes a deleted row, but not the copy that SQLite can leave
  // in the unused part of a page when it moves the row to rebalance a table.
  'VACUUM',
  'PRAGMA wal_checkpoint(TRUNCATE)',
]

/**
 * Never rejects, because the rows are already deleted. VACUUM needs free disk
 * space; after a failure, the next deletion purges for both.
 */
export async function purgeDeletedText(database: Database): Promise<void> {
  for (const sql of PURGE_STATEMENTS) {
    await database.executeQuery({ sql }).catch(() => undefined)
  }
}
