import type { UserTextSource } from '../types'

export const MAX_INDEXED_HISTORY_LINES = 3000
/** Bounds the memory of one source. Older lines beyond it are not indexed. */
export const MAX_INDEXED_CHARACTERS = 500_000
/** The length of the longest phrase. A longer line is pasted text, and is not indexed. */
export const MAX_LINE_LENGTH = 2000

export interface SourceSettings {
  maxLineCount: number
  /** The weight of the source's word frequencies, where the model has weight 1. */
  frequencyWeight: number
  /** False for text that the user saved in order to say it again. */
  omitsSensitiveLines: boolean
}

export const SOURCE_SETTINGS: Record<UserTextSource, SourceSettings> = {
  phrases: {
    maxLineCount: 10_000,
    frequencyWeight: 0.04,
    omitsSensitiveLines: false,
  },
  transcript: {
    maxLineCount: 2000,
    frequencyWeight: 0.06,
    omitsSensitiveLines: true,
  },
  history: {
    maxLineCount: MAX_INDEXED_HISTORY_LINES,
    frequencyWeight: 0.06,
    omitsSensitiveLines: true,
  },
}
