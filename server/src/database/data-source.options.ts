import type { DataSourceOptions } from 'typeorm'
import { AccountEntity } from '../accounts/account.entity.js'
import type { ServerConfig } from '../config/server.config.js'
import { ChunkEntity } from '../media/chunk.entity.js'
import { UploadEntity } from '../media/upload.entity.js'
import { PhraseEntity } from '../records/phrase.entity.js'
import { RecordingEntity } from '../records/recording.entity.js'
import { CreateSchema1799366400000 } from './migrations/1799366400000-create-schema.js'

export function createDataSourceOptions(
  config: ServerConfig
): DataSourceOptions {
  return {
    type: 'postgres',
    url: config.DATABASE_URL,
    applicationName: 'sayline-server',
    poolSize: config.DATABASE_POOL_SIZE,
    // Below the app's 10 s timeout, so that the app receives the 503 and its Retry-After.
    connectTimeoutMS: 5000,
    installExtensions: false,
    entities: [
      AccountEntity,
      PhraseEntity,
      RecordingEntity,
      UploadEntity,
      ChunkEntity,
    ],
    migrations: [CreateSchema1799366400000],
    extra: {
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // Releases the account lock of a replica that vanished without closing its connections.
      idle_in_transaction_session_timeout: 30_000,
    },
  }
}
