import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage'
import { parseJson } from '@/utils/parseJson'
import {
  settingEntrySchema,
  type SettingEntries,
  type SettingEntry,
} from './settingEntries'

const STORAGE_KEY_PREFIX = 'setting:'

interface StoredSettings {
  entries: SettingEntries
  /** True if a storage call rejected, so that another read may return more. */
  hasReadError: boolean
}

/** Each entry has its own storage key, so an unreadable one omits only itself. */
export async function readSettingEntries(
  storage: KeyValueStorage
): Promise<StoredSettings> {
  const entries = new Map<string, SettingEntry>()
  const storageKeys = await storage.getAllKeys().catch(() => null)
  if (!storageKeys) return { entries, hasReadError: true }

  const results = await Promise.allSettled(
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
  const hasReadError = results.some(({ status }) => status === 'rejected')
  return { entries, hasReadError }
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
