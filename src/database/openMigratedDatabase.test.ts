import { createFakeDatabaseProvider } from '@dev/fakes/createFakeDatabaseProvider'
import { openMigratedDatabase } from './openMigratedDatabase'

const FIRST_MIGRATION = {
  version: 1,
  statements: [
    'CREATE TABLE note (text TEXT)',
    "INSERT INTO note VALUES ('first')",
  ],
}
const SECOND_MIGRATION = {
  version: 2,
  statements: ['ALTER TABLE note ADD COLUMN label TEXT'],
}

async function readNotes(provider, migrations) {
  const database = await openMigratedDatabase(provider, 'library', migrations)
  return database.executeQuery({ sql: 'SELECT * FROM note' })
}

it('applies only the pending migrations, and keeps the data', async () => {
  const provider = createFakeDatabaseProvider()
  await readNotes(provider, [FIRST_MIGRATION])

  expect(
    await readNotes(provider, [FIRST_MIGRATION, SECOND_MIGRATION])
  ).toEqual([{ text: 'first', label: null }])
})

it('rolls back the whole of a migration that fails', async () => {
  const provider = createFakeDatabaseProvider()
  const failingMigration = {
    version: 2,
    statements: [...SECOND_MIGRATION.statements, 'DROP TABLE absent'],
  }
  await expect(
    readNotes(provider, [FIRST_MIGRATION, failingMigration])
  ).rejects.toThrow()

  expect(await readNotes(provider, [FIRST_MIGRATION])).toEqual([
    { text: 'first' },
  ])
})
