import { HISTORY_MIGRATIONS } from '@/database/historyMigrations'
import { openMigratedDatabase } from '@/database/openMigratedDatabase'
import type { Database, DatabaseProvider } from '@/services/database/Database'
import { createMutex } from '@/utils/createMutex'

export interface HistoryConnection {
  /** Operations run one at a time, in call order. Not reentrant. */
  runOperation: <Result>(
    operation: (database: Database) => Promise<Result>
  ) => Promise<Result>
  /** Waits for earlier operations. The next operation creates an empty database. */
  deleteDatabase: () => Promise<void>
}

/** Opens the database at the first operation, and again after a failed open. */
export function createHistoryConnection(
  provider: DatabaseProvider
): HistoryConnection {
  const runExclusive = createMutex()
  let database: Database | undefined

  return {
    runOperation: (operation) =>
      runExclusive(async () => {
        database ??= await openMigratedDatabase(
          provider,
          'history',
          HISTORY_MIGRATIONS
        )
        return operation(database)
      }),
    deleteDatabase: () =>
      runExclusive(() => {
        // A failed deletion also closes the connection.
        database = undefined
        return provider.deleteHistoryDatabase()
      }),
  }
}
