import { normalizeWord } from '@/features/settings/normalizeWord'
import type { Pronunciation } from '@/features/settings/settingsSchema'
import type { Replacement } from './replacements'

/**
 * One character of a script without spaces, a word, or any other symbol. A
 * possessive ("Zoë's") or an elision ("d'Anaïs") is separate from its word, but
 * "can't" does not contain "can".
 */
const TOKEN_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|[\p{L}\p{M}\p{N}]+(?:['’]t\b)?|\S/giu

interface TrieNode {
  children: Map<string, TrieNode>
  spokenText?: string
}

const triesByList = new WeakMap<readonly Pronunciation[], TrieNode>()

function buildTrie(pronunciations: readonly Pronunciation[]): TrieNode {
  const root: TrieNode = { children: new Map() }
  for (const { word, spokenText } of pronunciations) {
    let node = root
    for (const [token] of normalizeWord(word).matchAll(TOKEN_PATTERN)) {
      const child: TrieNode = node.children.get(token) ?? {
        children: new Map(),
      }
      node.children.set(token, child)
      node = child
    }
    node.spokenText = spokenText
  }
  triesByList.set(pronunciations, root)
  return root
}

function findLongestMatch(
  root: TrieNode,
  tokens: readonly RegExpExecArray[]
): Replacement | null {
  const start = tokens[0]?.index ?? 0
  let match: Replacement | null = null
  let node: TrieNode | undefined = root
  for (const token of tokens) {
    node = node.children.get(normalizeWord(token[0]))
    if (!node) break
    if (node.spokenText)
      match = {
        start,
        end: token.index + token[0].length,
        text: node.spokenText,
      }
  }
  return match
}

/** Finds whole words and names that have a pronunciation. Matches may overlap. */
export function findPronunciations(
  sentence: string,
  pronunciations: readonly Pronunciation[]
): Replacement[] {
  const root = triesByList.get(pronunciations) ?? buildTrie(pronunciations)
  const tokens = [...sentence.matchAll(TOKEN_PATTERN)]
  return tokens.flatMap(
    (_, index) => findLongestMatch(root, tokens.slice(index)) ?? []
  )
}
