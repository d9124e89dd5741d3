/*
 * A variable-length code for unsigned integers, in the 93 ASCII characters that JSON does not
 * escape. An integer is any number of continuation digits and then one final digit.
 */
const DIGITS = Array.from({ length: 95 }, (_, index) =>
  String.fromCharCode(32 + index)
).filter((character) => character !== '"' && character !== '\\')
const FINAL_BASE = 72
const CONTINUATION_BASE = DIGITS.length - FINAL_BASE
const DIGIT_BY_CHAR_CODE = new Uint8Array(128)
DIGITS.forEach((character, digit) => {
  DIGIT_BY_CHAR_CODE[character.charCodeAt(0)] = digit
})

function encodeInteger(value: number): string {
  let text = DIGITS[value % FINAL_BASE]!
  let quotient = Math.floor(value / FINAL_BASE)
  while (quotient > 0) {
    text = DIGITS[FINAL_BASE + (quotient % CONTINUATION_BASE)]! + text
    quotient = Math.floor(quotient / CONTINUATION_BASE)
  }
  return text
}

export function encodeIntegers(values: readonly number[]): string {
  return values.map(encodeInteger).join('')
}

/** Returns a function that reads the next integer of `encodedText` on each call. */
export function createIntegerReader(encodedText: string): () => number {
  let position = 0
  return () => {
    let quotient = 0
    let digit = DIGIT_BY_CHAR_CODE[encodedText.charCodeAt(position++)]!
    while (digit >= FINAL_BASE) {
      quotient = quotient * CONTINUATION_BASE + digit - FINAL_BASE
      digit = DIGIT_BY_CHAR_CODE[encodedText.charCodeAt(position++)]!
    }
    return quotient * FINAL_BASE + digit
  }
}
