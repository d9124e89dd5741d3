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

export const EMPTY_INDEX: ItemIndex = {
  itemsById: new Map(),
  phrases: [],
  recordings: [],
  favourites: [],
}

type Comparator = (first: LibraryItem, second: LibraryItem) => number

// The id breaks ties, so that every device shows the same order.
function compareNewestFirst(first: LibraryItem, second: LibraryItem): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? 1 : -1
  return first.createdAt < second.createdAt ? 1 : -1
}

function compareSortIndex(first: LibraryItem, second: LibraryItem): number {
  return first.sortIndex - second.sortIndex || compareNewestFirst(second, first)
}

function mergeSortedItems<Item extends LibraryItem>(
  firstItems: Item[],
  secondItems: Item[],
  compareItems: Comparator
): Item[] {
  const mergedItems: Item[] = []
  let firstIndex = 0
  for (const secondItem of secondItems) {
    let firstItem = firstItems[firstIndex]
    while (firstItem && compareItems(firstItem, secondItem) < 0) {
      mergedItems.push(firstItem)
      firstIndex += 1
      firstItem = firstItems[firstIndex]
    }
    mergedItems.push(secondItem)
  }
  return mergedItems.concat(firstItems.slice(firstIndex))
}

/**
 * Sorts only `savedItems`, because sorting a large library takes several
 * frames. A list that the change does not affect keeps its identity.
 */
export function updateIndex(
  index: ItemIndex,
  savedItems: readonly LibraryItem[],
  deletedIds: readonly string[] = []
): ItemIndex {
  const changedIds = [...savedItems.map(({ id }) => id), ...deletedIds]
  const staleItems = changedIds.flatMap((id) => index.itemsById.get(id) ?? [])
  const itemsById = new Map(index.itemsById)
  for (const item of savedItems) itemsById.set(item.id, item)
  for (const id of deletedIds) itemsById.delete(id)

  function updateList<Item extends LibraryItem>(
    items: Item[],
    isMember: (item: LibraryItem) => item is Item,
    compareItems: Comparator
  ): Item[] {
    const removedItems = new Set(staleItems.filter(isMember))
    const addedItems = savedItems.filter(isMember).sort(compareItems)
    if (removedItems.size === 0 && addedItems.length === 0) return items
    const retainedItems = items.filter((item) => !removedItems.has(item))
    return mergeSortedItems(retainedItems, addedItems, compareItems)
  }

  return {
    itemsById,
    phrases: updateList(
      index.phrases,
      (item) => item.type === 'phrase',
      compareNewestFirst
    ),
    recordings: updateList(
      index.recordings,
      (item) => item.type === 'recording',
      compareNewestFirst
    ),
    favourites: updateList(
      index.favourites,
      (item): item is LibraryItem => item.favourite,
      compareSortIndex
    ),
  }
}
