import type { Steps } from '../StepScheduler'
import { createIntegerReader } from './integerCoding'
import { findChildNode, NO_NODE, ROOT_NODE, type NgramTrie } from './ngramTrie'

/** A cost is a negative natural logarithm, as an integer multiple of this unit. */
export const COST_UNIT = 0.12
const NODES_PER_YIELD = 512

/** An n-gram model that gives an absent n-gram the cost of its suffix plus a backoff cost. */
export interface BackoffModel extends NgramTrie {
  costs: Uint8Array
  backoffCosts: Uint8Array
}

export interface EncodedBackoffModel {
  nodeCount: number
  /** For each node up to the last context: its child count and, if not 0, its backoff cost. */
  contexts: string
  /**
   * For each node after the root: a gap and a cost. The children of a node are a subset of the
   * children of its suffix, and a gap counts those left out, which is far less than a token id.
   */
  ngrams: string
}

export function getCostProbability(cost: number): number {
  return Math.exp(-cost * COST_UNIT)
}

/** Takes `contextNodes` from `findContextNodes`. */
export function getTokenCost(
  model: BackoffModel,
  contextNodes: readonly number[],
  tokenId: number
): number {
  let backoffCost = 0
  for (let index = 0; contextNodes[index] !== ROOT_NODE; index++) {
    const contextNode = contextNodes[index]!
    const node = findChildNode(model, contextNode, tokenId)
    if (node !== NO_NODE) {
      return backoffCost + model.costs[node]!
    }
    backoffCost += model.backoffCosts[contextNode]!
  }
  // Every token has a unigram, so the root needs no search.
  return backoffCost + model.costs[tokenId + 1]!
}

function* decodeContexts(
  { nodeCount, contexts }: EncodedBackoffModel,
  { childOffsets, backoffCosts }: BackoffModel
): Steps {
  const readInteger = createIntegerReader(contexts)
  let node = ROOT_NODE
  for (let offset = 1; offset < nodeCount; node++) {
    childOffsets[node] = offset
    const childCount = readInteger()
    if (childCount > 0) {
      backoffCosts[node] = readInteger()
    }
    offset += childCount
    if (node % NODES_PER_YIELD === 0) {
      yield
    }
  }
  childOffsets.fill(nodeCount, node)
}

function* decodeNgrams(
  { nodeCount, ngrams }: EncodedBackoffModel,
  { childOffsets, tokenIds, costs }: BackoffModel
): Steps {
  const readInteger = createIntegerReader(ngrams)
  const suffixes = new Uint32Array(nodeCount)
  let parent = ROOT_NODE
  let suffix = ROOT_NODE
  for (let node = 1; node < nodeCount; node++) {
    while (node === childOffsets[parent + 1]) {
      parent++
      suffix = childOffsets[suffixes[parent]!]! - 1
    }
    suffix += readInteger() + 1
    if (parent === ROOT_NODE) {
      tokenIds[node] = node - 1
    } else {
      suffixes[node] = suffix
      tokenIds[node] = tokenIds[suffix]!
    }
    costs[node] = readInteger()
    if (node % NODES_PER_YIELD === 0) {
      yield
    }
  }
}

export function* decodeBackoffModel(
  encodedModel: EncodedBackoffModel
): Steps<BackoffModel> {
  const { nodeCount } = encodedModel
  const model: BackoffModel = {
    tokenIds: new Uint16Array(nodeCount),
    childOffsets: new Uint32Array(nodeCount + 1),
    costs: new Uint8Array(nodeCount),
    backoffCosts: new Uint8Array(nodeCount),
  }
  yield* decodeContexts(encodedModel, model)
  yield* decodeNgrams(encodedModel, model)
  return model
}
