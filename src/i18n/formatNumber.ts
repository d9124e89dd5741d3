export function formatDecimal(
  value: number,
  language: string,
  fractionDigitCount = 1
): string {
  return value.toLocaleString(language, {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  })
}

/** Formats a `ratio` of 0.9 as "90%". */
export function formatPercent(ratio: number, language: string): string {
  return ratio.toLocaleString(language, { style: 'percent' })
}
