import { randomUUID } from 'node:crypto'
import type {
  PhraseRecord,
  RecordingRecord,
  Tombstone,
} from '../../src/records/record.schemas.js'

export const CREATED_AT = '2026-03-01T10:00:00.000Z'
export const LATER = '2026-03-01T11:00:00.000Z'
export const LATEST = '2026-03-01T12:00:00.000Z'

const COMMON_FIELDS = {
  category: 'general',
  favourite: false,
  sortIndex: 0,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  deleted: false,
} as const

export function createPhrase(
  overrides: Partial<PhraseRecord> = {}
): PhraseRecord {
  return {
    ...COMMON_FIELDS,
    id: randomUUID(),
    label: 'Refill',
    text: 'I am calling to refill my prescription. I type, so please give me a moment.',
    voiceId: null,
    ...overrides,
  }
}

export function createPhrases(count: number): PhraseRecord[] {
  return Array.from({ length: count }, () => createPhrase())
}

export function createRecording(
  overrides: Partial<RecordingRecord> = {}
): RecordingRecord {
  return {
    ...COMMON_FIELDS,
    id: randomUUID(),
    title: 'Voicemail greeting',
    durationSec: 12.345,
    source: 'recorded',
    audioFormat: 'm4a',
    sha256: 'ab'.repeat(32),
    ...overrides,
  }
}

export function createRecordings(count: number): RecordingRecord[] {
  return Array.from({ length: count }, () => createRecording())
}

export function createTombstone(id: string, updatedAt = LATER): Tombstone {
  return { id, updatedAt, deleted: true }
}
