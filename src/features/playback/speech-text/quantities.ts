const YEAR = String.raw`(?:1[89]|20)\d\d`
const MONTH = String.raw`(?:0?[1-9]|1[0-2])`
const DAY = String.raw`(?:0?[1-9]|[12]\d|3[01])`
const DAY_AND_MONTH = `(?:${DAY}[-./]${MONTH}|${MONTH}[-./]${DAY})`

const CURRENCY = String.raw`(?:\p{Sc}|USD|EUR|GBP|CAD|AUD|CHF|INR|\bRs\.?)`
const UNIT = String.raw`(?:[%円元]|(?:dollars?|euros?|pounds|livres|francs|pesos|rupees|bucks|quid|yen|miles|units|km|kg|mg|mcg|ml|kWh|IU|UI)\b)`
const AMOUNT = String.raw`(?:\d{1,3}(?:\s\d{3})+|\d+)(?:[.,]\d+)*`

const QUANTITY = [
  `${YEAR}[-./]${MONTH}[-./]${DAY}`,
  // A British sort code has the format of a short date.
  String.raw`(?<!sort ?code\D{0,5})${DAY_AND_MONTH}[-./](?:${YEAR}|\d\d)`,
  // "10:30" or "9 am"
  String.raw`\d\d?(?::\d\d)+|\d\d?(?=\s?[ap]\.?m\b)`,
  // "120/80" or "09/2028"
  String.raw`(?:[1-9]?\d\d?|${YEAR})/(?:\d{1,3}|${YEAR})`,
  // "12500.5", "1.250,50" or "1,250,000.75"
  String.raw`\d+\.\d+|[\d.]+,\d\d?|\d{1,3}(?:,\d+)+(?:\.\d+)?`,
  // "$12500" or "12 500 km"
  String.raw`(?<=${CURRENCY}\s?)${AMOUNT}(?:[-–]${AMOUNT})?`,
  String.raw`${AMOUNT}(?:[-–]${AMOUNT})?(?=\s?(?:${UNIT}|${CURRENCY}(?!\w)))`,
].join('|')

/** One quantity or a range of two, unless joined to more digits as in "06.12.34.56.78". */
const QUANTITY_PATTERN = new RegExp(
  String.raw`(?=\d)(?<!\d[-./]?)(?:${QUANTITY})(?:[-–](?:${QUANTITY}))?(?![-./]?\d)`,
  'giu'
)

const YEAR_PATTERN = new RegExp(`^${YEAR}$`)
const SPACED_DATE_PATTERN = new RegExp(
  `^(?:${DAY} ${MONTH} ${YEAR}|${MONTH} ${DAY} ${YEAR}|${YEAR} ${MONTH} ${DAY})$`
)

/** Overwrites each date, time, ratio, decimal, price and measure. Indexes are unchanged. */
export function maskQuantities(text: string): string {
  return text.replace(QUANTITY_PATTERN, (match) => '_'.repeat(match.length))
}

/** "1990-1995", "2023–24", or the end of "March 4 1971". */
function hasOnlyYearsAndDay(groups: readonly string[]): boolean {
  const otherGroups = groups.filter((group) => !YEAR_PATTERN.test(group))
  return otherGroups.join('').length <= 2
}

/** "125-175", "500-1000" or "37.5-38", but not the phone number "555-1230". */
function isRange(sequence: string): boolean {
  const [, from, to] = /^(\d+) ?[-–] ?(\d+)$/.exec(sequence) ?? []
  if (!from || !to) return /^\d\d?(\.\d\d?)?[-–]\d\d?(\.\d\d?)?$/.test(sequence)

  const step = from.length === to.length ? 5 : 10
  const isRound = (bound: string): boolean =>
    bound.length <= 2 || Number(bound) % step === 0
  return Number(from) < Number(to) && isRound(from) && isRound(to)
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
 * True for the quantities that `maskQuantities` leaves because a phone number
 * can contain them. `sequence` is a whole sequence of five or more digits.
 */
export function isQuantity(sequence: string): boolean {
  return (
    SPACED_DATE_PATTERN.test(sequence) ||
    hasOnlyYearsAndDay(sequence.match(/\d+/g) ?? []) ||
    isRange(sequence) ||
    sequence.split(/ ?[-–] ?/).every(hasThousandsSeparators)
  )
}
