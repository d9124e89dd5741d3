import { findLowestIndices } from '../search'
import type { UserTextIndex } from './UserTextIndex'
import type { Occurrence, UserWord } from './WordIndex'

const MAX_CONTEXT_WORDS = 3
/** Bounds the work per keystroke: only the newest uses of the previous word are counted. */
const MAX_SAMPLED_SUCCESSORS = 100
/** Added to the size of a source, so that a source of a few words does not dominate. */
const FREQUENCY_SMOOTHING = 30
// The weight of the shorter context grows with the distinct successors, as in Witten-Bell.
const BACKOFF_BASE_WEIGHT = 4
const BACKOFF_WEIGHT_PER_SUCCESSOR = 7

interface SuccessorCounts {
  totalCount: number
  entryByKey: Map<string, { word: UserWord; count: number }>
}

/** Counts the last items of the context, with its sentence start, that precede `occurrence`. */
function getMatchLength(
  occurrence: Occurrence,
  contextKeys: readonly string[]
): number {
  let { predecessor } = occurrence
  for (let length = 0; length < MAX_CONTEXT_WORDS; length++) {
    const key = contextKeys[contextKeys.length - 1 - length]
    if (key === undefined && predecessor === 'sentenceStart') {
      return length + 1
    }
    if (typeof predecessor === 'string' || predecessor.word.key !== key) {
      return length
    }
    predecessor = predecessor.predecessor
  }
  return MAX_CONTEXT_WORDS
}

function sampleSuccessors(
  { words }: UserTextIndex,
  previousKey: string | undefined
): Occurrence[] {
  const successors =
    previousKey === undefined
      ? words.sentenceStarts
      : words.wordByKey.get(previousKey)?.successors
  return successors?.slice(-MAX_SAMPLED_SUCCESSORS) ?? []
}

function addSuccessor(
  counts: SuccessorCounts,
  { word, line }: Occurrence
): void {
  const entry = counts.entryByKey.get(word.key)
  if (entry) {
    entry.count += line.repeatCount
  } else {
    counts.entryByKey.set(word.key, { word, count: line.repeatCount })
  }
  counts.totalCount += line.repeatCount
}

/** Returns the successors of each matched context length, shortest context first. */
function countSuccessors(
  indexes: readonly UserTextIndex[],
  contextKeys: readonly string[]
): SuccessorCounts[] {
  const countsByLength: SuccessorCounts[] = []
  for (const index of indexes) {
    for (const successor of sampleSuccessors(index, contextKeys.at(-1))) {
      const matchLength = getMatchLength(successor, contextKeys)
      for (let length = 0; length < matchLength; length++) {
        const counts = (countsByLength[length] ??= {
          totalCount: 0,
          entryByKey: new Map(),
        })
        addSuccessor(counts, successor)
      }
    }
  }
  return countsByLength
}

function selectMostFrequent<Item>(
  items: readonly Item[],
  getCount: (item: Item) => number,
  limit: number
): Item[] {
  const negatedCounts = items.map((item) => -getCount(item))
  return findLowestIndices(
    negatedCounts,
    { start: 0, end: items.length },
    limit
  ).map((index) => items[index]!)
}

/** The next-word statistics of the user's own text in one context. */
export class UserDistribution {
  private readonly indexes: readonly UserTextIndex[]
  private readonly countsByLength: SuccessorCounts[]

  constructor(
    indexes: readonly UserTextIndex[],
    contextKeys: readonly string[]
  ) {
    this.indexes = indexes.filter(({ words }) => words.occurrenceCount > 0)
    this.countsByLength = countSuccessors(this.indexes, contextKeys)
  }

  /** Returns the `limit` most frequent matches of each context length and of each source. */
  findCandidateKeys(searchKey: string, limit: number): string[] {
    const successorKeys = this.countsByLength.flatMap(({ entryByKey }) => {
      const matches = Array.from(entryByKey.values()).filter(({ word }) =>
        word.searchKey.startsWith(searchKey)
      )
      return selectMostFrequent(matches, ({ count }) => count, limit).map(
        ({ word }) => word.key
      )
    })
    const frequentKeys = this.indexes.flatMap((index) => {
      // Without a prefix every word matches, so recent sentence starts stand in for a full scan.
      const matches = searchKey
        ? index.words.wordsByPrefix.findItems(searchKey)
        : index.words.sentenceStarts.slice(-limit).map(({ word }) => word)
      return selectMostFrequent(
        matches,
        (word) => word.occurrences.length,
        limit
      ).map((word) => word.key)
    })
    return [...successorKeys, ...frequentKeys]
  }

  /** Combines `modelProbability` with the user's use of `key`. The result is not normalized. */
  adaptProbability(key: string, modelProbability: number): number {
    let probability = modelProbability
    for (const { words, settings } of this.indexes) {
      const count = words.wordByKey.get(key)?.occurrences.length ?? 0
      probability +=
        (settings.frequencyWeight * count) /
        (words.occurrenceCount + FREQUENCY_SMOOTHING)
    }
    for (const { entryByKey, totalCount } of this.countsByLength) {
      const backoffWeight =
        BACKOFF_BASE_WEIGHT + BACKOFF_WEIGHT_PER_SUCCESSOR * entryByKey.size
      const count = entryByKey.get(key)?.count ?? 0
      probability =
        (count + backoffWeight * probability) / (totalCount + backoffWeight)
    }
    return probability
  }
}
