import {
  BEGIN_TOKEN_ID,
  NO_NODE,
  ROOT_NODE,
  type NgramTrie,
} from '@/features/prediction/model/ngramTrie'
import { findLowerBound, type IndexRange } from '@/features/prediction/search'

/** Every n-gram of the training text, with the links that estimation and pruning follow. */
export interface CorpusTrie extends NgramTrie {
  nodeCount: number
  /** The nodes of each order, unigrams first. */
  orderRanges: IndexRange[]
  /** For each node, the n-gram without its last token. */
  parents: Uint32Array
  /** For each node, the n-gram without its first token. */
  suffixes: Uint32Array
  /** For each position of the training text, the longest n-gram that ends there. */
  positionNodes: Uint32Array
}

/** Encodes the n-gram ending at each position as `parent * vocabularySize + tokenId`. */
function getNgramKeys(
  tokens: Uint16Array,
  lowerOrderNodes: Int32Array,
  vocabularySize: number
): Float64Array {
  return new Float64Array(tokens.length).map((_, position) =>
    tokens[position] === BEGIN_TOKEN_ID ||
    lowerOrderNodes[position - 1] === NO_NODE
      ? NO_NODE
      : lowerOrderNodes[position - 1]! * vocabularySize + tokens[position]!
  )
}

function getDistinctKeys(keys: Float64Array): Float64Array {
  return keys
    .slice()
    .sort()
    .filter(
      (key, index, sortedKeys) =>
        key !== NO_NODE && key !== sortedKeys[index - 1]
    )
}

/** Returns `NgramTrie.childOffsets` for nodes that are numbered breadth first. */
export function getChildOffsets(parents: Uint32Array): Uint32Array {
  const childOffsets = new Uint32Array(parents.length + 1)
  childOffsets[ROOT_NODE] = 1
  for (let node = 1; node < parents.length; node++) {
    childOffsets[parents[node]! + 1]!++
  }
  for (let node = 1; node <= parents.length; node++) {
    childOffsets[node]! += childOffsets[node - 1]!
  }
  return childOffsets
}

/** Collects the n-grams of `tokens` up to `maxOrder`. No n-gram crosses a sentence boundary. */
export function buildCorpusTrie(
  tokens: Uint16Array,
  vocabularySize: number,
  maxOrder: number
): CorpusTrie {
  const capacity = 1 + vocabularySize + tokens.length * (maxOrder - 1)
  const tokenIds = new Uint16Array(capacity)
  const parents = new Uint32Array(capacity)
  const suffixes = new Uint32Array(capacity)
  let nodeCount = 1
  for (let tokenId = 0; tokenId < vocabularySize; tokenId++) {
    tokenIds[nodeCount++] = tokenId
  }

  const orderRanges = [{ start: 1, end: nodeCount }]
  const currentNodes = new Int32Array(tokens).map((tokenId) => tokenId + 1)
  const positionNodes = new Uint32Array(currentNodes)
  for (let order = 2; order <= maxOrder; order++) {
    const keys = getNgramKeys(tokens, currentNodes, vocabularySize)
    const distinctKeys = getDistinctKeys(keys)
    keys.forEach((key, position) => {
      if (key === NO_NODE) {
        currentNodes[position] = NO_NODE
        return
      }
      const node =
        nodeCount + findLowerBound(distinctKeys, key, 0, distinctKeys.length)
      tokenIds[node] = tokens[position]!
      parents[node] = Math.floor(key / vocabularySize)
      suffixes[node] = currentNodes[position]!
      currentNodes[position] = node
      positionNodes[position] = node
    })
    orderRanges.push({ start: nodeCount, end: nodeCount + distinctKeys.length })
    nodeCount += distinctKeys.length
  }

  return {
    nodeCount,
    orderRanges,
    tokenIds: tokenIds.slice(0, nodeCount),
    childOffsets: getChildOffsets(parents.subarray(0, nodeCount)),
    parents: parents.slice(0, nodeCount),
    suffixes: suffixes.slice(0, nodeCount),
    positionNodes,
  }
}
