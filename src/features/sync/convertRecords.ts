import type {
  PhraseChange,
  PushRequest,
  RecordingChange,
} from '@/api/generated'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { isItem, type LocalRecord } from './localRecords'

type CommonFields = Omit<LibraryItem, 'type'>

function getCommonFields(fields: CommonFields): CommonFields {
  const { id, category, favourite, sortIndex, createdAt, updatedAt } = fields
  return { id, category, favourite, sortIndex, createdAt, updatedAt }
}

function decodePhrase(change: PhraseChange): LocalRecord {
  const type = 'phrase'
  if (change.deleted)
    return { type, id: change.id, updatedAt: change.updatedAt }
  const { label, text, voiceId } = change
  return { type, ...getCommonFields(change), label, text, voiceId }
}

function decodeRecording(change: RecordingChange): LocalRecord {
  const type = 'recording'
  if (change.deleted)
    return { type, id: change.id, updatedAt: change.updatedAt }
  const { title, audioFormat, sha256, durationSec, source } = change
  const fields = { title, audioFormat, sha256, durationSec, source }
  return {
    type,
    ...getCommonFields(change),
    ...fields,
    mediaState: 'downloading',
  }
}

/** Each recording has the `mediaState` of one that is new to this device. */
export function decodeRecords({
  phrases,
  recordings,
}: PushRequest): LocalRecord[] {
  return [...phrases.map(decodePhrase), ...recordings.map(decodeRecording)]
}

export function encodeRecords(records: readonly LocalRecord[]): PushRequest {
  const request: PushRequest = { phrases: [], recordings: [] }
  for (const record of records) {
    if (!isItem(record)) {
      const { type, id, updatedAt } = record
      request[`${type}s`].push({ id, updatedAt, deleted: true })
      continue
    }
    const commonFields = { ...getCommonFields(record), deleted: false } as const
    if (record.type === 'phrase') {
      const { label, text, voiceId } = record
      request.phrases.push({ ...commonFields, label, text, voiceId })
    } else {
      const { title, audioFormat, sha256, durationSec, source } = record
      const fields = { title, audioFormat, sha256, durationSec, source }
      request.recordings.push({ ...commonFields, ...fields })
    }
  }
  return request
}
