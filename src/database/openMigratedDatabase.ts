import type {
  Database,
  DatabaseName,
  DatabaseProvider,
} from '@/services/database/Database'

/** The statements that upgrade a database to `version`. Never edited once released. */
export interface Migration {
  version: number
  statements: string[]
}

async function getSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.executeQuery<{ user_version: number }>({
    sql: 'PRAGMA user_version',
  })
  return row?.user_version ?? 0
}

/** Each migration commits together with its version number, or not at all. */
export async function openMigratedDatabase(
  provider: DatabaseProvider,
  name: DatabaseName,
  migrations: readonly Migration[]
): Promise<Database> {
  const database = await provider.openDatabase(name)
  // Without this, deleted text stays readable in the file's free pages.
  await database.executeQuery({ sql: 'PRAGMA secure_delete = ON' })

  const schemaVersion = await getSchemaVersion(database)
  for (const { version, statements } of migrations) {
    if (version <= schemaVersion) continue
    await database.executeBatch(
      [...statements, `PRAGMA user_version = ${version}`].map((sql) => ({
        sql,
      }))
    )
  }
  return database
}
