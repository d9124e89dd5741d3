const YEAR = /^(1[89]|20)\d\d$/
const DECIMAL = /^\d+\.\d+$/
const MAX_DAY = 31
const MAX_MONTH = 12

const QUANTITY_PREFIX = /(\p{Sc}|\b(USD|EUR|GBP|CAD|AUD|CHF))\s?$/iu
const QUANTITY_SUFFIX =
  /^\s?(\p{Sc}(?!\d)|%|(USD|EUR|GBP|CAD|AUD|CHF|dollars?|euros?|pounds?|miles|km|kg|mg|mcg|ml|IU|units|[ap]m)(?!\p{L}))/iu

function isDayAndMonth(first: number, second: number): boolean {
  const smaller = Math.min(first, second)
  return (
    smaller >= 1 && smaller <= MAX_MONTH && Math.max(first, second) <= MAX_DAY
  )
}

/** "2027-01-08", "8.1.2027" or "08-01-27". */
function isDate(sequence: string): boolean {
  const match =
    /^(?:1[89]|20)\d\d[-. ](\d\d?)[-. ](\d\d?)$/.exec(sequence) ??
    /^(\d\d?)[-. ](\d\d?)[-. ](?:1[89]|20)\d\d$/.exec(sequence) ??
    /^(\d\d?)[-.](\d\d?)[-.]\d\d$/.exec(sequence)
  return match !== null && isDayAndMonth(Number(match[1]), Number(match[2]))
}

/** "1990-1995", "2023–24", or the end of "March 4 1971". */
function hasOnlyYearsAndDay(groups: readonly string[]): boolean {
  const otherGroups = groups.filter((group) => !YEAR.test(group))
  return (
    groups.length > 1 &&
    otherGroups.length < groups.length &&
    otherGroups.join('').length <= 2
  )
}

/** "500-1000", "2.5-10.5" or "9.30-10.15". */
function isRange(sequence: string): boolean {
  const match = /^([1-9]\d?|[1-9]\d*0)[-–]([1-9]\d*0)$/.exec(sequence)
  const isRoundRange = match !== null && Number(match[1]) < Number(match[2])
  return isRoundRange || /^\d\d?\.\d\d?[-–]\d\d?(\.\d\d?)?$/.test(sequence)
}

/** "1.250.000" or "12 500". A code such as "481 902" has three leading digits. */
function hasThousandsSeparators(sequence: string): boolean {
  return (
    /^[1-9]\d{0,2}([.\u00A0\u202F]\d{3}){1,3}$/.test(sequence) ||
    /^[1-9]\d?( \d{3}){1,2}$/.test(sequence) ||
    /^[1-9]\d{0,2}( \d{3})* 000$/.test(sequence)
  )
}

/**
 * True when the engine should read `sequence` as written: a price, measure,
 * decimal, date, year or range. `before` and `after` are the adjacent text.
 */
export function isQuantity(
  sequence: string,
  before: string,
  after: string
): boolean {
  return (
    QUANTITY_PREFIX.test(before) ||
    QUANTITY_SUFFIX.test(after) ||
    DECIMAL.test(sequence) ||
    isDate(sequence) ||
    hasOnlyYearsAndDay(sequence.match(/\d+/g) ?? []) ||
    isRange(sequence) ||
    hasThousandsSeparators(sequence)
  )
}
