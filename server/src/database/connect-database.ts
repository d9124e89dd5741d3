import { DataSource } from 'typeorm'
import type { ServerConfig } from '../config/server.config.js'
import { getErrorCode } from '../errors/get-error-code.js'
import { StartupError } from '../errors/startup.error.js'
import { createDataSourceOptions } from './data-source.options.js'

/** Opens a pool outside the Nest application. The caller destroys it. */
export async function connectDatabase(
  config: ServerConfig
): Promise<DataSource> {
  try {
    return await new DataSource(createDataSourceOptions(config)).initialize()
  } catch (error) {
    // The AggregateError for a host with several addresses has a code and no message.
    const cause =
      (error instanceof Error && error.message) || getErrorCode(error)
    throw new StartupError(
      `Set DATABASE_URL in the environment or in server/.env to a reachable PostgreSQL database (${cause}).`
    )
  }
}
