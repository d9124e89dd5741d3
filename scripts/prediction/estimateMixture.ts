import {
  BEGIN_TOKEN_ID,
  ROOT_NODE,
} from '@/features/prediction/model/ngramTrie'
import type { CorpusTrie } from './buildCorpusTrie'
import { estimateKneserNey } from './estimateKneserNey'
import type { Component } from './trainingText'

/** 0 gives fixed mixture weights, and 1 the posterior of each component given the context. */
const CONTEXT_LIKELIHOOD_EXPONENT = 0.7

/**
 * Returns the conditional probability of every node under a Bayesian interpolation of one model
 * per component: a component weighs more in the contexts that it predicts well.
 */
export function estimateMixture(
  trie: CorpusTrie,
  components: readonly Component[]
): Float64Array {
  const { nodeCount, parents, tokenIds, childOffsets } = trie
  const weightedSums = new Float64Array(nodeCount)
  const totalWeights = new Float64Array(nodeCount)
  const weights = new Float64Array(nodeCount)

  for (const component of components) {
    const probabilities = estimateKneserNey(trie, component)
    weights[ROOT_NODE] = component.weight
    totalWeights[ROOT_NODE]! += component.weight
    for (let node = 1; node < nodeCount; node++) {
      const contextWeight = weights[parents[node]!]!
      weightedSums[node]! += contextWeight * probabilities[node]!
      const isContext = childOffsets[node] !== childOffsets[node + 1]
      if (isContext) {
        const likelihood =
          tokenIds[node] === BEGIN_TOKEN_ID ? 1 : probabilities[node]!
        weights[node] =
          contextWeight * likelihood ** CONTEXT_LIKELIHOOD_EXPONENT
        totalWeights[node]! += weights[node]!
      }
    }
  }
  return weightedSums.map((sum, node) => sum / totalWeights[parents[node]!]!)
}
