import { hasLowerCase, hasUpperCase } from '../words'
import type { UserTextIndex } from './UserTextIndex'

const MAX_SAMPLED_OCCURRENCES = 20

/**
 * Returns the spelling of `key` inside a sentence. The user's capitals override `modelSpelling`
 * only for a name: a word that they capitalize inside a sentence and never write in lower case.
 */
export function chooseSpelling(
  indexes: readonly UserTextIndex[],
  key: string,
  modelSpelling: string | undefined
): string {
  const occurrences = indexes.flatMap(
    ({ words }) =>
      words.wordByKey.get(key)?.occurrences.slice(-MAX_SAMPLED_OCCURRENCES) ??
      []
  )
  if (!occurrences.every(({ spelling }) => hasUpperCase(spelling))) {
    return modelSpelling ?? key
  }
  const nameOccurrence = occurrences.find(
    ({ predecessor, spelling }) =>
      predecessor !== 'sentenceStart' && hasLowerCase(spelling)
  )
  return (
    nameOccurrence?.spelling ??
    modelSpelling ??
    occurrences.at(-1)?.spelling ??
    key
  )
}
