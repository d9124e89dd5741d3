import { RESERVED_TOKENS } from '@/features/prediction/model/ngramTrie'
import { addCount } from './counts'

const ITERATION_COUNT = 6
const ENTROPY_TERMS = new Float64Array(1 << 16).map((_, count) =>
  count === 0 ? 0 : count * Math.log(count)
)

type Counts = Map<number, number>

/** The bigram counts of one word, keyed by the adjacent word or by its class. */
interface Adjacency<Entries> {
  predecessors: Entries
  successors: Entries
  repeatCount: number
  totalCount: number
}

interface ClassCount {
  classId: number
  count: number
}

type ClassAdjacency = Adjacency<ClassCount[]>

function getEntropyTerm(count: number): number {
  return count < ENTROPY_TERMS.length
    ? ENTROPY_TERMS[count]!
    : count * Math.log(count)
}

function getEntropyDelta(count: number, increment: number): number {
  return getEntropyTerm(count + increment) - getEntropyTerm(count)
}

function countAdjacentWords(
  tokens: Uint16Array,
  vocabularySize: number
): Adjacency<Counts>[] {
  const words = Array.from(
    { length: vocabularySize },
    (): Adjacency<Counts> => ({
      predecessors: new Map(),
      successors: new Map(),
      repeatCount: 0,
      totalCount: 0,
    })
  )
  for (let position = 1; position < tokens.length; position++) {
    const previousId = tokens[position - 1]!
    const wordId = tokens[position]!
    words[wordId]!.totalCount++
    if (previousId === wordId) {
      words[wordId]!.repeatCount++
    } else {
      addCount(words[wordId]!.predecessors, previousId, 1)
      addCount(words[previousId]!.successors, wordId, 1)
    }
  }
  return words
}

function sumByClass(wordCounts: Counts, classIds: Uint16Array): ClassCount[] {
  const classCounts: Counts = new Map()
  wordCounts.forEach((count, wordId) =>
    addCount(classCounts, classIds[wordId]!, count)
  )
  return Array.from(classCounts, ([classId, count]) => ({ classId, count }))
}

function getClassAdjacency(
  word: Adjacency<Counts>,
  classIds: Uint16Array
): ClassAdjacency {
  return {
    ...word,
    predecessors: sumByClass(word.predecessors, classIds),
    successors: sumByClass(word.successors, classIds),
  }
}

class ClassBigramTable {
  private readonly unigrams: Int32Array
  private readonly bigrams: Int32Array[]

  constructor(classTokens: Uint16Array, classCount: number) {
    this.unigrams = new Int32Array(classCount)
    this.bigrams = Array.from(
      { length: classCount },
      () => new Int32Array(classCount)
    )
    for (let position = 1; position < classTokens.length; position++) {
      this.unigrams[classTokens[position]!]!++
      this.bigrams[classTokens[position - 1]!]![classTokens[position]!]!++
    }
  }

  /** Adds the counts of `word` to class `targetId` (`sign` 1) or removes them (`sign` -1). */
  updateCounts(word: ClassAdjacency, targetId: number, sign: 1 | -1): void {
    for (const { classId, count } of word.predecessors) {
      this.bigrams[classId]![targetId]! += sign * count
    }
    for (const { classId, count } of word.successors) {
      this.bigrams[targetId]![classId]! += sign * count
    }
    this.bigrams[targetId]![targetId]! += sign * word.repeatCount
    this.unigrams[targetId]! += sign * word.totalCount
  }

  findBestClass(word: ClassAdjacency): number {
    const gains = Array.from(this.unigrams, (_, classId) =>
      classId < RESERVED_TOKENS.length
        ? -Infinity
        : this.getLikelihoodGain(word, classId)
    )
    return gains.indexOf(Math.max(...gains))
  }

  private getLikelihoodGain(word: ClassAdjacency, targetId: number): number {
    let gain = -2 * getEntropyDelta(this.unigrams[targetId]!, word.totalCount)
    let diagonalCount = word.repeatCount
    for (const { classId, count } of word.predecessors) {
      if (classId === targetId) {
        diagonalCount += count
      } else {
        gain += getEntropyDelta(this.bigrams[classId]![targetId]!, count)
      }
    }
    for (const { classId, count } of word.successors) {
      if (classId === targetId) {
        diagonalCount += count
      } else {
        gain += getEntropyDelta(this.bigrams[targetId]![classId]!, count)
      }
    }
    return (
      gain + getEntropyDelta(this.bigrams[targetId]![targetId]!, diagonalCount)
    )
  }
}

/**
 * Returns a class id for each word, by the exchange algorithm: each word in turn moves to the
 * class that maximizes the likelihood of a class bigram model. A reserved token is its own class.
 */
export function clusterWords(
  tokens: Uint16Array,
  vocabularySize: number,
  classCount: number
): Uint16Array {
  const words = countAdjacentWords(tokens, vocabularySize)
  const wordIdsByFrequency = [...words.keys()]
    .slice(RESERVED_TOKENS.length)
    .sort(
      (first, second) => words[second]!.totalCount - words[first]!.totalCount
    )
  const classIds = Uint16Array.from(words.keys())
  wordIdsByFrequency.forEach((wordId, rank) => {
    classIds[wordId] = Math.min(RESERVED_TOKENS.length + rank, classCount - 1)
  })

  const table = new ClassBigramTable(
    tokens.map((wordId) => classIds[wordId]!),
    classCount
  )
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const wordId of wordIdsByFrequency) {
      const word = getClassAdjacency(words[wordId]!, classIds)
      table.updateCounts(word, classIds[wordId]!, -1)
      classIds[wordId] = table.findBestClass(word)
      table.updateCounts(word, classIds[wordId], 1)
    }
  }
  return classIds
}
