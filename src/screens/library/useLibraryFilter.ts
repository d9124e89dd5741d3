import { useDeferredValue, useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'
import type { LibraryState } from '@/features/library/createLibraryStorage'
import type { ItemType, LibraryItem } from '@/features/library/LibraryItem'
import { searchItems, warmSearchCache } from '@/features/library/searchItems'
import { useRuntime } from '@/runtime/RuntimeContext'

const NO_ITEMS: readonly LibraryItem[] = []

export interface LibraryFilter {
  status: LibraryState['status']
  itemType: ItemType
  query: string
  /** The number of items of `itemType`, whatever the query. */
  itemCount: number
  matchingItems: readonly LibraryItem[]
  /** Changes when the first of `matchingItems` should scroll into view. */
  scrollResetKey: unknown
  setItemType: (itemType: ItemType) => void
  setQuery: (query: string) => void
}

function getItems(
  { status, phrases, recordings }: LibraryState,
  itemType: ItemType
): readonly LibraryItem[] {
  if (status !== 'ready') return NO_ITEMS
  return itemType === 'phrase' ? phrases : recordings
}

/** The selected segment and search. Both reset to reveal a newly created item. */
export function useLibraryFilter(): LibraryFilter {
  const { library } = useRuntime()
  const [selection, setSelection] = useState({
    itemType: 'phrase' as ItemType,
    query: '',
  })
  const { itemType, query } = selection
  const status = useStore(library.store, (state) => state.status)
  const items = useStore(library.store, (state) => getItems(state, itemType))

  // The typed character is painted first; the rows follow.
  const deferredQuery = useDeferredValue(query)
  const matchingItems = useMemo(
    () => searchItems(items, deferredQuery),
    [items, deferredQuery]
  )

  useEffect(() => warmSearchCache(items), [items])
  useEffect(
    () =>
      library.subscribeToEdits((edit) => {
        if (edit.type !== 'itemSaved') return
        const { type, createdAt, updatedAt } = edit.item
        if (createdAt === updatedAt) setSelection({ itemType: type, query: '' })
      }),
    [library]
  )

  return {
    status,
    itemType,
    query,
    itemCount: items.length,
    matchingItems,
    scrollResetKey: selection,
    setItemType: (nextType) => setSelection({ itemType: nextType, query: '' }),
    setQuery: (nextQuery) => setSelection({ itemType, query: nextQuery }),
  }
}
