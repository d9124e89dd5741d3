import sqlite, {
  type SqliteConnection,
  type SqliteFile,
} from 'react-native-sqlite-storage'
import type {
  Database,
  DatabaseName,
  DatabaseProvider,
  SqlStatement,
} from './Database'
import { toDatabaseError } from './toDatabaseError'

const OPEN_TIMEOUT_MS = 10_000

const FILES: Record<DatabaseName, SqliteFile> = {
  library: { name: 'library.db', location: 'Library' },
  history: { name: 'history.db', location: 'default' },
}

/**
 * Wraps the library's callbacks. Its promise mode resolves a failed open, and
 * its transactions commit at the first `await`.
 */
export function createDeviceDatabaseProvider(): DatabaseProvider {
  return {
    openDatabase: async (name) => {
      const database = wrapConnection(name, await openConnection(name))
      await database.executeQuery({ sql: 'PRAGMA foreign_keys = ON' })
      return database
    },
    deleteHistoryDatabase: async () => {
      // On iOS, deleteDatabase neither closes the connection nor removes the
      // write-ahead log. SQLite removes that log when it opens an empty file.
      await openAndCloseConnection('history')
      await deleteHistoryFile()
      await openAndCloseConnection('history')
    },
  }
}

function openConnection(name: DatabaseName): Promise<SqliteConnection> {
  let timer: ReturnType<typeof setTimeout>
  return new Promise<SqliteConnection>((resolve, reject) => {
    // iOS invokes neither callback when sqlite3_open_v2 fails.
    timer = setTimeout(() => {
      reject(
        new Error(`Opening database=${name} exceeded ${OPEN_TIMEOUT_MS} ms`)
      )
    }, OPEN_TIMEOUT_MS)
    sqlite.openDatabase(FILES[name], resolve, (error) =>
      reject(toDatabaseError(name, error))
    )
  }).finally(() => clearTimeout(timer))
}

/** Closes the existing connection, if any. Ignores a file that does not open. */
async function openAndCloseConnection(name: DatabaseName): Promise<void> {
  const connection = await openConnection(name).catch(() => null)
  if (!connection) return
  await new Promise<void>((resolve) => connection.close(resolve, resolve))
}

function deleteHistoryFile(): Promise<void> {
  return new Promise((resolve, reject) => {
    sqlite.deleteDatabase(FILES.history, resolve, () =>
      reject(new Error('Deleting database=history failed'))
    )
  })
}

function wrapConnection(
  name: DatabaseName,
  connection: SqliteConnection
): Database {
  return {
    executeQuery: <Row>({ sql, parameters = [] }: SqlStatement) =>
      new Promise<Row[]>((resolve, reject) => {
        connection.executeSql(
          sql,
          parameters,
          (result) => resolve(result.rows.raw() as Row[]),
          (error) => reject(toDatabaseError(name, error))
        )
      }),
    executeBatch: (statements) =>
      new Promise((resolve, reject) => {
        connection.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          resolve,
          (error) => reject(toDatabaseError(name, error))
        )
      }),
  }
}
