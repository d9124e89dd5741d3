/** Equates spellings that differ in case, spacing, apostrophe or composition. */
export function normalizeWord(word: string): string {
  return word
    .trim()
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
}
