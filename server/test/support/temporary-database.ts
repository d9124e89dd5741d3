import { randomBytes } from 'node:crypto'
import type { DataSource } from 'typeorm'
import {
  loadConfig,
  type ServerConfig,
} from '../../src/config/server.config.js'
import { connectDatabase } from '../../src/database/connect-database.js'

export interface TemporaryDatabase {
  url: string
  dataSource: DataSource
  countRows(table: string): Promise<number>
  dropDatabase(): Promise<void>
}

/** Creates and migrates a database on the PostgreSQL server that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const config = await loadConfig()
  const name = `sayline_test_${randomBytes(6).toString('hex')}`
  await executeStatement(
    config,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`
  )

  const url = new URL(config.DATABASE_URL)
  url.pathname = name
  const dataSource = await connectDatabase({
    ...config,
    DATABASE_URL: url.href,
  })
  await dataSource.runMigrations()

  return {
    url: url.href,
    dataSource,
    async countRows(table) {
      const [{ count }] = await dataSource.query(
        `SELECT count(*)::integer FROM ${table}`
      )
      return count
    },
    async dropDatabase() {
      await dataSource.destroy()
      await executeStatement(config, `DROP DATABASE ${name}`)
    },
  }
}

async function executeStatement(
  config: ServerConfig,
  statement: string
): Promise<void> {
  const dataSource = await connectDatabase(config)
  try {
    await dataSource.query(statement)
  } finally {
    await dataSource.destroy()
  }
}
