import { findLowestIndices, findPrefixRange } from '../search'
import { getCostProbability, getTokenCost } from './backoffModel'
import {
  getTokenId,
  MAX_NGRAM_ORDER,
  type LanguageModel,
} from './languageModel'
import {
  BEGIN_TOKEN_ID,
  findChildRange,
  findContextNodes,
  RESERVED_TOKENS,
} from './ngramTrie'

const CLASS_MODEL_WEIGHT = 0.35

/** The next-word distribution of the model in one context: word and class n-grams, interpolated. */
export class ModelDistribution {
  private readonly model: LanguageModel
  private readonly wordContextNodes: number[]
  private readonly classContextNodes: number[]

  constructor(model: LanguageModel, contextKeys: readonly string[]) {
    const tokenIds = [
      BEGIN_TOKEN_ID,
      ...contextKeys.map((key) => getTokenId(model.wordIdByKey, key)),
    ].slice(1 - MAX_NGRAM_ORDER)
    const classIds = tokenIds.map((tokenId) => model.classIds[tokenId]!)
    this.model = model
    this.wordContextNodes = findContextNodes(model.wordNgrams, tokenIds)
    this.classContextNodes = findContextNodes(model.classNgrams, classIds)
  }

  /**
   * Returns up to `limit` probable words per n-gram order that start with `searchKey`. Lower
   * orders, whose ranges are larger, are read only until one order has `limit` matches.
   */
  findCandidateKeys(searchKey: string, limit: number): string[] {
    const { keys, wordNgrams } = this.model
    const wordIds = findPrefixRange(keys, searchKey)
    wordIds.start = Math.max(wordIds.start, RESERVED_TOKENS.length)
    const candidateNodes: number[] = []
    for (const contextNode of this.wordContextNodes) {
      const children = findChildRange(wordNgrams, contextNode, wordIds)
      candidateNodes.push(
        ...findLowestIndices(wordNgrams.costs, children, limit)
      )
      if (children.end - children.start >= limit) {
        break
      }
    }
    return candidateNodes.map((node) => keys[wordNgrams.tokenIds[node]!]!)
  }

  getProbability(key: string): number {
    const { wordIdByKey, wordNgrams, classNgrams, classIds, membershipCosts } =
      this.model
    const wordId = wordIdByKey.get(key)
    if (wordId === undefined) {
      return 0
    }
    const wordCost = getTokenCost(wordNgrams, this.wordContextNodes, wordId)
    const classCost = getTokenCost(
      classNgrams,
      this.classContextNodes,
      classIds[wordId]!
    )
    return (
      (1 - CLASS_MODEL_WEIGHT) * getCostProbability(wordCost) +
      CLASS_MODEL_WEIGHT *
        getCostProbability(classCost + membershipCosts[wordId]!)
    )
  }
}
