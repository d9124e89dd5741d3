import initSqlJs, { type Database as Connection } from 'sql.js'
import type {
  Database,
  DatabaseName,
  DatabaseProvider,
  SqlStatement,
} from '@/services/database/Database'
import { createEmitter, type Emitter } from '@/utils/subscriptions'
import { createFaultInjector, type FaultControls } from './createFaultInjector'
import {
  assertSupportedStatement,
  getBoundParameters,
} from './storage/androidSqlite'
import { createFakeDisk, type FakeDisk } from './storage/createFakeDisk'

type DatabaseOperation = 'openDatabase' | 'deleteDatabase' | keyof Database

/** A real SQLite file in memory. It outlives the app that opened it. */
export interface FakeDatabaseFile extends FaultControls<DatabaseOperation> {
  openDatabase: () => Promise<Database>
  deleteDatabase: () => Promise<void>
  getFileBytes: () => Uint8Array
  /** Replaces the file. A connection that is already open keeps the old one. */
  setFileBytes: (bytes: Uint8Array) => void
  subscribeToChanges: Emitter<void>['subscribe']
}

export type FakeDatabaseProvider = DatabaseProvider &
  Record<DatabaseName, FakeDatabaseFile>

/**
 * Awaited before each call. A phone returns each result in a task of its own,
 * so the app renders in between. The default, a microtask, suits fake timers.
 */
export type DeferCall = () => Promise<void>

const READ_ONLY_SQL = /^\s*(SELECT|WITH|EXPLAIN|PRAGMA)\b/i

function executeStatement<Row>(
  connection: Connection,
  statement: SqlStatement
): Row[] {
  assertSupportedStatement(statement)
  const cursor = connection.prepare(
    statement.sql,
    getBoundParameters(statement)
  )
  try {
    const rows: Row[] = []
    while (cursor.step()) rows.push(cursor.getAsObject() as Row)
    return rows
  } finally {
    cursor.free()
  }
}

function executeTransaction(
  connection: Connection,
  statements: SqlStatement[]
): void {
  connection.run('BEGIN')
  try {
    for (const statement of statements) executeStatement(connection, statement)
    connection.run('COMMIT')
  } catch (error) {
    connection.run('ROLLBACK')
    throw error
  }
}

function createFakeDatabaseFile(
  disk: FakeDisk,
  deferCall: DeferCall
): FakeDatabaseFile {
  const changes = createEmitter()
  const { faultControls, runOperation } =
    createFaultInjector<DatabaseOperation>()
  let initialBytes: Uint8Array = new Uint8Array()
  let openConnection: Connection | null = null

  function runWrite<Result>(write: () => Result): Result {
    disk.assertWritable()
    const result = write()
    changes.emit()
    return result
  }

  function createDatabase(connection: Connection): Database {
    return {
      executeQuery: <Row>(statement: SqlStatement) =>
        runOperation('executeQuery', async () => {
          await deferCall()
          return READ_ONLY_SQL.test(statement.sql)
            ? executeStatement<Row>(connection, statement)
            : runWrite(() => executeStatement<Row>(connection, statement))
        }),
      executeBatch: (statements) =>
        runOperation('executeBatch', async () => {
          await deferCall()
          runWrite(() => executeTransaction(connection, statements))
        }),
    }
  }

  return {
    ...faultControls,
    openDatabase: () =>
      runOperation('openDatabase', async () => {
        const sqlJs = await initSqlJs()
        openConnection ??= new sqlJs.Database(initialBytes)
        return createDatabase(openConnection)
      }),
    deleteDatabase: () =>
      runOperation('deleteDatabase', async () => {
        await deferCall()
        openConnection?.close()
        openConnection = null
        initialBytes = new Uint8Array()
        changes.emit()
      }),
    getFileBytes: () => openConnection?.export() ?? initialBytes,
    setFileBytes: (bytes) => {
      initialBytes = bytes
      openConnection = null
    },
    subscribeToChanges: changes.subscribe,
  }
}

export function createFakeDatabaseProvider(
  disk = createFakeDisk(),
  deferCall: DeferCall = () => Promise.resolve()
): FakeDatabaseProvider {
  const files = {
    library: createFakeDatabaseFile(disk, deferCall),
    history: createFakeDatabaseFile(disk, deferCall),
  }
  return {
    ...files,
    openDatabase: (name) => files[name].openDatabase(),
    deleteHistoryDatabase: files.history.deleteDatabase,
  }
}
