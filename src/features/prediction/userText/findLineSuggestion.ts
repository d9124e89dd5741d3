import { MAX_LINE_LENGTH } from './sourceSettings'
import {
  getLineSearchKey,
  type IndexedLine,
  type UserTextIndex,
} from './UserTextIndex'

function isPreferredLine(line: IndexedLine, otherLine: IndexedLine): boolean {
  return line.repeatCount === otherLine.repeatCount
    ? line.age < otherLine.age
    : line.repeatCount > otherLine.repeatCount
}

/** Returns the most used, then newest, line that extends `draftText`, from the first index with one. */
export function findLineSuggestion(
  indexes: readonly UserTextIndex[],
  draftText: string
): string | null {
  if (draftText.length > MAX_LINE_LENGTH || draftText.trim() === '') {
    return null
  }
  const searchKey = getLineSearchKey(draftText)
  for (const index of indexes) {
    let bestLine: IndexedLine | undefined
    for (const line of index.suggestibleLines.findItems(searchKey)) {
      if (
        (!bestLine || isPreferredLine(line, bestLine)) &&
        line.searchKey !== searchKey
      ) {
        bestLine = line
      }
    }
    if (bestLine) {
      return bestLine.text
    }
  }
  return null
}
