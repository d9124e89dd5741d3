import type { Unsubscribe } from '@/utils/subscriptions'
import { foldText } from './foldText'
import type { LibraryItem } from './LibraryItem'

/** Bounds the time that one batch occupies the JavaScript thread. */
const WARMUP_BATCH_SIZE = 250

// An edit replaces the item object, so an entry can never be stale.
const foldedTexts = new WeakMap<LibraryItem, string>()

function getFoldedText(item: LibraryItem): string {
  let foldedText = foldedTexts.get(item)
  if (foldedText === undefined) {
    foldedText = foldText(
      item.type === 'phrase' ? `${item.label ?? ''}\n${item.text}` : item.title
    )
    foldedTexts.set(item, foldedText)
  }
  return foldedText
}

/**
 * Returns the items whose label, text or title contains every word of `query`,
 * in any order. A blank query returns `items` itself.
 */
export function searchItems<Item extends LibraryItem>(
  items: readonly Item[],
  query: string
): readonly Item[] {
  const words = foldText(query).match(/\S+/g)
  if (!words) return items
  return items.filter((item) => {
    const foldedText = getFoldedText(item)
    return words.every((word) => foldedText.includes(word))
  })
}

/** Folds `items` between frames, so that the first keystroke does not have to. */
export function warmSearchCache(items: readonly LibraryItem[]): Unsubscribe {
  let timer = setTimeout(() => foldBatch(0), 0)

  function foldBatch(startIndex: number): void {
    const endIndex = startIndex + WARMUP_BATCH_SIZE
    items.slice(startIndex, endIndex).forEach(getFoldedText)
    if (endIndex < items.length) {
      timer = setTimeout(() => foldBatch(endIndex), 0)
    }
  }

  return () => clearTimeout(timer)
}
