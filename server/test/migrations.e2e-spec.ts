import { describe, expect, it, onTestFinished } from 'vitest'
import { createTemporaryDatabase } from './support/temporary-database.js'

describe('the migrations', () => {
  it('produce the schema that the entities declare', async () => {
    const database = await createTemporaryDatabase()
    onTestFinished(() => database.dropDatabase())

    const { upQueries } = await database.dataSource.driver
      .createSchemaBuilder()
      .log()

    expect(upQueries.map(({ query }) => query)).toEqual([])
  })
})
