import { Injectable, type PipeTransform } from '@nestjs/common'
import { z } from 'zod'
import { ApiException } from '../errors/api.exception.js'
import { recordIdSchema } from '../records/record.schemas.js'
import { formatIssues } from '../validation/format-issues.js'
import {
  MAX_BATCH_RECORDS,
  type PushRequest,
  pushRequestSchema,
} from './sync.schemas.js'

// Uncompiled, validation takes more CPU time than any other step of a large push.
const requestSchema = z.compile(pushRequestSchema, { strict: true })
const batchSchema = z.compile(
  z.object({ phrases: z.array(z.unknown()), recordings: z.array(z.unknown()) })
)
const identifiedRecordSchema = z.compile(z.object({ id: z.string() }))

type Batch = z.infer<typeof batchSchema>

interface RecordIssue {
  /** Starts with the name of the list and the index of the record. */
  path: PropertyKey[]
  message: string
}

/** Validates a push, and reports the id of every invalid record in one response. */
@Injectable()
export class PushRequestPipe implements PipeTransform<unknown, PushRequest> {
  transform(body: unknown): PushRequest {
    const batch = parseBatch(body)
    const result = requestSchema.safeParse(batch)
    const issues = [
      ...(result.error?.issues ?? []),
      ...findDuplicateIds(batch, 'phrases'),
      ...findDuplicateIds(batch, 'recordings'),
    ]
    if (!result.success || issues.length > 0) {
      throw new ApiException('invalid_record', formatIssues(issues), {
        recordIds: getInvalidRecordIds(batch, issues),
      })
    }
    return result.data
  }
}

/** Checks the record count first, which bounds the cost of validating the records. */
function parseBatch(body: unknown): Batch {
  const result = batchSchema.safeParse(body)
  if (!result.success) {
    throw new ApiException('invalid_request', formatIssues(result.error.issues))
  }
  const recordCount = result.data.phrases.length + result.data.recordings.length
  if (recordCount > MAX_BATCH_RECORDS) {
    throw new ApiException(
      'request_too_large',
      `Record count ${recordCount} exceeds MAX_BATCH_RECORDS (${MAX_BATCH_RECORDS})`
    )
  }
  return result.data
}

function findDuplicateIds(batch: Batch, listName: keyof Batch): RecordIssue[] {
  const issues: RecordIssue[] = []
  const seenIds = new Set<string | undefined>()
  for (const [index, record] of batch[listName].entries()) {
    const id = getRecordId(record)?.toLowerCase()
    if (id && seenIds.has(id)) {
      issues.push({ path: [listName, index, 'id'], message: 'Duplicate id' })
    }
    seenIds.add(id)
  }
  return issues
}

function getInvalidRecordIds(batch: Batch, issues: RecordIssue[]): string[] {
  const ids = issues.flatMap(({ path }) => {
    const [listName, index] = path as [keyof Batch, number]
    return getRecordId(batch[listName][index]) ?? []
  })
  // A malformed id could be user content.
  return [...new Set(ids)].filter((id) => recordIdSchema.safeParse(id).success)
}

function getRecordId(record: unknown): string | undefined {
  return identifiedRecordSchema.safeParse(record).data?.id
}
