import { createPlaceholders } from '@/database/createPlaceholders'
import type { Library } from '@/features/library/createLibrary'
import type {
  LibraryItem,
  Recording,
  Tombstone,
} from '@/features/library/LibraryItem'
import type { Database } from '@/services/database/Database'

/** One version of a record, in the form that the library stores. */
export type LocalRecord = LibraryItem | Tombstone

export function isItem(record: LocalRecord): record is LibraryItem {
  return 'createdAt' in record
}

export function isRecording(
  record: LocalRecord | undefined
): record is Recording {
  return record?.type === 'recording' && isItem(record)
}

/** Omits unknown ids. Call it inside `library.runWrite`. */
export async function readLocalRecords(
  library: Library,
  database: Database,
  ids: readonly string[]
): Promise<ReadonlyMap<string, LocalRecord>> {
  const { itemsById } = library.store.getState()
  const items = ids.flatMap((id) => itemsById.get(id) ?? [])
  const otherIds = ids.filter((id) => !itemsById.has(id))
  const tombstones =
    otherIds.length === 0
      ? []
      : await database.executeQuery<Tombstone>({
          sql: `SELECT type, id, updatedAt FROM tombstone WHERE id IN (${createPlaceholders(otherIds)})`,
          parameters: otherIds,
        })
  return new Map([...items, ...tombstones].map((record) => [record.id, record]))
}
