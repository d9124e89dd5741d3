import { randomUUID } from 'node:crypto'
import type { PhraseRecord, RecordingRecord } from '@/api/generated'

const COMMON_FIELDS = {
  category: 'general',
  favourite: false,
  sortIndex: 0,
  createdAt: '2027-01-01T10:00:00.000Z',
  updatedAt: '2027-01-01T10:00:00.000Z',
  deleted: false,
} as const

export function createPhraseRecord(
  overrides: Partial<PhraseRecord> = {}
): PhraseRecord {
  return {
    ...COMMON_FIELDS,
    id: randomUUID(),
    label: null,
    text: 'It’s "Zoë" 👋',
    voiceId: null,
    ...overrides,
  }
}

export function createPhraseRecords(count: number): PhraseRecord[] {
  return Array.from({ length: count }, () => createPhraseRecord())
}

export function createRecordingRecord(): RecordingRecord {
  return {
    ...COMMON_FIELDS,
    id: randomUUID(),
    title: 'Laugh',
    durationSec: 10 / 3,
    source: 'recorded',
    audioFormat: 'm4a',
    sha256: '0'.repeat(64),
  }
}
