import { createStore, type StoreApi } from 'zustand/vanilla'
import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage'
import { StorageFullError } from '@/services/StorageFullError'
import { createMutex } from '@/utils/createMutex'
import { getNextTimestamp } from '@/utils/getNextTimestamp'
import { createEmitter, type Unsubscribe } from '@/utils/subscriptions'
import {
  getPronunciationKey,
  getPronunciations,
  getSettingValues,
  isPronunciationKey,
  selectNewerEntries,
  type SettingEntries,
  type SettingEntry,
} from './settingEntries'
import {
  DEFAULT_SETTINGS,
  DEVICE_SETTING_NAMES,
  FALLBACK_SETTINGS,
  type Pronunciation,
  type SettingValues,
} from './settingsSchema'
import { readSettingEntries, writeSettingEntries } from './settingsStorage'

export interface SettingsState extends SettingValues {
  pronunciations: Pronunciation[]
  /** Set while a change is in effect but could not be stored. */
  saveFailure: 'storageFull' | 'unknown' | null
}

export interface Settings {
  store: StoreApi<SettingsState>
  /** Never rejects. Until a read succeeds, each call and each edit retries it. */
  loadSettings: () => Promise<void>
  /** Takes effect at once; storage follows in the background. */
  updateSettings: (values: Partial<SettingValues>) => void
  savePronunciation: (pronunciation: Pronunciation) => void
  deletePronunciation: (word: string) => void
  /** Stores every change that is not stored yet. Never rejects. */
  flushChanges: () => Promise<void>
  getSyncedEntries: () => SettingEntries
  /** Applies each valid entry that is newer than this device's. */
  mergeSyncedEntries: (remoteEntries: SettingEntries) => void
  /** Called when the user changes a synced entry on this device. */
  subscribeToSyncedEdits: (listener: () => void) => Unsubscribe
}

function selectSyncedEntries(entries: SettingEntries): SettingEntries {
  return new Map(
    [...entries].filter(([key]) => !DEVICE_SETTING_NAMES.includes(key))
  )
}

export function createSettings(storage: KeyValueStorage): Settings {
  const store = createStore<SettingsState>(() => ({
    ...FALLBACK_SETTINGS,
    pronunciations: [],
    saveFailure: null,
  }))
  const entries = new Map<string, SettingEntry>()
  const storedEntries = new WeakSet<SettingEntry>()
  const syncedEdits = createEmitter()
  const runExclusive = createMutex()
  let isLoaded = false

  function getValues(): SettingValues {
    return getSettingValues(
      entries,
      isLoaded ? DEFAULT_SETTINGS : FALLBACK_SETTINGS
    )
  }

  function applyEntries(changedEntries: SettingEntries): void {
    if (changedEntries.size === 0) return
    for (const [key, entry] of changedEntries) entries.set(key, entry)
    const pronunciations = [...changedEntries.keys()].some(isPronunciationKey)
      ? getPronunciations(entries)
      : store.getState().pronunciations
    store.setState({ ...getValues(), pronunciations })
  }

  async function loadSettings(): Promise<void> {
    if (isLoaded) return
    const stored = await readSettingEntries(storage)
    for (const entry of stored.entries.values()) storedEntries.add(entry)
    applyEntries(selectNewerEntries(stored.entries, entries))
    if (stored.hasReadError) return
    isLoaded = true
    store.setState(getValues())
  }

  function flushChanges(): Promise<void> {
    return runExclusive(async () => {
      const pendingEntries = new Map(
        [...entries].filter(([, entry]) => !storedEntries.has(entry))
      )
      try {
        await writeSettingEntries(storage, pendingEntries)
        for (const entry of pendingEntries.values()) storedEntries.add(entry)
        store.setState({ saveFailure: null })
      } catch (error) {
        const isStorageFull = error instanceof StorageFullError
        store.setState({
          saveFailure: isStorageFull ? 'storageFull' : 'unknown',
        })
      }
    })
  }

  function editValues(values: Record<string, unknown>): void {
    const editedEntries = new Map(
      Object.entries(values).map(([key, value]) => [
        key,
        { value, updatedAt: getNextTimestamp(entries.get(key)?.updatedAt) },
      ])
    )
    applyEntries(editedEntries)
    void flushChanges()
    void loadSettings()
    if (selectSyncedEntries(editedEntries).size > 0) syncedEdits.emit()
  }

  return {
    store,
    loadSettings,
    updateSettings: editValues,
    savePronunciation: (pronunciation) =>
      editValues({ [getPronunciationKey(pronunciation.word)]: pronunciation }),
    deletePronunciation: (word) =>
      editValues({ [getPronunciationKey(word)]: null }),
    flushChanges,
    getSyncedEntries: () => selectSyncedEntries(entries),
    mergeSyncedEntries: (remoteEntries) => {
      applyEntries(
        selectNewerEntries(selectSyncedEntries(remoteEntries), entries)
      )
      void flushChanges()
    },
    subscribeToSyncedEdits: syncedEdits.subscribe,
  }
}
