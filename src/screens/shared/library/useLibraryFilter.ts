import { useCallback, useEffect, useMemo, useState } from 'react'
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
  /** Increases when the search field must be cleared. */
  resetCount: number
  /** Selects a segment and clears the search. */
  showAllItems: (itemType: ItemType) => void
  setQuery: (query: string) => void
}

type Selection = Pick<LibraryFilter, 'itemType' | 'query' | 'resetCount'>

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
  const [selection, setSelection] = useState<Selection>({
    itemType: 'phrase',
    query: '',
    resetCount: 0,
  })
  const { itemType, query } = selection
  const status = useStore(library.store, (state) => state.status)
  const items = useStore(library.store, (state) => getItems(state, itemType))
  const matchingItems = useMemo(() => searchItems(items, query), [items, query])

  const showAllItems = useCallback((nextType: ItemType) => {
    setSelection(({ resetCount }) => ({
      itemType: nextType,
      query: '',
      resetCount: resetCount + 1,
    }))
  }, [])

  useEffect(() => warmSearchCache(items), [items])
  useEffect(
    () =>
      library.subscribeToEdits((edit) => {
        if (edit.type !== 'itemSaved') return
        const { type, createdAt, updatedAt } = edit.item
        if (createdAt === updatedAt) showAllItems(type)
      }),
    [library, showAllItems]
  )

  return {
    ...selection,
    status,
    itemCount: items.length,
    matchingItems,
    scrollResetKey: selection,
    showAllItems,
    setQuery: (nextQuery) =>
      setSelection((current) => ({ ...current, query: nextQuery })),
  }
}
