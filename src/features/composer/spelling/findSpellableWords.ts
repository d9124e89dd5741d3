/** These bound the size of the word picker for pasted text. */
const MAX_SCANNED_LENGTH = 2000
const MAX_WORD_COUNT = 100

/** Keeps inner symbols, as in an email address, and omits outer punctuation. */
const WORD_PATTERN =
  /[@#+\p{Sc}]?[\p{L}\p{N}](?:[^\s，。、！？]*[\p{L}\p{N}\p{M}])?/gu

/** Returns the distinct words and numbers of `text`, in order. */
export function findSpellableWords(text: string): string[] {
  const words = text.slice(0, MAX_SCANNED_LENGTH).match(WORD_PATTERN)
  return [...new Set(words)].slice(0, MAX_WORD_COUNT)
}
