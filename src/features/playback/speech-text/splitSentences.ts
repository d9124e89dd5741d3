import { findSentenceEnd } from './findSentenceEnd'

export const MAX_SENTENCE_LENGTH = 500

const LAST_CLAUSE_END = /^.{100,}(?:[,;:.!?—–](?=\s)|[，、；：،](?=.))/su
const LAST_WORD_END = /^.+(?=\s)/su
const LAST_GRAPHEME_END =
  /^.+(?<!\u200D)(?!\p{M}|\p{Emoji_Modifier}|\u200D|$)/su
const LAST_CODE_POINT_END = /^.+(?=.)/su

/** Where to break an over-long sentence, in order of preference. */
const BREAK_PATTERNS = [
  LAST_CLAUSE_END,
  LAST_WORD_END,
  LAST_GRAPHEME_END,
  LAST_CODE_POINT_END,
]

interface Sentence {
  text: string
  /** The index of `text` in the input. */
  startIndex: number
}

/** `text` holds one character more than the limit, as lookahead. */
function findForcedBreak(text: string): number {
  for (const pattern of BREAK_PATTERNS) {
    const match = pattern.exec(text)
    if (match) return match[0].length
  }
  return MAX_SENTENCE_LENGTH
}

/**
 * Yields the sentences of `text`, each at most `MAX_SENTENCE_LENGTH` long. Only
 * whitespace between them is omitted. It is lazy, so the first sentence takes
 * the same time whatever the length of `text`.
 */
export function* splitSentences(text: string): Generator<Sentence> {
  const nonWhitespace = /\S/g
  for (
    let match = nonWhitespace.exec(text);
    match;
    match = nonWhitespace.exec(text)
  ) {
    const startIndex = match.index
    const candidate = text.slice(
      startIndex,
      startIndex + MAX_SENTENCE_LENGTH + 1
    )
    const sentenceLength = findSentenceEnd(candidate) ?? candidate.length
    const length =
      sentenceLength > MAX_SENTENCE_LENGTH
        ? findForcedBreak(candidate)
        : sentenceLength
    yield { text: candidate.slice(0, length).trimEnd(), startIndex }
    nonWhitespace.lastIndex = startIndex + length
  }
}
