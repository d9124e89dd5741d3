import type { Draft } from '@/features/prediction'

/** A dead key or an input method rewrites the last character: `´` to `é`. */
function isComposition(word: string, editedWord: string): boolean {
  return editedWord.startsWith(word.slice(0, -1)) && /[^ -~]$/.test(editedWord)
}

/**
 * True when `editedText` respells the word before the cursor of `draft`. Adding
 * or removing text at the cursor is never an autocorrection, because typing,
 * dictation and pasting look the same. Neither is a changed number.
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
  return (
    !editedWord.startsWith(word) &&
    !word.startsWith(editedWord) &&
    !/\d/.test(editedWord) &&
    !isComposition(word, editedWord)
  )
}
