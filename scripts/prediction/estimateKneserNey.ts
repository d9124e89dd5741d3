import {
  BEGIN_TOKEN_ID,
  ROOT_NODE,
} from '@/features/prediction/model/ngramTrie'
import type { IndexRange } from '@/features/prediction/search'
import type { CorpusTrie } from './buildCorpusTrie'

/** Counts of 1, 2, and 3 or more each have their own discount. */
const DISCOUNTED_COUNTS = [1, 2, 3]
const MIN_DISCOUNT = 0.3
/** The mixture smooths too, so each component needs less than its own optimal discount. */
const DISCOUNT_SCALE = 0.9

/** Counts occurrences of the longest n-grams, and distinct left extensions of the others. */
function getAdjustedCounts(
  trie: CorpusTrie,
  { start, end }: IndexRange
): Uint32Array {
  const counts = new Uint32Array(trie.nodeCount)
  for (const node of trie.positionNodes.subarray(start, end)) {
    counts[node]! += Number(trie.tokenIds[node] !== BEGIN_TOKEN_ID)
  }
  for (let node = trie.nodeCount - 1; node > ROOT_NODE; node--) {
    if (counts[node]! > 0) {
      counts[trie.suffixes[node]!]!++
    }
  }
  return counts
}

/** Returns the discount of a count, by the estimate of Chen and Goodman. */
function createDiscounter(counts: Uint32Array): (count: number) => number {
  // Starting at 1 keeps the ratios finite for a small corpus.
  const frequencies = new Uint32Array(DISCOUNTED_COUNTS.length + 2).fill(1)
  for (let index = 0; index < counts.length; index++) {
    if (counts[index]! < frequencies.length) {
      frequencies[counts[index]!]!++
    }
  }
  const ratio = frequencies[1]! / (frequencies[1]! + 2 * frequencies[2]!)
  const discounts = DISCOUNTED_COUNTS.map((count) => {
    const estimate =
      count -
      ((count + 1) * ratio * frequencies[count + 1]!) / frequencies[count]!
    return Math.max(MIN_DISCOUNT, DISCOUNT_SCALE * estimate)
  })
  return (count) =>
    count === 0 ? 0 : discounts[Math.min(count, discounts.length) - 1]!
}

/**
 * Returns, for every node, the probability of its last token given the others, under an
 * interpolated modified Kneser-Ney model of the training text in `range`.
 */
export function estimateKneserNey(
  trie: CorpusTrie,
  range: IndexRange
): Float64Array {
  const { nodeCount, parents, suffixes, orderRanges } = trie
  const counts = getAdjustedCounts(trie, range)
  const contextCounts = new Float64Array(nodeCount)
  const contextDiscounts = new Float64Array(nodeCount)
  const probabilities = new Float64Array(nodeCount)
  probabilities[ROOT_NODE] = 1 / (orderRanges[0]!.end - orderRanges[0]!.start)

  for (const { start, end } of orderRanges) {
    const getDiscount = createDiscounter(counts.subarray(start, end))
    for (let node = start; node < end; node++) {
      contextCounts[parents[node]!]! += counts[node]!
      contextDiscounts[parents[node]!]! += getDiscount(counts[node]!)
    }
    for (let node = start; node < end; node++) {
      const contextCount = contextCounts[parents[node]!]!
      const suffixProbability = probabilities[suffixes[node]!]!
      const discountedCount = counts[node]! - getDiscount(counts[node]!)
      const backoffCount = contextDiscounts[parents[node]!]! * suffixProbability
      probabilities[node] =
        contextCount === 0
          ? suffixProbability
          : (discountedCount + backoffCount) / contextCount
    }
  }
  return probabilities
}
