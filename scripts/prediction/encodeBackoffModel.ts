import {
  COST_UNIT,
  type EncodedBackoffModel,
} from '@/features/prediction/model/backoffModel'
import { encodeIntegers } from '@/features/prediction/model/integerCoding'
import { ROOT_NODE } from '@/features/prediction/model/ngramTrie'
import { getBackoffWeights, type NgramTable } from './pruneNgrams'

const MAX_COST = 255

export function quantizeProbability(probability: number): number {
  return Math.max(
    0,
    Math.min(Math.round(-Math.log(probability) / COST_UNIT), MAX_COST)
  )
}

function encodeContexts(table: NgramTable): string {
  const { parents, childOffsets } = table
  const backoffWeights = getBackoffWeights(table)
  const values: number[] = []
  for (let node = ROOT_NODE; childOffsets[node]! < parents.length; node++) {
    const childCount = childOffsets[node + 1]! - childOffsets[node]!
    values.push(childCount)
    if (childCount > 0) {
      values.push(quantizeProbability(backoffWeights[node]!))
    }
  }
  return encodeIntegers(values)
}

function getSuffixGap(
  { parents, suffixes, childOffsets }: NgramTable,
  node: number
): number {
  const parent = parents[node]!
  if (parent === ROOT_NODE) {
    return 0
  }
  const isFirstChild = node === childOffsets[parent]
  const lowestSuffix = isFirstChild
    ? childOffsets[suffixes[parent]!]!
    : suffixes[node - 1]! + 1
  return suffixes[node]! - lowestSuffix
}

function encodeNgrams(table: NgramTable): string {
  const values: number[] = []
  for (let node = 1; node < table.parents.length; node++) {
    values.push(
      getSuffixGap(table, node),
      quantizeProbability(table.probabilities[node]!)
    )
  }
  return encodeIntegers(values)
}

export function encodeBackoffModel(table: NgramTable): EncodedBackoffModel {
  return {
    nodeCount: table.parents.length,
    contexts: encodeContexts(table),
    ngrams: encodeNgrams(table),
  }
}
