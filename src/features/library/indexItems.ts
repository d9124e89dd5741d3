import type { LibraryItem, Phrase, Recording } from './LibraryItem'

export interface ItemIndex {
  itemsById: ReadonlyMap<string, LibraryItem>
  /** Newest first. */
  phrases: Phrase[]
  /** Newest first. */
  recordings: Recording[]
  /** In the user's order. */
  favourites: LibraryItem[]
}

// The id breaks ties, so that every device shows the same order.
function compareNewestFirst(first: LibraryItem, second: LibraryItem): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? 1 : -1
  return first.createdAt < second.createdAt ? 1 : -1
}

function compareSortIndex(first: LibraryItem, second: LibraryItem): number {
  return first.sortIndex - second.sortIndex || compareNewestFirst(second, first)
}

export function indexItems(items: readonly LibraryItem[]): ItemIndex {
  const sortedItems = [...items].sort(compareNewestFirst)
  return {
    itemsById: new Map(sortedItems.map((item) => [item.id, item])),
    phrases: sortedItems.filter((item) => item.type === 'phrase'),
    recordings: sortedItems.filter((item) => item.type === 'recording'),
    favourites: sortedItems
      .filter((item) => item.favourite)
      .sort(compareSortIndex),
  }
}
