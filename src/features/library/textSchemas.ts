import { z } from 'zod'

/** The limit of a phrase's label and of a recording's title. */
export const MAX_TITLE_LENGTH = 80

// Pasted text can hold U+0000 or half of a surrogate pair. Both are invisible,
// and neither survives SQLite or the sync server.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu

export function sanitizeText(text: string): string {
  return text
    .replace(UNSTORABLE_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim()
}

export const sanitizedTextSchema = z.string().overwrite(sanitizeText)
