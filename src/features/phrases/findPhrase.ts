import type { LibraryItem, Phrase } from '@/features/library/LibraryItem'

export function findPhrase(
  itemsById: ReadonlyMap<string, LibraryItem>,
  phraseId: string | undefined
): Phrase | undefined {
  const item = phraseId ? itemsById.get(phraseId) : undefined
  return item?.type === 'phrase' ? item : undefined
}
