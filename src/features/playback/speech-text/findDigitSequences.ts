import type { TextRange } from '@/utils/TextRange'
import { isQuantity } from './isQuantity'
import type { Replacement } from './replacements'

const MIN_DIGIT_COUNT = 5

/** Digits that are not part of a time, a slashed date or a number with commas. */
const DIGIT_GROUP = String.raw`(?<!\d[:/,]?)\d+(?![:/,]?\d)`

const GROUP_SEPARATOR = String.raw`(?:[-–‑. \u00A0\u202F]|\)[- ]?| ?\()`

/** Not after a decimal point. Includes the bracket before an area code. */
const SEQUENCE_START = String.raw`(?<!\d\.)(?:\((?=\d+\)[- ]?\d))?`

/** Digit groups joined as in "(202) 555-0147" or "4111 1111 1111 1111". */
const SEQUENCE_PATTERN = new RegExp(
  `${SEQUENCE_START}${DIGIT_GROUP}(?:${GROUP_SEPARATOR}${DIGIT_GROUP})*`,
  'g'
)

function findRanges(text: string, pattern: RegExp, offset = 0): TextRange[] {
  return [...text.matchAll(pattern)].map((match) => ({
    start: offset + match.index,
    end: offset + match.index + match[0].length,
  }))
}

/** Splits into fours, as on a card, or else into threes, never leaving one digit. */
function splitDigitGroup(digits: string): string[] {
  const pattern = digits.length % 4 === 0 ? /\d{4}/g : /\d{4}$|\d{1,3}/g
  return digits.match(pattern) ?? []
}

/** "202-5550147" becomes "2 0 2, 5 5 5, 0 1 4 7". The engine pauses at commas. */
export function separateDigits(sequence: string): string {
  return (sequence.match(/\d+/g) ?? [])
    .flatMap(splitDigitGroup)
    .map((group) => [...group].join(' '))
    .join(', ')
}

/** Finds phone numbers, card numbers and codes, to be read digit by digit. */
export function findDigitSequences(sentence: string): Replacement[] {
  const getText = ({ start, end }: TextRange): string =>
    sentence.slice(start, end)
  const isQuantityAt = (range: TextRange): boolean =>
    isQuantity(
      getText(range),
      sentence.slice(0, range.start),
      sentence.slice(range.end)
    )

  /** A space may also separate unrelated numbers, as in "$12.50 481902". */
  function splitUnrelatedNumbers(range: TextRange): TextRange[] {
    const parts = findRanges(getText(range), /[^ ]+/g, range.start)
    return parts.some(isQuantityAt) ? parts : [range]
  }

  function createReplacement(range: TextRange): Replacement {
    // The spaces keep the digits of "AB12345C" apart from its letters.
    const prefix = /\p{L}/u.test(sentence.charAt(range.start - 1)) ? ' ' : ''
    const suffix = /\p{L}/u.test(sentence.charAt(range.end)) ? ' ' : ''
    return { ...range, text: prefix + separateDigits(getText(range)) + suffix }
  }

  return findRanges(sentence, SEQUENCE_PATTERN)
    .flatMap(splitUnrelatedNumbers)
    .filter(
      (range) => getText(range).replace(/\D/g, '').length >= MIN_DIGIT_COUNT
    )
    .filter((range) => !isQuantityAt(range))
    .map(createReplacement)
}
