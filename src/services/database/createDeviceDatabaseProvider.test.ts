import initSqlJs from 'sql.js'

const INSERT_SQL = 'INSERT INTO phrase (id, text) VALUES (?, ?)'
const SELECT_ALL = { sql: 'SELECT id, text FROM phrase' }

/** The patched native plugin on real SQLite: a batch ends at its first error. */
function createNativePlugin(platform, connection) {
  function executeStatement({ sql, params }) {
    try {
      const rows = []
      connection.each(sql, params, (row) => rows.push(row))
      const omitsRows = platform === 'android' && rows.length === 0
      return { type: 'success', result: omitsRows ? {} : { rows } }
    } catch (error) {
      const suffix = platform === 'android' ? `, while compiling: ${sql}` : ''
      return { type: 'error', result: { message: error.message + suffix } }
    }
  }
  return {
    open: jest.fn((_options, onSuccess) => setImmediate(onSuccess)),
    close: jest.fn((_options, onSuccess) => setImmediate(onSuccess)),
    delete: jest.fn((_options, onSuccess) => setImmediate(onSuccess)),
    backgroundExecuteSqlBatch: ({ executes }, onSuccess) => {
      const results = []
      for (const statement of executes) {
        results.push(executeStatement(statement))
        if (results.at(-1).type === 'error') break
      }
      setImmediate(() => onSuccess(results))
    },
  }
}

function failNativeCall(_options, _onSuccess, onError) {
  setImmediate(onError)
}

function createInsert(id, text) {
  return { sql: INSERT_SQL, parameters: [id, text] }
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  let nativePlugin
  let provider

  async function openPhraseDatabase() {
    const database = await provider.openDatabase('library')
    await database.executeBatch([
      { sql: 'CREATE TABLE phrase (id INTEGER PRIMARY KEY, text TEXT)' },
    ])
    return database
  }

  beforeEach(async () => {
    // The library keeps its connections and locks in module state.
    jest.resetModules()
    const { Database } = await initSqlJs()
    nativePlugin = createNativePlugin(platform, new Database())
    jest.requireActual('react-native').NativeModules.SQLite = nativePlugin
    provider = jest
      .requireActual('./createDeviceDatabaseProvider')
      .createDeviceDatabaseProvider()
  })
  afterEach(() => jest.useRealTimers())

  it.each([
    ['library', 'libs'],
    ['history', 'nosync'],
  ])('opens %s in the %s location', async (name, dblocation) => {
    await provider.openDatabase(name)
    expect(nativePlugin.open.mock.lastCall[0]).toMatchObject({
      name: `${name}.db`,
      dblocation,
    })
  })

  it('enables foreign keys', async () => {
    const database = await provider.openDatabase('library')
    expect(await database.executeQuery({ sql: 'PRAGMA foreign_keys' })).toEqual(
      [{ foreign_keys: 1 }]
    )
  })

  it('commits a batch with bound values', async () => {
    const database = await openPhraseDatabase()
    await database.executeBatch([
      createInsert(1, "Zoë's"),
      createInsert(2, null),
    ])
    expect(await database.executeQuery(SELECT_ALL)).toEqual([
      { id: 1, text: "Zoë's" },
      { id: 2, text: null },
    ])
  })

  it('rolls back the rows and user_version of a failed batch', async () => {
    const database = await openPhraseDatabase()
    await database.executeBatch([{ sql: 'PRAGMA user_version = 1' }])

    await expect(
      database.executeBatch([
        { sql: 'PRAGMA user_version = 2' },
        createInsert(1, 'a'),
        createInsert(1, 'b'),
        createInsert(2, 'c'),
      ])
    ).rejects.toThrow('constraint failed')

    expect(await database.executeQuery(SELECT_ALL)).toEqual([])
    expect(await database.executeQuery({ sql: 'PRAGMA user_version' })).toEqual(
      [{ user_version: 1 }]
    )
  })

  it('reports a full disk although SQLite has already rolled back', async () => {
    const database = await openPhraseDatabase()
    await database.executeQuery({ sql: 'PRAGMA max_page_count = 3' })

    await expect(
      database.executeBatch([
        createInsert(1, 'a'),
        createInsert(2, 'b'.repeat(50_000)),
        createInsert(3, 'c'),
      ])
    ).rejects.toMatchObject({ name: 'StorageFullError' })

    expect(await database.executeQuery(SELECT_ALL)).toEqual([])
  })

  it.each([
    'PRAGMA secure_delete = ON',
    'PRAGMA wal_checkpoint(TRUNCATE)',
    'VACUUM',
  ])('runs %s outside a transaction', async (sql) => {
    const database = await openPhraseDatabase()
    await expect(database.executeQuery({ sql })).resolves.toEqual(
      expect.any(Array)
    )
  })

  it('keeps the statement out of an error', async () => {
    const database = await openPhraseDatabase()
    await expect(
      database.executeQuery({ sql: "SELECT 1 AS a 'my address'" })
    ).rejects.toThrow(/^SQLite failed in database=library: syntax error$/)
  })

  it('opens on a retry after a failure', async () => {
    nativePlugin.open.mockImplementationOnce(failNativeCall)
    await expect(provider.openDatabase('library')).rejects.toThrow(
      'Could not open'
    )

    const database = await openPhraseDatabase()

    expect(await database.executeQuery(SELECT_ALL)).toEqual([])
  })

  it('times out an open that invokes no callback', async () => {
    jest.useFakeTimers()
    nativePlugin.open.mockImplementationOnce(() => undefined)
    const opening = provider.openDatabase('library')
    jest.advanceTimersByTime(10_000)
    await expect(opening).rejects.toThrow('exceeded 10000 ms')
  })

  describe('deleteHistoryDatabase', () => {
    it('deletes only the history file', async () => {
      await provider.deleteHistoryDatabase()

      expect(nativePlugin.delete.mock.calls.map(([file]) => file)).toEqual([
        { path: 'history.db', dblocation: 'nosync' },
      ])
    })

    it('closes the connection before deleting', async () => {
      await provider.openDatabase('history')

      await provider.deleteHistoryDatabase()

      expect(nativePlugin.close.mock.invocationCallOrder[0]).toBeLessThan(
        nativePlugin.delete.mock.invocationCallOrder[0]
      )
    })

    it('opens an empty file afterwards, which removes the write-ahead log', async () => {
      await provider.deleteHistoryDatabase()

      expect(nativePlugin.open.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
        nativePlugin.delete.mock.invocationCallOrder[0]
      )
    })

    it('deletes a file that does not open', async () => {
      nativePlugin.open.mockImplementationOnce(failNativeCall)

      await provider.deleteHistoryDatabase()

      expect(nativePlugin.delete).toHaveBeenCalledTimes(1)
    })

    it('rejects when the file is not deleted', async () => {
      nativePlugin.delete.mockImplementationOnce(failNativeCall)

      await expect(provider.deleteHistoryDatabase()).rejects.toThrow(
        'Deleting database=history failed'
      )
    })
  })
})
