import { z, type ZodType } from 'zod'
import type { PushRequest } from '@/api/generated'
import {
  zPhraseChange,
  zPushRequest,
  zRecordingChange,
} from '@/api/generated/zod.gen'
import { parseJson } from '@/utils/parseJson'
import { MAX_BATCH_RECORDS } from './ServerAccount'
import { ServerError } from './ServerError'

const recordsSchema = z.array(z.looseObject({ id: z.string() }))
const batchSchema = z.object({
  phrases: recordsSchema,
  recordings: recordsSchema,
})

/** The real server refuses text that PostgreSQL cannot store. */
function isStorable(value: unknown): boolean {
  return (
    typeof value !== 'string' || (value.isWellFormed() && !value.includes('\0'))
  )
}

function findInvalidIds(records: { id: string }[], schema: ZodType): string[] {
  const ids = records.map(({ id }) => id)
  return records
    .filter(
      (record, index) =>
        !schema.safeParse(record).success ||
        !Object.values(record).every(isStorable) ||
        ids.indexOf(record.id) !== index
    )
    .map(({ id }) => id)
}

export function parsePushRequest(json: string): PushRequest {
  const batch = parseJson(json, batchSchema)
  if (!batch) throw new ServerError(400, 'invalid_request')
  if (batch.phrases.length + batch.recordings.length > MAX_BATCH_RECORDS) {
    throw new ServerError(413, 'request_too_large')
  }
  const invalidIds = [
    ...findInvalidIds(batch.phrases, zPhraseChange),
    ...findInvalidIds(batch.recordings, zRecordingChange),
  ]
  if (invalidIds.length > 0)
    throw new ServerError(400, 'invalid_record', invalidIds)
  return zPushRequest.parse(batch)
}
