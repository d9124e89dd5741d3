import type { SqliteError } from 'react-native-sqlite-storage'
import { StorageFullError } from '@/services/StorageFullError'
import type { DatabaseName } from './Database'

const DISK_FULL_CAUSE = 'database or disk is full'

const KNOWN_CAUSES = [
  DISK_FULL_CAUSE,
  'Could not open database',
  'constraint failed',
  'database disk image is malformed',
  'database is locked',
  'disk I/O error',
  'no such column',
  'no such table',
  'not a database',
  'syntax error',
]

/** Keeps only a fixed phrase of the native message, which can quote the SQL. */
export function toDatabaseError(name: DatabaseName, error: SqliteError): Error {
  const cause = KNOWN_CAUSES.find((phrase) => error.message?.includes(phrase))
  return cause === DISK_FULL_CAUSE
    ? new StorageFullError()
    : new Error(
        `SQLite failed in database=${name}: ${cause ?? 'unknown cause'}`
      )
}
