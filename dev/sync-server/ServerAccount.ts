import { v4 as createUuid } from 'uuid'
import type { PhraseChange, RecordingChange } from '@/api/generated'

export interface ServerLimits {
  maxMediaBytes: number
  maxAccountMediaBytes: number
  maxAccountRecords: number
}

export const DEFAULT_LIMITS: ServerLimits = {
  maxMediaBytes: 100 * 1024 ** 2,
  maxAccountMediaBytes: 2 * 1024 ** 3,
  maxAccountRecords: 50_000,
}

export const MAX_BATCH_RECORDS = 500

/** The latest version of each record, by id. */
export type RecordTable<Change> = Map<
  string,
  { change: Change; serverUpdatedAtMs: number }
>

export interface ServerAccount {
  id: string
  /** A logical clock: it advances by 1 for each stored change. */
  serverUpdatedAtMs: number
  phrases: RecordTable<PhraseChange>
  recordings: RecordTable<RecordingChange>
  media: Map<string, Uint8Array<ArrayBuffer>>
}

export function createServerAccount(): ServerAccount {
  return {
    id: createUuid(),
    serverUpdatedAtMs: 0,
    phrases: new Map(),
    recordings: new Map(),
    media: new Map(),
  }
}
