import { Logger, type Type } from '@nestjs/common'
import { NestFactory } from '@nestjs/core'
import type { NestExpressApplication } from '@nestjs/platform-express'
import { loadConfig, type ServerConfig } from './config/server.config.js'
import { configureApp } from './configure-app.js'
import { connectDatabase } from './database/connect-database.js'
import { getErrorCode } from './errors/get-error-code.js'
import { StartupError } from './errors/startup.error.js'

export async function startServer(rootModule: Type): Promise<void> {
  const config = await loadConfig()
  await assertDatabaseReady(config)

  const app = await NestFactory.create<NestExpressApplication>(rootModule, {
    bodyParser: false,
    bufferLogs: true,
  })
  configureApp(app)
  app.enableShutdownHooks()
  await app.init()
  try {
    await app.listen(config.PORT, config.HOST)
  } catch (error) {
    await app.close()
    throw new StartupError(
      `Set HOST and PORT to a free local address (${getErrorCode(error)} on ${config.HOST}:${config.PORT}).`
    )
  }
  new Logger('Server').log(`Listening on ${await app.getUrl()}`)
}

async function assertDatabaseReady(config: ServerConfig): Promise<void> {
  const dataSource = await connectDatabase(config)
  try {
    const hasPendingMigrations = await dataSource.showMigrations()
    if (hasPendingMigrations) {
      throw new StartupError(
        'Run "npm run migration:run": the database has pending migrations.'
      )
    }
  } finally {
    await dataSource.destroy()
  }
}
