import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage'
import { parseJson } from '@/utils/parseJson'
import {
  settingEntrySchema,
  type SettingEntries,
  type SettingEntry,
} from './settingEntries'

const STORAGE_KEY_PREFIX = 'setting:'

/** Each entry has its own storage key, so an unreadable one omits only itself. */
export async function readSettingEntries(
  storage: KeyValueStorage
): Promise<SettingEntries> {
  const entries = new Map<string, SettingEntry>()
  const storageKeys = await storage.getAllKeys().catch(() => [])
  await Promise.allSettled(
    storageKeys
      .filter((storageKey) => storageKey.startsWith(STORAGE_KEY_PREFIX))
      .map(async (storageKey) => {
        const entry = parseJson(
          await storage.getItem(storageKey),
          settingEntrySchema
        )
        if (entry)
          entries.set(storageKey.slice(STORAGE_KEY_PREFIX.length), entry)
      })
  )
  return entries
}

export async function writeSettingEntries(
  storage: KeyValueStorage,
  entries: SettingEntries
): Promise<void> {
  await Promise.all(
    [...entries].map(([key, entry]) =>
      storage.setItem(STORAGE_KEY_PREFIX + key, JSON.stringify(entry))
    )
  )
}
