import { z } from 'zod'
import {
  phraseChangeSchema,
  recordingChangeSchema,
  timestampSchema,
} from '../records/record.schemas.js'

/** Phrases and recordings together, in one push or one pulled page. */
export const MAX_BATCH_RECORDS = 500

const changeLists = {
  phrases: z.array(phraseChangeSchema).max(MAX_BATCH_RECORDS),
  recordings: z.array(recordingChangeSchema).max(MAX_BATCH_RECORDS),
}

export const pullQuerySchema = z.object({
  since: timestampSchema
    .optional()
    .describe('The cursor of the previous pull. Omitted at first.'),
})

export const pullResponseSchema = z
  .object({
    syncAccountId: z
      .uuid()
      .describe('Changes when the synced copy has been deleted.'),
    ...changeLists,
    cursor: timestampSchema,
    hasMore: z.boolean(),
  })
  .meta({ id: 'PullResponse' })

export const pushRequestSchema = z.object(changeLists).meta({
  id: 'PushRequest',
  description: `At most ${MAX_BATCH_RECORDS} records in total. An id occurs once in a list.`,
})

export const pushResponseSchema = z
  .object({
    conflicts: z
      .object(changeLists)
      .describe('The stored version of each record that lost or tied.'),
  })
  .meta({ id: 'PushResponse' })

export type PullQuery = z.infer<typeof pullQuerySchema>
export type PullResponse = z.infer<typeof pullResponseSchema>
export type PushRequest = z.infer<typeof pushRequestSchema>
export type PushResponse = z.infer<typeof pushResponseSchema>
