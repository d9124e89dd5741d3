import { MAX_TITLE_LENGTH, sanitizeText } from '@/features/library/textSchemas'

/** Starts with a letter, so that "Meeting 12.30" keeps its minutes. */
const FILE_EXTENSION = /\.[a-z][a-z\d]{2,3}$/i

// Hermes has no Intl.Segmenter. This keeps flags, combining marks, skin tones
// and joined emoji whole.
const GRAPHEME =
  /\p{Regional_Indicator}{2}|.(?:\p{M}|\p{Emoji_Modifier}|\u200d.)*/gu

function truncateText(text: string, maxLength: number): string {
  let truncatedText = ''
  for (const grapheme of text.match(GRAPHEME) ?? []) {
    if (truncatedText.length + grapheme.length > maxLength) break
    truncatedText += grapheme
  }
  return truncatedText.trimEnd()
}

/** Returns a valid recording title, or null when `fileName` contains none. */
export function getImportTitle(fileName: string | null): string | null {
  const baseName = sanitizeText(fileName ?? '')
    .replace(FILE_EXTENSION, '')
    .replace(/\s+/g, ' ')
  return truncateText(baseName, MAX_TITLE_LENGTH) || null
}
