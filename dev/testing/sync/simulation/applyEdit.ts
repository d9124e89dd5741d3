import { v5 as createNameUuid } from 'uuid'
import type { FakeServices } from '@dev/fakes/FakeServices'
import {
  getItemTitle,
  getRecordingPath,
} from '@/features/library/itemProperties'
import type { ItemFields, LibraryItem } from '@/features/library/LibraryItem'
import { getPronunciationKey } from '@/features/settings/settingEntries'
import { getNextTimestamp } from '@/utils/getNextTimestamp'
import type { KillableProcess } from './startKillableProcess'

export interface SimulatedDevice {
  services: FakeServices
  appProcess: KillableProcess
}

export type EditType =
  | 'createPhrase'
  | 'createRecording'
  | 'renameItem'
  | 'deleteItem'
  | 'savePronunciation'

/** One version that a user saved. `title` is null for a deletion. */
export interface SavedVersion {
  id: string
  updatedAt: string
  title: string | null
  /** An edit to a recording that was not downloaded, which cannot undo a deletion. */
  lacksAudio?: boolean
}

export function getExpectedAudio(id: string): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(id)
}

async function saveVersion(
  { appProcess }: SimulatedDevice,
  fields: ItemFields
): Promise<SavedVersion> {
  const item = await appProcess.library.saveItem(() => fields)
  return {
    id: item.id,
    updatedAt: item.updatedAt,
    title: getItemTitle(item),
    lacksAudio: item.type === 'recording' && item.mediaState !== 'available',
  }
}

async function createItem(
  device: SimulatedDevice,
  type: LibraryItem['type'],
  title: string
): Promise<SavedVersion> {
  const id = createNameUuid(title, createNameUuid.URL)
  const fields = { id, category: 'general', favourite: false } as const
  if (type === 'phrase') {
    return saveVersion(device, {
      ...fields,
      type,
      label: null,
      text: title,
      voiceId: null,
    })
  }
  const { fileStorage } = device.services
  const audio = {
    audioFormat: 'm4a',
    durationSec: 1,
    source: 'recorded',
    mediaState: 'available',
  } as const
  const path = getRecordingPath({ id, ...audio })
  fileStorage.writeFile(path, getExpectedAudio(id))
  const sha256 = await fileStorage.computeSha256(path)
  return saveVersion(device, { ...fields, ...audio, type, title, sha256 })
}

async function savePronunciation(
  { appProcess: { settings } }: SimulatedDevice,
  word: string,
  title: string
): Promise<SavedVersion> {
  const previousEntry = settings
    .getSyncedEntries()
    .get(getPronunciationKey(word))
  settings.savePronunciation({ word, spokenText: title })
  await settings.flushChanges()
  return {
    id: word,
    updatedAt: getNextTimestamp(previousEntry?.updatedAt),
    title,
  }
}

/** `title` must be unique. Resolves to null when the device has no item to change. */
export async function applyEdit(
  device: SimulatedDevice,
  {
    editType,
    itemIndex,
    title,
  }: { editType: EditType; itemIndex: number; title: string }
): Promise<SavedVersion | null> {
  if (editType === 'createPhrase') return createItem(device, 'phrase', title)
  if (editType === 'createRecording')
    return createItem(device, 'recording', title)
  if (editType === 'savePronunciation')
    return savePronunciation(device, `word${itemIndex % 2}`, title)

  const { library } = device.appProcess
  const items = [...library.store.getState().itemsById.values()]
  const item = items[itemIndex % items.length]
  if (!item) return null
  if (editType === 'renameItem') {
    return saveVersion(
      device,
      item.type === 'phrase' ? { ...item, text: title } : { ...item, title }
    )
  }
  await library.deleteItem(item.id)
  return {
    id: item.id,
    updatedAt: getNextTimestamp(item.updatedAt),
    title: null,
  }
}
