import { getTokenId } from '@/features/prediction/model/languageModel'
import { BEGIN_TOKEN_ID } from '@/features/prediction/model/ngramTrie'
import type { IndexRange } from '@/features/prediction/search'
import type { Corpus } from './corpora'

/** The prior weight of all corpora pooled, which covers topics that no single corpus has. */
const POOLED_WEIGHT = 0.25
const MAX_VOCABULARY_SIZE = 2 ** 16

/** A range of the training text that has its own model in the mixture. */
export interface Component extends IndexRange {
  weight: number
}

export interface TrainingText {
  /** All sentences, each preceded by `BEGIN_TOKEN_ID`. */
  tokens: Uint16Array
  vocabularySize: number
  components: Component[]
}

export function createTrainingText(
  corpora: readonly Corpus[],
  spellings: readonly string[]
): TrainingText {
  if (spellings.length > MAX_VOCABULARY_SIZE) {
    throw new Error(
      `Vocabulary size ${spellings.length} exceeds MAX_VOCABULARY_SIZE (${MAX_VOCABULARY_SIZE})`
    )
  }
  const wordIdByKey = new Map(
    spellings.map((spelling, wordId) => [spelling.toLowerCase(), wordId])
  )
  const tokens: number[] = []
  const components = corpora.map(({ sentences, weight }) => {
    const start = tokens.length
    for (const sentence of sentences) {
      tokens.push(
        BEGIN_TOKEN_ID,
        ...sentence.map((word) => getTokenId(wordIdByKey, word.toLowerCase()))
      )
    }
    return { start, end: tokens.length, weight }
  })
  components.push({ start: 0, end: tokens.length, weight: POOLED_WEIGHT })
  return {
    tokens: Uint16Array.from(tokens),
    vocabularySize: spellings.length,
    components,
  }
}

/** Returns the weighted relative frequency of each value. `values` has one item per position. */
export function getWeightedFrequencies(
  values: ArrayLike<number>,
  valueCount: number,
  components: readonly Component[]
): Float64Array {
  const frequencies = new Float64Array(valueCount)
  for (const { start, end, weight } of components) {
    for (let position = start; position < end; position++) {
      frequencies[values[position]!]! += weight / (end - start)
    }
  }
  return frequencies
}
