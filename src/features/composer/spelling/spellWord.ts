import type { Language } from '@/i18n/languages'
import { SPELLING_ALPHABETS, type SpellingAlphabet } from './spellingAlphabets'

/** The engine pauses at a comma. */
const SEPARATOR = ', '
const CHARACTER_PATTERN = /\P{M}\p{M}*/gu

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
