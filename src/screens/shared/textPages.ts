import type { TextRange } from '@/utils/TextRange'

/** Bounds the text that one row lays out, whatever the length of the line. */
const PAGE_LENGTH = 300
const EXCERPT_LENGTH = 60
const MAX_WORD_LENGTH = 40

/** Moves `index` forward until it splits neither a word nor a surrogate pair. */
function findBreakIndex(text: string, index: number): number {
  if (index === 0) return 0
  if (index + MAX_WORD_LENGTH >= text.length) return text.length

  const spaceOffset = text
    .slice(index - 1, index + MAX_WORD_LENGTH)
    .search(/\s/)
  if (spaceOffset >= 0) return index + spaceOffset
  return /[\uDC00-\uDFFF]/.test(text.charAt(index)) ? index + 1 : index
}

function getPage(text: string, pageIndex: number): TextRange {
  return {
    start: findBreakIndex(text, pageIndex * PAGE_LENGTH),
    end: findBreakIndex(text, (pageIndex + 1) * PAGE_LENGTH),
  }
}

/** Returns the page that holds `characterIndex`, in constant time. */
export function findPage(text: string, characterIndex: number): TextRange {
  const pageIndex = Math.floor(characterIndex / PAGE_LENGTH)
  const page = getPage(text, pageIndex)
  return characterIndex < page.start ? getPage(text, pageIndex - 1) : page
}

export function splitPages(text: string): string[] {
  return Array.from(
    { length: Math.ceil(text.length / PAGE_LENGTH) },
    (_, pageIndex) => {
      const { start, end } = getPage(text, pageIndex)
      return text.slice(start, end)
    }
  ).filter((pageText) => pageText !== '')
}

/** Returns the start of `text`, for a title or an accessible name. */
export function getExcerpt(text: string): string {
  const endIndex = findBreakIndex(text, EXCERPT_LENGTH)
  return endIndex < text.length ? `${text.slice(0, endIndex).trimEnd()}…` : text
}
