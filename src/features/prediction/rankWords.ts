import { matchInputCase } from './matchInputCase'
import { findModelSpelling, type LanguageModel } from './model/languageModel'
import { ModelDistribution } from './model/ModelDistribution'
import type { ParsedDraft } from './parseDraft'
import { chooseSpelling } from './userText/chooseSpelling'
import { UserDistribution } from './userText/UserDistribution'
import type { UserTextIndex } from './userText/UserTextIndex'
import { normalizeSpelling } from './words'

/** The candidates taken from each n-gram order and each source, per suggestion shown. */
const CANDIDATES_PER_SUGGESTION = 4

interface RankingOptions {
  model: LanguageModel | undefined
  indexes: readonly UserTextIndex[]
  skippedKeys: ReadonlySet<string>
  suggestionCount: number
}

interface RankedWord {
  key: string
  text: string
}

function rankKeys(
  { searchKey, contextKeys }: ParsedDraft,
  { model, indexes, skippedKeys, suggestionCount }: RankingOptions
): string[] {
  const skippedMatches = Array.from(skippedKeys).filter((key) =>
    key.startsWith(searchKey)
  )
  const limit =
    suggestionCount * CANDIDATES_PER_SUGGESTION + skippedMatches.length
  const modelDistribution = model && new ModelDistribution(model, contextKeys)
  const userDistribution = new UserDistribution(indexes, contextKeys)
  const candidateKeys = new Set([
    ...userDistribution.findCandidateKeys(searchKey, limit),
    ...(modelDistribution?.findCandidateKeys(searchKey, limit) ?? []),
  ])

  return Array.from(candidateKeys)
    .filter((key) => !skippedKeys.has(key))
    .map((key) => ({
      key,
      score: userDistribution.adaptProbability(
        key,
        modelDistribution?.getProbability(key) ?? 0
      ),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ key }) => key)
}

/**
 * Returns the most probable words for `draft`. Length has no weight: a word that narrowly misses
 * appears one letter later, so showing it now saves one keystroke however long it is.
 */
export function rankWords(
  draft: ParsedDraft,
  options: RankingOptions
): RankedWord[] {
  const { model, indexes, suggestionCount } = options
  const typedText = normalizeSpelling(draft.prefix)
  const words: RankedWord[] = []
  for (const key of rankKeys(draft, options)) {
    const spelling = chooseSpelling(
      indexes,
      key,
      model && findModelSpelling(model, key)
    )
    const text = matchInputCase(spelling, draft)
    if (text !== typedText) {
      words.push({ key, text })
    }
    if (words.length === suggestionCount) {
      break
    }
  }
  return words
}
