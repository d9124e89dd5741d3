import type { ParsedDraft } from './parseDraft'
import { hasLowerCase, hasUpperCase } from './words'

const CAPS_LOCK_PREFIX_LETTER_COUNT = 2
// A shorter run is "I", "OK" or an acronym.
const CAPS_LOCK_SENTENCE_LETTER_COUNT = 4

function isUpperCaseRun(text: string, minLetterCount: number): boolean {
  return (
    !hasLowerCase(text) &&
    Array.from(text).filter(hasUpperCase).length >= minLetterCount
  )
}

/** Returns `spelling` in the case that the draft implies. It never removes a capital. */
export function matchInputCase(
  spelling: string,
  { prefix, contextText, contextKeys }: ParsedDraft
): string {
  if (
    isUpperCaseRun(prefix, CAPS_LOCK_PREFIX_LETTER_COUNT) ||
    isUpperCaseRun(contextText + prefix, CAPS_LOCK_SENTENCE_LETTER_COUNT)
  ) {
    return spelling.toUpperCase()
  }
  const needsCapital = prefix
    ? hasUpperCase(prefix.charAt(0))
    : contextKeys.length === 0
  return needsCapital && !hasUpperCase(spelling)
    ? spelling.charAt(0).toUpperCase() + spelling.slice(1)
    : spelling
}
