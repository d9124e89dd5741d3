import { loadConfig } from '../config/server.config.js'
import { connectDatabase } from '../database/connect-database.js'
import { reportStartupError } from '../errors/startup.error.js'

async function runMigrations(): Promise<void> {
  const dataSource = await connectDatabase(await loadConfig())
  try {
    for (const { name } of await dataSource.runMigrations()) {
      console.log(`Applied migration ${name}`)
    }
  } finally {
    await dataSource.destroy()
  }
}

await runMigrations().catch(reportStartupError)
