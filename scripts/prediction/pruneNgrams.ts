import { ROOT_NODE } from '@/features/prediction/model/ngramTrie'
import { getChildOffsets, type CorpusTrie } from './buildCorpusTrie'
import { getWeightedFrequencies, type Component } from './trainingText'

const MIN_PROBABILITY_MASS = 1e-9

/** A trie, numbered breadth first, that contains the parent and the suffix of each n-gram. */
export interface NgramTable {
  parents: Uint32Array
  suffixes: Uint32Array
  childOffsets: Uint32Array
  probabilities: Float64Array
}

function getComplement(probability: number): number {
  return Math.max(1 - probability, MIN_PROBABILITY_MASS)
}

/** Returns the weight that normalizes each context when its absent tokens back off. */
export function getBackoffWeights({
  parents,
  suffixes,
  probabilities,
}: NgramTable): Float64Array {
  const masses = new Float64Array(parents.length)
  const suffixMasses = new Float64Array(parents.length)
  for (let node = 1; node < parents.length; node++) {
    masses[parents[node]!]! += probabilities[node]!
    suffixMasses[parents[node]!]! += probabilities[suffixes[node]!]!
  }
  return masses.map(
    (mass, node) => getComplement(mass) / getComplement(suffixMasses[node]!)
  )
}

function getNgramFrequencies(
  trie: CorpusTrie,
  components: readonly Component[]
): Float64Array {
  const frequencies = getWeightedFrequencies(
    trie.positionNodes,
    trie.nodeCount,
    components
  )
  for (let node = trie.nodeCount - 1; node > ROOT_NODE; node--) {
    frequencies[trie.suffixes[node]!]! += frequencies[node]!
  }
  return frequencies
}

function getBinaryDivergence(
  probability: number,
  approximation: number
): number {
  const complement = getComplement(probability)
  return (
    probability * Math.log(probability / approximation) +
    complement * Math.log(complement / getComplement(approximation))
  )
}

/** Scores each n-gram by the entropy that its removal adds, or that of any n-gram that needs it. */
function scoreNgrams(
  table: NgramTable,
  frequencies: Float64Array
): Float64Array {
  const { parents, suffixes, probabilities } = table
  const backoffWeights = getBackoffWeights(table)
  const scores = probabilities.map((probability, node) => {
    const parent = parents[node]!
    const backoffProbability =
      backoffWeights[parent]! * probabilities[suffixes[node]!]!
    return parent === ROOT_NODE
      ? Infinity
      : frequencies[parent]! *
          getBinaryDivergence(probability, backoffProbability)
  })
  for (let node = scores.length - 1; node > ROOT_NODE; node--) {
    for (const dependency of [parents[node]!, suffixes[node]!]) {
      scores[dependency] = Math.max(scores[dependency]!, scores[node]!)
    }
  }
  return scores
}

/** Keeps every unigram, and the best other n-grams up to `maxNgramCount` in total, plus ties. */
export function pruneNgrams(
  trie: CorpusTrie,
  probabilities: Float64Array,
  components: readonly Component[],
  maxNgramCount: number
): NgramTable {
  const scores = scoreNgrams(
    { ...trie, probabilities },
    getNgramFrequencies(trie, components)
  )
  const minScore = scores.slice().sort().at(-maxNgramCount) ?? -Infinity
  const retainedNodes = Uint32Array.from(scores.keys()).filter(
    (node) => scores[node]! >= minScore
  )
  const prunedNodes = new Uint32Array(trie.nodeCount)
  retainedNodes.forEach((node, prunedNode) => {
    prunedNodes[node] = prunedNode
  })
  const parents = retainedNodes.map((node) => prunedNodes[trie.parents[node]!]!)
  return {
    parents,
    suffixes: retainedNodes.map((node) => prunedNodes[trie.suffixes[node]!]!),
    childOffsets: getChildOffsets(parents),
    probabilities: Float64Array.from(
      retainedNodes,
      (node) => probabilities[node]!
    ),
  }
}
