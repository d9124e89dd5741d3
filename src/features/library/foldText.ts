/** Characters that Unicode decomposition leaves unchanged. */
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
}

const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g'
)

// Keyboards disagree on the apostrophe, and a fast typist omits it.
const MARKS_AND_APOSTROPHES = /[\p{Mn}'‘’ʼ]/gu

/** Removes the differences that search ignores: case, accents and ligatures. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_APOSTROPHES, '')
    .replace(REPLACED_CHARACTERS, (match) => REPLACEMENTS[match] ?? match)
}
