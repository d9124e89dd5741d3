import { StorageFullError } from '@/services/StorageFullError'
import { createFakeServices } from './createFakeServices'

const INSERT_ROW = { sql: 'INSERT INTO item (id) VALUES (?)', parameters: [1] }
const SELECT_ROWS = { sql: 'SELECT id FROM item' }

async function openTestDatabase() {
  const services = createFakeServices()
  const database = await services.databaseProvider.openDatabase('library')
  await database.executeBatch([
    { sql: 'CREATE TABLE item (id INTEGER PRIMARY KEY, name TEXT)' },
  ])
  return { ...services, database }
}

it.each([
  'INSERT INTO item (id) VALUES (1) ON CONFLICT (id) DO NOTHING',
  'DELETE FROM item RETURNING id',
  'SELECT row_number() OVER () FROM item',
  'SELECT id FROM item WHERE (id, name) < (?, ?)',
  'SELECT id FROM item WHERE TRUE',
  "SELECT json_extract(name, '$') FROM item",
])('rejects syntax that SQLite 3.9 lacks: %s', async (sql) => {
  const { database } = await openTestDatabase()

  await expect(database.executeQuery({ sql })).rejects.toThrow(
    'SQLite 3.9 does not support'
  )
})

it('binds the parameters of a SELECT as text', async () => {
  const { database } = await openTestDatabase()

  const rows = await database.executeQuery({
    sql: 'SELECT ? AS first, ? AS second',
    parameters: [1, null],
  })

  expect(rows).toEqual([{ first: '1', second: '' }])
})

it('rolls back a batch in which a statement fails', async () => {
  const { database } = await openTestDatabase()

  await expect(database.executeBatch([INSERT_ROW, INSERT_ROW])).rejects.toThrow(
    'UNIQUE'
  )

  expect(await database.executeQuery(SELECT_ROWS)).toEqual([])
})

it('rejects a write when the disk is full', async () => {
  const { database, disk } = await openTestDatabase()
  disk.setState({ isFull: true })

  await expect(database.executeBatch([INSERT_ROW])).rejects.toThrow(
    StorageFullError
  )
})

it('opens a database from the bytes of another', async () => {
  const { database, databaseProvider } = await openTestDatabase()
  await database.executeBatch([INSERT_ROW])

  databaseProvider.history.setFileBytes(databaseProvider.library.getFileBytes())

  const copy = await databaseProvider.openDatabase('history')
  expect(await copy.executeQuery(SELECT_ROWS)).toEqual([{ id: 1 }])
})
