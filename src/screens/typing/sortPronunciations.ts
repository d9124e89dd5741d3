import { foldText } from '@/features/library/foldText'
import type { Pronunciation } from '@/features/settings/settingsSchema'
import { compareStrings } from '@/features/voices/compareStrings'

/** Returns a copy in alphabetical order of `word`, ignoring case and accents. */
export function sortPronunciations(
  pronunciations: readonly Pronunciation[]
): Pronunciation[] {
  return pronunciations
    .map((entry) => ({ entry, sortKey: foldText(entry.word) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ entry }) => entry)
}
