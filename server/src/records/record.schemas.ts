import { z } from 'zod'

const CATEGORIES = ['general', 'greeting', 'goodbye'] as const
const RECORDING_SOURCES = ['recorded', 'imported'] as const
const AUDIO_FORMATS = ['m4a', 'mp3', 'wav', 'aac'] as const

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const recordIdSchema = z.uuid().toLowerCase()

/** Accepts any UTC offset, and outputs UTC. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(
    (value) => !/\.\d{4}/.test(value),
    'Precision must not exceed milliseconds'
  )
  .overwrite((value) =>
    value.endsWith('Z') ? value : new Date(value).toISOString()
  )
  .refine(
    (value) => /^(?!0000)\d{4}-/.test(value),
    'UTC year must be from 0001 to 9999'
  )

/**
 * `maxLength` counts UTF-16 code units, as the app does; zod's `max` counts code points.
 * PostgreSQL's text type can store neither U+0000 nor an unpaired surrogate.
 */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (value) => value.length <= maxLength,
      `Length must not exceed ${maxLength} UTF-16 code units`
    )
    .refine((value) => !value.includes('\0'), 'Must not contain U+0000')
    .refine(
      (value) => value.isWellFormed(),
      'Must not contain an unpaired surrogate'
    )
    .meta({ maxLength })
}

const commonFields = {
  id: recordIdSchema,
  category: z.enum(CATEGORIES).meta({ id: 'Category' }),
  favourite: z.boolean(),
  sortIndex: z.int32(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.literal(false),
}

const phraseRecordSchema = z
  .object({
    ...commonFields,
    label: createTextSchema(80).nullable(),
    text: createTextSchema(2000).min(1),
    voiceId: createTextSchema(256).nullable(),
  })
  .meta({ id: 'PhraseRecord' })

const recordingRecordSchema = z
  .object({
    ...commonFields,
    title: createTextSchema(80).min(1),
    durationSec: z.number().nonnegative(),
    source: z.enum(RECORDING_SOURCES).meta({ id: 'RecordingSource' }),
    audioFormat: z.enum(AUDIO_FORMATS).meta({ id: 'AudioFormat' }),
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
  })
  .meta({ id: 'RecordingRecord' })

const tombstoneSchema = z
  .object({
    id: recordIdSchema,
    updatedAt: timestampSchema,
    deleted: z.literal(true),
  })
  .meta({ id: 'Tombstone' })

export const phraseChangeSchema = z
  .discriminatedUnion('deleted', [phraseRecordSchema, tombstoneSchema])
  .meta({ id: 'PhraseChange' })

export const recordingChangeSchema = z
  .discriminatedUnion('deleted', [recordingRecordSchema, tombstoneSchema])
  .meta({ id: 'RecordingChange' })

export type PhraseRecord = z.infer<typeof phraseRecordSchema>
export type RecordingRecord = z.infer<typeof recordingRecordSchema>
export type Tombstone = z.infer<typeof tombstoneSchema>
export type PhraseChange = PhraseRecord | Tombstone
export type RecordingChange = RecordingRecord | Tombstone
export type RecordChange = PhraseChange | RecordingChange
