import { clampCursorIndex, parseDraft } from './parseDraft'
import type { Draft } from './types'

const WORD_TAIL_PATTERN = /^(?:['’]?[\p{L}\p{N}\p{M}])*/u
// The start of the draft, a space, a hyphen, a slash, or an opening bracket or quotation mark.
const WORD_SEPARATOR_PATTERN = /(?:(?:^|\s)["']?|[-/([{“‘„¿¡])$/
const CLOSING_PUNCTUATION_PATTERN = /^[.,!?:;…)\]}”’'。，、！？،؟।]/
const FRENCH_SPACED_PUNCTUATION_PATTERN = /^[?!:;]/
const FRENCH_TAG_PATTERN = /^fra?(?:[-_]|$)/i

/** Replaces the word at the cursor with `word`, then a space unless punctuation follows. */
export function applyWordSuggestion(draft: Draft, word: string): Draft {
  const cursorIndex = clampCursorIndex(draft)
  const { prefix } = parseDraft(draft)
  const textBefore = draft.text.slice(0, cursorIndex - prefix.length)
  const remainder = draft.text.slice(cursorIndex)
  const textAfter = prefix
    ? remainder.replace(WORD_TAIL_PATTERN, '')
    : remainder

  const leadingSpace =
    prefix || WORD_SEPARATOR_PATTERN.test(textBefore.slice(-2)) ? '' : ' '
  const trailingSpace = CLOSING_PUNCTUATION_PATTERN.test(textAfter) ? '' : ' '
  const head = textBefore + leadingSpace + word + trailingSpace
  return { text: head + textAfter.replace(/^ /, ''), cursorIndex: head.length }
}

/**
 * Handles the first edit after a selection. `appliedDraft` is the result of `applyWordSuggestion`
 * and `nextText` is the input's new text. Returns the draft without the added space if the edit
 * inserted punctuation at the cursor, and null for any other edit.
 */
export function removeSpaceBeforePunctuation(
  appliedDraft: Draft,
  nextText: string,
  languageTag: string
): Draft | null {
  const head = appliedDraft.text.slice(0, appliedDraft.cursorIndex)
  const tail = appliedDraft.text.slice(appliedDraft.cursorIndex)
  const insertion = nextText.slice(head.length, nextText.length - tail.length)
  const isPunctuationAfterSpace =
    head.endsWith(' ') &&
    nextText === head + insertion + tail &&
    CLOSING_PUNCTUATION_PATTERN.test(insertion)
  const isSpaceRequired =
    FRENCH_TAG_PATTERN.test(languageTag) &&
    FRENCH_SPACED_PUNCTUATION_PATTERN.test(insertion)
  if (!isPunctuationAfterSpace || isSpaceRequired) {
    return null
  }

  const punctuatedHead = head.slice(0, -1) + insertion
  // Inside the draft, the space still has to separate the next word.
  const separator = /^\S/.test(tail) ? ' ' : ''
  return {
    text: punctuatedHead + separator + tail,
    cursorIndex: punctuatedHead.length,
  }
}
