import type { TextRange } from '@/utils/TextRange'

/** The engine receives `text` in place of this range of the source text. */
export interface Replacement extends TextRange {
  text: string
}

/** `replacements` are ordered and do not overlap. */
export function applyReplacements(
  sourceText: string,
  replacements: readonly Replacement[]
): string {
  let result = ''
  let sourceIndex = 0
  for (const { start, end, text } of replacements) {
    result += sourceText.slice(sourceIndex, start) + text
    sourceIndex = end
  }
  return result + sourceText.slice(sourceIndex)
}

/** Returns the source range that produced the character at `index`. */
function locateSource(
  index: number,
  replacements: readonly Replacement[]
): TextRange {
  let sourceIndex = index
  for (const { start, end, text } of replacements) {
    if (sourceIndex < start) break
    if (sourceIndex < start + text.length) return { start, end }
    sourceIndex += end - start - text.length
  }
  return { start: sourceIndex, end: sourceIndex + 1 }
}

/** Maps a range in the output of `applyReplacements` back to the source text. */
export function mapToSourceRange(
  range: TextRange,
  replacements: readonly Replacement[]
): TextRange {
  return {
    start: locateSource(range.start, replacements).start,
    end: locateSource(range.end - 1, replacements).end,
  }
}
