import { createEnqueueStatement } from '@/database/syncOutbox'
import { getNextTimestamp } from '@/utils/getNextTimestamp'
import { createEmitter, type Unsubscribe } from '@/utils/subscriptions'
import {
  createLibraryStorage,
  type LibraryChange,
  type LibraryServices,
  type LibraryState,
  type LibraryStorage,
  type LibraryWriter,
} from './createLibraryStorage'
import {
  getNextSortIndex,
  reorderFavourites,
  type MoveDirection,
} from './favouriteOrder'
import type { ItemFields, ItemMetadata, LibraryItem } from './LibraryItem'

/** A committed edit by the user on this device. */
export type LibraryEdit =
  | { type: 'itemSaved' | 'itemDeleted'; item: LibraryItem }
  | { type: 'favouritesChanged' }

/** Each edit commits together with its sync outbox entry, or rejects. */
export interface Library extends LibraryStorage {
  /**
   * Creates or replaces an item. `getFields` runs with no other writer, so it
   * can check a limit against `state` and throw to refuse the save.
   */
  saveItem: <Fields extends ItemFields>(
    getFields: (state: LibraryState) => Fields
  ) => Promise<Fields & ItemMetadata>
  deleteItem: (id: string) => Promise<void>
  setFavourite: (id: string, favourite: boolean) => Promise<void>
  moveFavourite: (id: string, direction: MoveDirection) => Promise<void>
  subscribeToEdits: (listener: (edit: LibraryEdit) => void) => Unsubscribe
}

function getMetadata(id: string, state: LibraryState): ItemMetadata {
  const previousItem = state.itemsById.get(id)
  const updatedAt = getNextTimestamp(previousItem?.updatedAt)
  return {
    // A new favourite goes last, so the existing ones keep their positions.
    sortIndex: previousItem?.favourite
      ? previousItem.sortIndex
      : getNextSortIndex(state.favourites),
    createdAt: previousItem?.createdAt ?? updatedAt,
    updatedAt,
  }
}

export function createLibrary(services: LibraryServices): Library {
  const storage = createLibraryStorage(services)
  const { store, runWrite } = storage
  const edits = createEmitter<LibraryEdit>()

  async function commitEdit(
    writer: LibraryWriter,
    { savedItems = [], tombstones = [] }: LibraryChange,
    edit: LibraryEdit
  ): Promise<void> {
    const statements = [...savedItems, ...tombstones].map(
      createEnqueueStatement
    )
    await writer.commitChange({ savedItems, tombstones, statements })
    edits.emit(edit)
  }

  return {
    ...storage,
    saveItem: (getFields) =>
      runWrite(async (writer) => {
        const fields = getFields(store.getState())
        const item = { ...fields, ...getMetadata(fields.id, store.getState()) }
        await commitEdit(
          writer,
          { savedItems: [item] },
          { type: 'itemSaved', item }
        )
        return item
      }),
    deleteItem: (id) =>
      runWrite(async (writer) => {
        const item = store.getState().itemsById.get(id)
        if (!item) return
        const tombstones = [
          { type: item.type, id, updatedAt: getNextTimestamp(item.updatedAt) },
        ]
        await commitEdit(writer, { tombstones }, { type: 'itemDeleted', item })
      }),
    setFavourite: (id, favourite) =>
      runWrite(async (writer) => {
        const item = store.getState().itemsById.get(id)
        if (!item) return
        const savedItems = [
          { ...item, favourite, ...getMetadata(id, store.getState()) },
        ]
        await commitEdit(writer, { savedItems }, { type: 'favouritesChanged' })
      }),
    moveFavourite: (id, direction) =>
      runWrite(async (writer) => {
        const savedItems = reorderFavourites(
          store.getState().favourites,
          id,
          direction
        ).map((item) => ({
          ...item,
          updatedAt: getNextTimestamp(item.updatedAt),
        }))
        if (savedItems.length === 0) return
        await commitEdit(writer, { savedItems }, { type: 'favouritesChanged' })
      }),
    subscribeToEdits: edits.subscribe,
  }
}
