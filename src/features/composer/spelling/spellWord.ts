import type { Language } from '@/i18n/languages'
import { SPELLING_ALPHABETS, type SpellingAlphabet } from './spellingAlphabets'

/** The engine pauses at a comma. */
const SEPARATOR = ', '
const CHARACTER_PATTERN = /\P{M}\p{M}*/gu
const SINGLE_CHARACTER_PATTERN = /^\P{M}\p{M}*$/u
const LETTER_NAME_PATTERN = /^[A-Z] (as in|comme) \p{Lu}/u

/** Enough parts to distinguish a spelling from a sentence. */
const SAMPLED_PART_COUNT = 3

const CHARACTER_NAMES = new Set(
  Object.values(SPELLING_ALPHABETS).flatMap(({ characterNames }) =>
    Object.values(characterNames)
  )
)

/** A digit, or a character with no wording, is left for the engine to name. */
function getCharacterName(
  character: string,
  { characterNames, accentNames }: SpellingAlphabet
): string {
  const [baseCharacter = '', ...marks] = character
    .toLowerCase()
    .normalize('NFD')
  const names = [
    characterNames[baseCharacter],
    ...marks.map((mark) => accentNames[mark]),
  ]
  return names.includes(undefined) ? character : names.join(' ')
}

/** "Al4" becomes "A as in Alpha, L as in Lima, 4". */
export function spellWord(word: string, language: Language): string {
  return (word.normalize('NFC').match(CHARACTER_PATTERN) ?? [])
    .map((character) =>
      getCharacterName(character, SPELLING_ALPHABETS[language])
    )
    .join(SEPARATOR)
}

/** Recognizes the output of `spellWord` from its text, which is all that History has. */
export function isSpelling(text: string): boolean {
  return text
    .split(SEPARATOR, SAMPLED_PART_COUNT)
    .every(
      (part) =>
        CHARACTER_NAMES.has(part) ||
        LETTER_NAME_PATTERN.test(part) ||
        SINGLE_CHARACTER_PATTERN.test(part)
    )
}
