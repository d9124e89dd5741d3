import { splitSentences } from '@/features/playback/speech-text/splitSentences'

/** Enough preceding text to recognize an abbreviation. */
const CONTEXT_LENGTH = 100

/** A longer insertion is pasted text, which the user has not reviewed yet. */
const MAX_INSERTION_LENGTH = 80

/** The splitter accepts a boundary only before the start of another sentence. */
const SENTINEL_SENTENCE = 'A'

/**
 * Returns the length of the finished sentences at the start of `text`, or 0
 * unless appending to `previousText` has just finished one.
 */
export function getFinishedLength(previousText: string, text: string): number {
  const insertionLength = text.length - previousText.length
  if (
    insertionLength <= 0 ||
    insertionLength > MAX_INSERTION_LENGTH ||
    // A keyboard's double-space shortcut replaces the last space with ". ".
    !text.startsWith(previousText.trimEnd())
  ) {
    return 0
  }

  const offset = Math.max(0, previousText.length - CONTEXT_LENGTH)
  const [, ...laterSentences] = splitSentences(
    text.slice(offset) + SENTINEL_SENTENCE
  )
  const unfinishedSentence = laterSentences.at(-1)
  if (!unfinishedSentence) return 0

  const finishedLength = offset + unfinishedSentence.startIndex
  return finishedLength >= previousText.length ? finishedLength : 0
}
