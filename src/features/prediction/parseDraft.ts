import type { Draft } from './types'
import { getSearchKey, getWordKey, splitContexts, splitWords } from './words'

/** Bounds the work per keystroke, whatever the length of the draft. */
const MAX_CONTEXT_LENGTH = 200
// The apostrophe of an unfinished contraction, as in "don'", belongs to the word.
const WORD_REMAINDER_PATTERN = /^['’‘]?$/

export interface ParsedDraft {
  /** The part of the current word before the cursor, as typed. Empty between words. */
  prefix: string
  /** The search key of `prefix`. */
  searchKey: string
  /** The current sentence up to `prefix`, as typed. */
  contextText: string
  /** The word keys of `contextText`. Empty at the start of a sentence. */
  contextKeys: string[]
}

function getTrailingWord(text: string): string {
  const lastWord = splitWords(text).at(-1)
  if (lastWord === undefined) {
    return ''
  }
  const trailingText = text.slice(text.lastIndexOf(lastWord))
  return WORD_REMAINDER_PATTERN.test(trailingText.slice(lastWord.length))
    ? trailingText
    : ''
}

function getTextBefore(text: string, endIndex: number): string {
  return text.slice(Math.max(0, endIndex - MAX_CONTEXT_LENGTH), endIndex)
}

/** A text input reports text and selection separately, so the cursor can be out of range. */
export function clampCursorIndex({ text, cursorIndex }: Draft): number {
  return Math.max(0, Math.min(cursorIndex, text.length))
}

export function parseDraft(draft: Draft): ParsedDraft {
  const cursorIndex = clampCursorIndex(draft)
  const prefix = getTrailingWord(getTextBefore(draft.text, cursorIndex))
  const precedingText = getTextBefore(draft.text, cursorIndex - prefix.length)
  const contextText = splitContexts(precedingText).at(-1) ?? ''
  return {
    prefix,
    searchKey: getSearchKey(prefix),
    contextText,
    contextKeys: splitWords(contextText).map(getWordKey),
  }
}
