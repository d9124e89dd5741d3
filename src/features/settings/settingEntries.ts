import { v5 as createNameUuid } from 'uuid'
import { z, type ZodType } from 'zod'
import { normalizeWord } from './normalizeWord'
import {
  pronunciationSchema,
  settingsSchema,
  type Pronunciation,
  type SettingName,
  type SettingValues,
} from './settingsSchema'

const PRONUNCIATION_KEY_PREFIX = 'pronunciation:'
const PRONUNCIATION_UUID_NAMESPACE = 'dd82702a-d7f7-42c4-8777-24251705bfaa'

export const settingEntrySchema = z.object({
  value: z.unknown(),
  updatedAt: z.iso.datetime({ precision: 3 }),
})

/**
 * One setting or pronunciation that the user has chosen. A default has no
 * entry, so it can never overwrite a choice made on another device. A deleted
 * pronunciation has a null value.
 */
export type SettingEntry = z.infer<typeof settingEntrySchema>
export type SettingEntries = ReadonlyMap<string, SettingEntry>

/** Hashes `word`, because the key remains as a tombstone after a deletion. */
export function getPronunciationKey(word: string): string {
  const id = createNameUuid(normalizeWord(word), PRONUNCIATION_UUID_NAMESPACE)
  return PRONUNCIATION_KEY_PREFIX + id
}

export function isPronunciationKey(key: string): boolean {
  return key.startsWith(PRONUNCIATION_KEY_PREFIX)
}

function isSettingName(key: string): key is SettingName {
  return Object.hasOwn(settingsSchema.shape, key)
}

function getValueSchema(key: string): ZodType {
  if (isSettingName(key)) return settingsSchema.shape[key].unwrap()
  return isPronunciationKey(key) ? pronunciationSchema.nullable() : z.never()
}

/** Returns the valid `candidates` that are newer than the current entry. */
export function selectNewerEntries(
  candidates: SettingEntries,
  currentEntries: SettingEntries
): SettingEntries {
  return new Map(
    [...candidates].filter(
      ([key, entry]) =>
        isEntryNewer(entry, currentEntries.get(key)) &&
        getValueSchema(key).safeParse(entry.value).success
    )
  )
}

/** A tie is decided by value, so that every device picks the same entry. */
function isEntryNewer(
  entry: SettingEntry,
  otherEntry: SettingEntry | undefined
): boolean {
  if (!otherEntry) return true
  if (entry.updatedAt !== otherEntry.updatedAt) {
    return entry.updatedAt > otherEntry.updatedAt
  }
  return JSON.stringify(entry.value) > JSON.stringify(otherEntry.value)
}

export function getSettingValues(
  entries: SettingEntries,
  defaults: SettingValues
): SettingValues {
  const overrides = [...entries]
    .filter(([key]) => isSettingName(key))
    .map(([key, entry]) => [key, entry.value] as const)
  return { ...defaults, ...Object.fromEntries(overrides) }
}

export function getPronunciations(entries: SettingEntries): Pronunciation[] {
  return [...entries]
    .filter(([key, entry]) => isPronunciationKey(key) && entry.value !== null)
    .map(([, entry]) => entry.value as Pronunciation)
}
