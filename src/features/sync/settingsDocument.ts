import { z } from 'zod'
import {
  settingEntrySchema,
  type SettingEntries,
} from '@/features/settings/settingEntries'
import { parseJson } from '@/utils/parseJson'

// Loose, so that what a later version of the app stored is written back unchanged.
const settingsDocumentSchema = z.looseObject({
  entries: z.record(z.string(), z.unknown()),
})

type SettingsDocument = z.infer<typeof settingsDocumentSchema>

export const EMPTY_SETTINGS_DOCUMENT: SettingsDocument = { entries: {} }

/** An unreadable document counts as empty; each device then restores its entries. */
export function parseSettingsDocument(json: string | null): SettingsDocument {
  return parseJson(json, settingsDocumentSchema) ?? EMPTY_SETTINGS_DOCUMENT
}

export function getReadableEntries({
  entries,
}: SettingsDocument): SettingEntries {
  return new Map(
    Object.entries(entries).flatMap(([key, value]) => {
      const entry = settingEntrySchema.safeParse(value).data
      return entry ? [[key, entry] as const] : []
    })
  )
}

export function addEntries(
  settingsDocument: SettingsDocument,
  entries: SettingEntries
): SettingsDocument {
  return {
    ...settingsDocument,
    entries: { ...settingsDocument.entries, ...Object.fromEntries(entries) },
  }
}
