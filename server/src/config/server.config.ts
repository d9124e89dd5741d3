import { ConfigModule, registerAs } from '@nestjs/config'
import { z } from 'zod'
import { StartupError } from '../errors/startup.error.js'

const MEBIBYTE = 1024 ** 2
const GIBIBYTE = 1024 ** 3

const integerSchema = z.coerce.number().int().nonnegative()
const limitSchema = integerSchema.positive()

const serverConfigSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected postgres://user:password@host:5432/database',
  }),
  DATABASE_POOL_SIZE: limitSchema.default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: integerSchema.max(65_535).default(3000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  TRUSTED_PROXY_COUNT: integerSchema.default(0),
  INSTALL_REQUESTS_PER_MINUTE: limitSchema.default(1500),
  ADDRESS_REQUESTS_PER_MINUTE: limitSchema.default(6000),
  ADDRESS_NEW_ACCOUNTS_PER_HOUR: limitSchema.default(60),
  MAX_MEDIA_BYTES: limitSchema.max(GIBIBYTE).default(100 * MEBIBYTE),
  MAX_ACCOUNT_MEDIA_BYTES: limitSchema.default(2 * GIBIBYTE),
  MAX_ACCOUNT_RECORDS: limitSchema.default(50_000),
  MAX_ACCOUNT_TOMBSTONES: limitSchema.default(100_000),
})

export type ServerConfig = z.infer<typeof serverConfigSchema>

/** Validates the variables and applies the defaults. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = Object.entries(environment).filter(([, value]) => value)
  const result = serverConfigSchema.safeParse(Object.fromEntries(variables))
  if (!result.success) {
    const [{ path, message }] = result.error.issues
    throw new StartupError(
      `Set ${path.join('.')} in the environment or in server/.env (${message}).`
    )
  }
  return result.data
}

export const serverConfig = registerAs('server', () => parseConfig(process.env))

/** Reads the environment and `.env` for code that runs outside the Nest application. */
export async function loadConfig(): Promise<ServerConfig> {
  await ConfigModule.forRoot()
  return serverConfig()
}
