import type { Library, LibraryEdit } from '@/features/library/createLibrary'
import type { LibraryItem } from '@/features/library/LibraryItem'
import type { Settings } from '@/features/settings/createSettings'
import { GREETING_SLOTS, type GreetingSlot } from './GreetingSlot'

/**
 * Each slot is a reference stored in the settings. A reference whose item has
 * not loaded or synced yet resolves to null.
 */
export interface Slots {
  getItem: (slot: GreetingSlot) => LibraryItem | null
  setItem: (slot: GreetingSlot, item: LibraryItem | null) => void
  /** Fills the empty slot of a saved item's category, or clears a deleted item. */
  applyEdit: (edit: LibraryEdit) => void
}

export function createSlots(settings: Settings, library: Library): Slots {
  function getItemId(slot: GreetingSlot): string | undefined {
    return settings.store.getState()[`${slot}Ref`]?.id
  }

  function getItem(slot: GreetingSlot): LibraryItem | null {
    const id = getItemId(slot)
    if (id === undefined) return null
    return library.store.getState().itemsById.get(id) ?? null
  }

  function setItem(slot: GreetingSlot, item: LibraryItem | null): void {
    settings.updateSettings({
      [`${slot}Ref`]: item && { type: item.type, id: item.id },
    })
  }

  /** With sync on, the item of an unresolved reference may still arrive. */
  function isSlotEmpty(slot: GreetingSlot): boolean {
    return settings.store.getState().syncEnabled
      ? getItemId(slot) === undefined
      : getItem(slot) === null
  }

  return {
    getItem,
    setItem,
    applyEdit: (edit) => {
      for (const slot of GREETING_SLOTS) {
        if (edit.type === 'itemSaved' && edit.item.category === slot) {
          if (isSlotEmpty(slot)) setItem(slot, edit.item)
        } else if (edit.type === 'itemDeleted') {
          if (edit.item.id === getItemId(slot)) setItem(slot, null)
        }
      }
    },
  }
}
