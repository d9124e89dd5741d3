import { compareStrings } from '@/features/voices/compareStrings'
import type { LicenseCatalog, LicenseGroup } from '@/screens/licenses/types'
import type { Credit } from './Credit'

const PARAGRAPH_BREAK = /\n\s*\n|\n(?=\s*Copyright (?:\([cC]\)|©|\d))/
const HORIZONTAL_RULE = /^\s*[-=*]{3,}\s*$/gm

/** Removes hard line wraps, so that the text fits any screen width. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(HORIZONTAL_RULE, '\n')
    .split(PARAGRAPH_BREAK)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
}

/** Sorts by name, and keeps one of several versions that have the same text. */
function sortUniqueCredits(credits: Credit[]): Credit[] {
  const creditsByKey = new Map(
    credits.map((credit) => [`${credit.name}\n${credit.text}`, credit])
  )
  return [...creditsByKey.values()].sort((left, right) =>
    compareStrings(left.name.toLowerCase(), right.name.toLowerCase())
  )
}

export function createCatalog(
  groups: [LicenseGroup, Credit[]][]
): LicenseCatalog {
  const paragraphs: string[] = []

  function internParagraph(paragraph: string): number {
    if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph)
    return paragraphs.indexOf(paragraph)
  }

  const entries = groups.flatMap(([group, credits]) =>
    sortUniqueCredits(credits).map(({ name, license, text }) => ({
      group,
      name,
      license,
      paragraphIndexes: splitParagraphs(text).map(internParagraph),
    }))
  )
  return { entries, paragraphs }
}
