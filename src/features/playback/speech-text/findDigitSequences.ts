import { isQuantity, maskQuantities } from './quantities'
import type { Replacement } from './replacements'

const MIN_DIGIT_COUNT = 5

/** Zero to nine in Arabic, Persian, Devanagari, Bengali, Thai and full width. */
const NON_ASCII_DIGITS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10].flatMap(
  (zeroCode) =>
    Array.from({ length: 10 }, (_, value) =>
      String.fromCharCode(zeroCode + value)
    )
)
const NON_ASCII_DIGIT_PATTERN = new RegExp(
  `[${NON_ASCII_DIGITS.join('')}]`,
  'g'
)

const OPENING_BRACKET = String.raw`\((?=\d+\) ?-? ?\d)`
const SPACED_DASH = '(?: [-‑–—] ?|[-‑–—] )'
const SEPARATOR = [
  '[-‑–—－./\u00A0\u202F]',
  ' {1,2}',
  String.raw`\) ?-? ?`,
  ` ?${OPENING_BRACKET}`,
  // Beside a shorter group, as in "Room 214 - 12 people", it is punctuation.
  String.raw`(?<=\d{3})${SPACED_DASH}(?=\d{3})`,
].join('|')

const SEQUENCE_PATTERN = new RegExp(
  [
    // "06 - 12 - 34 - 56 - 78". Three pairs may be a date.
    String.raw`\d\d(?:${SPACED_DASH}\d\d){3,}(?!\d)`,
    // "(202) 555-0147" or "4111 1111 1111 1111"
    String.raw`(?:${OPENING_BRACKET})?\d+(?:(?:${SEPARATOR})\d+)*`,
  ].join('|'),
  'g'
)

function convertDigitsToAscii(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) =>
    String(NON_ASCII_DIGITS.indexOf(digit) % 10)
  )
}

/** Splits into fours, as on a card, or else into threes, never leaving one digit. */
function splitDigitGroup(digits: string): string[] {
  const pattern = digits.length % 4 === 0 ? /\d{4}/g : /\d{4}$|\d{1,3}/g
  return digits.match(pattern) ?? []
}

/** "202-5550147" becomes "2 0 2, 5 5 5, 0 1 4 7". The engine pauses at commas. */
function separateDigits(sequence: string): string {
  return (sequence.match(/\d+/g) ?? [])
    .flatMap(splitDigitGroup)
    .map((group) => [...group].join(' '))
    .join(', ')
}

function createReplacement(
  sentence: string,
  match: RegExpExecArray
): Replacement {
  const start = match.index
  const end = start + match[0].length
  // Without a space, the engine reads "AB1" as one word and "2,4" as one number.
  const prefix = /[\p{L},:]/u.test(sentence.charAt(start - 1)) ? ' ' : ''
  const suffix = /\p{L}/u.test(sentence.charAt(end)) ? ' ' : ''
  return { start, end, text: prefix + separateDigits(match[0]) + suffix }
}

/** Finds phone numbers, card numbers and codes, to be read digit by digit. */
export function findDigitSequences(sentence: string): Replacement[] {
  const maskedText = maskQuantities(convertDigitsToAscii(sentence))
  return [...maskedText.matchAll(SEQUENCE_PATTERN)]
    .filter(
      ([sequence]) =>
        sequence.replace(/\D/g, '').length >= MIN_DIGIT_COUNT &&
        !isQuantity(sequence)
    )
    .map((match) => createReplacement(sentence, match))
}
