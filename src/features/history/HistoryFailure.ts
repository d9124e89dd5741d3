import { StorageFullError } from '@/services/StorageFullError'

export type HistoryFailure = 'storageFull' | 'databaseError'

export function getHistoryFailure(error: unknown): HistoryFailure {
  return error instanceof StorageFullError ? 'storageFull' : 'databaseError'
}
