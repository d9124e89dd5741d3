import {
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm'
import { getErrorCode } from '../errors/get-error-code.js'

const FOREIGN_KEY_VIOLATION = '23503'

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]
/** node-postgres gives these errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/

export function isForeignKeyViolation(error: unknown): boolean {
  return getErrorCode(error) === FOREIGN_KEY_VIOLATION
}

/** Tells whether PostgreSQL is unreachable, restarting or out of resources. */
export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error) ?? ''
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODES.includes(code) ||
    (error instanceof Error && DRIVER_MESSAGE_PATTERN.test(error.message)) ||
    // TypeORM releases the query runner of a transaction whose connection closes.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  )
}
