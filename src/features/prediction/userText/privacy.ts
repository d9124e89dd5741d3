// Unicode classifies Chinese and Japanese numerals as letters.
const DIGIT_PATTERN = /[\p{N}零一二三四五六七八九]/gu
const MIN_SENSITIVE_DIGIT_COUNT = 3

export function countDigits(text: string): number {
  return text.match(DIGIT_PATTERN)?.length ?? 0
}

/** Reports whether `line` may hold a PIN or a card number, however its digits are separated. */
export function isSensitiveLine(line: string): boolean {
  return countDigits(line) >= MIN_SENSITIVE_DIGIT_COUNT
}

/** Reports whether `sentence` has digits, but too few to be sensitive on its own. */
export function isPossibleCodeFragment(sentence: string): boolean {
  return countDigits(sentence) > 0 && !isSensitiveLine(sentence)
}
