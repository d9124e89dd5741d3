import { findLowerBound, type IndexRange } from '../search'

export const ROOT_NODE = 0
export const NO_NODE = -1

/** Tokens that occur in contexts and are never suggested. They sort before every word. */
export const RESERVED_TOKENS = ['<begin>', '<number>', '<unknown>']
export const BEGIN_TOKEN_ID = 0
export const NUMBER_TOKEN_ID = 1
export const UNKNOWN_TOKEN_ID = 2

/**
 * A trie of n-grams whose nodes are numbered breadth first. The children of `node` are the nodes
 * from `childOffsets[node]` up to `childOffsets[node + 1]`, sorted by token id.
 */
export interface NgramTrie {
  tokenIds: Uint16Array
  childOffsets: Uint32Array
}

export function findChildNode(
  trie: NgramTrie,
  node: number,
  tokenId: number
): number {
  const end = trie.childOffsets[node + 1]!
  const child = findLowerBound(
    trie.tokenIds,
    tokenId,
    trie.childOffsets[node]!,
    end
  )
  return child < end && trie.tokenIds[child] === tokenId ? child : NO_NODE
}

/** Returns the children of `node` whose token ids are in `tokenIdRange`. */
export function findChildRange(
  { tokenIds, childOffsets }: NgramTrie,
  node: number,
  tokenIdRange: IndexRange
): IndexRange {
  const childrenEnd = childOffsets[node + 1]!
  const start = findLowerBound(
    tokenIds,
    tokenIdRange.start,
    childOffsets[node]!,
    childrenEnd
  )
  const end = findLowerBound(tokenIds, tokenIdRange.end, start, childrenEnd)
  return { start, end }
}

/** Returns the node of each suffix of `context` in the trie, from the longest to the root. */
export function findContextNodes(
  trie: NgramTrie,
  context: readonly number[]
): number[] {
  let nodes = [ROOT_NODE]
  for (const tokenId of context) {
    nodes = nodes
      .map((node) => findChildNode(trie, node, tokenId))
      .filter((node) => node !== NO_NODE)
    nodes.push(ROOT_NODE)
  }
  return nodes
}
