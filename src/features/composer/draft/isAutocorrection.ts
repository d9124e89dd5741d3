import type { Draft } from '@/features/prediction'

/**
 * True when `editedText` respells the word before the cursor of `draft`. Adding
 * or removing text at the cursor is never an autocorrection, because typing,
 * dictation and pasting look the same.
 */
export function isAutocorrection(
  { text, cursorIndex }: Draft,
  editedText: string
): boolean {
  const wordIndex = text.slice(0, cursorIndex).lastIndexOf(' ') + 1
  const prefix = text.slice(0, wordIndex)
  const suffix = text.slice(cursorIndex)
  if (!editedText.startsWith(prefix) || !editedText.endsWith(suffix))
    return false

  const word = text.slice(wordIndex, cursorIndex)
  const editedWord = editedText.slice(
    wordIndex,
    editedText.length - suffix.length
  )
  return !editedWord.startsWith(word) && !word.startsWith(editedWord)
}
