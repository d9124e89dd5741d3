import type { NestExpressApplication } from '@nestjs/platform-express'
import { Test } from '@nestjs/testing'
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest'
import { AppModule } from '../../src/app.module.js'
import { parseConfig, serverConfig } from '../../src/config/server.config.js'
import { configureApp } from '../../src/configure-app.js'
import { MediaCleanupService } from '../../src/media/media-cleanup.service.js'
import {
  RAISED_RATE_LIMITS,
  type ServerProcess,
  startServerProcess,
} from './server-process.js'
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from './temporary-database.js'
import { TestClient } from './test-client.js'

class TestContext {
  app: NestExpressApplication
  database: TemporaryDatabase
  client: TestClient
  readonly replicas: ServerProcess[] = []

  readonly countChunks = () => this.database.countRows('media_chunk')

  createClient(syncKey?: string) {
    return new TestClient(this.client.url, syncKey)
  }

  /** Runs the compiled server as a process on the same database, until the test ends. */
  async startReplica(databaseUrl = this.database.url) {
    const replica = await startServerProcess('dist/main.js', {
      DATABASE_URL: databaseUrl,
    })
    this.replicas.push(replica)
    return {
      ...replica,
      client: new TestClient(replica.url, this.client.syncKey),
    }
  }

  /** Runs the media cleanup as if the PostgreSQL `interval` had passed. */
  async runCleanupAfter(interval: string) {
    await this.database.dataSource.query(
      'UPDATE media_upload SET expires_at = expires_at - $1::interval',
      [interval]
    )
    await this.app.get(MediaCleanupService).deleteExpiredUploads()
  }
}

/** Gives the suite a database, and each test empty tables, an application and a client. */
export function setUpTestApp(environment: NodeJS.ProcessEnv = {}) {
  const context = new TestContext()

  beforeAll(async () => {
    context.database = await createTemporaryDatabase()
  })

  beforeEach(async () => {
    context.app = await startApp({
      DATABASE_URL: context.database.url,
      ...environment,
    })
    context.client = new TestClient(await context.app.getUrl())
  })

  afterEach(async () => {
    await Promise.all(
      context.replicas.map((replica) => replica.stopProcess('SIGKILL'))
    )
    await context.app.close()
    await context.database.dataSource.query('DELETE FROM sync_account')
  })

  afterAll(() => context.database?.dropDatabase())

  return context
}

async function startApp(environment: NodeJS.ProcessEnv) {
  const testingModule = await Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(serverConfig.KEY)
    .useValue(
      parseConfig({
        LOG_LEVEL: 'silent',
        ...RAISED_RATE_LIMITS,
        ...environment,
      })
    )
    .compile()
  const app = testingModule.createNestApplication<NestExpressApplication>({
    bodyParser: false,
  })
  configureApp(app)
  await app.listen(0, '127.0.0.1')
  return app
}
