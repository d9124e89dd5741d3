/** `library` is part of the phone's backup; `history` is excluded from it. */
export type DatabaseName = 'library' | 'history'

export type SqlValue = string | number | null

/**
 * Must run on SQLite 3.9 (Android 7): no UPSERT, RETURNING, row values, window
 * functions, JSON1 or FTS5. A write starts with INSERT, UPDATE or DELETE. In any
 * other statement Android binds parameters as text and cannot bind null.
 */
export interface SqlStatement {
  sql: string
  parameters?: SqlValue[]
}

/** Both methods reject with a `StorageFullError` when the disk is full. */
export interface Database {
  executeQuery: <Row>(statement: SqlStatement) => Promise<Row[]>
  /** Commits all of the statements, or none. */
  executeBatch: (statements: SqlStatement[]) => Promise<void>
}

export interface DatabaseProvider {
  /** May be called again after a failure. Never resets an unreadable file. */
  openDatabase: (name: DatabaseName) => Promise<Database>
  /**
   * Removes the file, even when it is corrupt or the disk is full, and closes
   * its connection. No statement may be pending. The library has no equivalent.
   */
  deleteHistoryDatabase: () => Promise<void>
}
