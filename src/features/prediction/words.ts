// The joiners U+200C and U+200D occur inside Persian and Indic words.
const WORD_PATTERN = /[\p{L}\p{N}](?:['’‘\u200c\u200d]?[\p{L}\p{N}\p{M}])*/gu
// The full stop of a title or of "a.m." does not end a sentence.
const SENTENCE_END_PATTERN =
  /(?:\.(?<!\b(?:dr|mrs?|ms|st|[a-z]\.[a-z])\.)|[!?…؟।])["'”’»)]*(?:\s|$)|[。！？\n]/i
const APOSTROPHE_PATTERN = /[’‘ʼ]/g
const ACCENT_PATTERN = /[\u0300-\u036f]/g

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? []
}

/** Splits text where the n-gram context resets. The last item is empty after a sentence end. */
export function splitContexts(text: string): string[] {
  return text.split(SENTENCE_END_PATTERN)
}

export function normalizeSpelling(word: string): string {
  return word.normalize('NFC').replace(APOSTROPHE_PATTERN, "'")
}

/** Returns the identity of a word, which ignores case, apostrophe style and normalization form. */
export function getWordKey(word: string): string {
  return normalizeSpelling(word.toLowerCase())
}

/** Returns the key for prefix matching. It also ignores accents, so "Zoe" matches "Zoëlle". */
export function getSearchKey(text: string): string {
  return (
    getWordKey(text)
      .normalize('NFD')
      .replace(ACCENT_PATTERN, '')
      // toLowerCase gives a Greek prefix the word-final sigma.
      .replace(/ς/g, 'σ')
  )
}

export function hasUpperCase(text: string): boolean {
  return text !== text.toLowerCase()
}

export function hasLowerCase(text: string): boolean {
  return text !== text.toUpperCase()
}
