function getCommonPrefixLength(first: string, second: string): number {
  let length = 0
  while (length < first.length && first[length] === second[length]) length += 1
  return length
}

/** The length of the single replacement that turns `before` into `after`. */
function getEditLength(before: string, after: string): number {
  const startIndex = getCommonPrefixLength(before, after)
  let beforeEndIndex = before.length
  let afterEndIndex = after.length
  while (
    Math.min(beforeEndIndex, afterEndIndex) > startIndex &&
    before[beforeEndIndex - 1] === after[afterEndIndex - 1]
  ) {
    beforeEndIndex -= 1
    afterEndIndex -= 1
  }
  return Math.max(beforeEndIndex, afterEndIndex) - startIndex
}

/** The later candidate wins a tie. */
function findNearestText(candidates: readonly string[], text: string): string {
  return candidates.reduce((nearest, candidate) =>
    getEditLength(candidate, text) <= getEditLength(nearest, text)
      ? candidate
      : nearest
  )
}

/**
 * The app wrote `writtenText` over one of `staleTexts`, and the input then
 * reported `reportedText`. A native input silently discards a write that races
 * with a keystroke, so the report is an edit of whichever text is nearest.
 * Returns `writtenText` with that edit.
 */
export function rebaseEdit(
  staleTexts: readonly string[],
  writtenText: string,
  reportedText: string
): string {
  const isKeystroke = getEditLength(writtenText, reportedText) <= 1
  const staleText = findNearestText([...staleTexts, writtenText], reportedText)
  if (isKeystroke || staleText === writtenText) return reportedText

  const editIndex = getCommonPrefixLength(staleText, reportedText)
  const staleSuffix = staleText.slice(editIndex)
  // A late autocorrection changes text that the write has removed.
  if (!writtenText.endsWith(staleSuffix)) return writtenText

  const prefix = writtenText.slice(0, writtenText.length - staleSuffix.length)
  return (prefix + reportedText.slice(editIndex)).trimStart()
}
