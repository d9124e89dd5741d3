import { DataSource } from 'typeorm'
import { loadConfig } from '../config/server.config.js'
import { createDataSourceOptions } from '../database/data-source.options.js'

/** The data source of the TypeORM command line. */
export default new DataSource(createDataSourceOptions(await loadConfig()))
