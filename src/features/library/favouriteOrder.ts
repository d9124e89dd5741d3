import type { LibraryItem } from './LibraryItem'

export type MoveDirection = 'earlier' | 'later'

export function getNextSortIndex(favourites: readonly LibraryItem[]): number {
  return (favourites.at(-1)?.sortIndex ?? -1) + 1
}

/**
 * Returns the favourites whose `sortIndex` changes when one moves by a position.
 * It renumbers instead of swapping, because merged libraries repeat indexes.
 */
export function reorderFavourites(
  favourites: readonly LibraryItem[],
  id: string,
  direction: MoveDirection
): LibraryItem[] {
  const sourceIndex = favourites.findIndex((item) => item.id === id)
  const targetIndex = sourceIndex + (direction === 'earlier' ? -1 : 1)
  const sourceItem = favourites[sourceIndex]
  const targetItem = favourites[targetIndex]
  if (!sourceItem || !targetItem) return []

  const orderedItems = [...favourites]
  orderedItems[sourceIndex] = targetItem
  orderedItems[targetIndex] = sourceItem
  return orderedItems.flatMap((item, sortIndex) =>
    item.sortIndex === sortIndex ? [] : [{ ...item, sortIndex }]
  )
}
