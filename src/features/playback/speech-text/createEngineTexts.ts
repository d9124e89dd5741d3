import type { Pronunciation } from '@/features/settings/settingsSchema'
import type { TextRange } from '@/utils/TextRange'
import { findDigitSequences } from './findDigitSequences'
import { findPronunciations } from './findPronunciations'
import {
  applyReplacements,
  mapToSourceRange,
  type Replacement,
} from './replacements'
import { splitSentences } from './splitSentences'

/** The text of one utterance. */
export interface EngineText {
  text: string
  /** Maps a word that the engine reports to the text as it was typed. */
  getSourceRange: (engineRange: TextRange) => TextRange
}

function shiftRange({ start, end }: TextRange, offset: number): TextRange {
  return { start: start + offset, end: end + offset }
}

/** Of two overlapping matches the earlier wins, and the user's wins a tie. */
function findReplacements(
  sentence: string,
  pronunciations: readonly Pronunciation[]
): Replacement[] {
  const candidates = [
    ...findPronunciations(sentence, pronunciations),
    ...findDigitSequences(sentence),
  ].sort((first, second) => first.start - second.start)

  const replacements: Replacement[] = []
  for (const candidate of candidates) {
    if (candidate.start >= (replacements.at(-1)?.end ?? 0))
      replacements.push(candidate)
  }
  return replacements
}

/** Lazily converts typed text into the utterances that the engine receives. */
export function* createEngineTexts(
  sourceText: string,
  pronunciations: readonly Pronunciation[]
): Generator<EngineText> {
  for (const sentence of splitSentences(sourceText)) {
    const replacements = findReplacements(sentence.text, pronunciations)
    // Replacements can lengthen a sentence past the limit, so it is split again.
    for (const part of splitSentences(
      applyReplacements(sentence.text, replacements)
    )) {
      yield {
        text: part.text,
        getSourceRange: (engineRange) => {
          const range = mapToSourceRange(
            shiftRange(engineRange, part.startIndex),
            replacements
          )
          return shiftRange(range, sentence.startIndex)
        },
      }
    }
  }
}
