import { findSpellableWords } from './findSpellableWords'
import { spellWord } from './spellWord'

it.each([
  ['Ada', 'en', 'A as in Alpha, D as in Delta, A as in Alpha'],
  [
    'Zoe\u0308',
    'en',
    'Z as in Zulu, O as in Oscar, E as in Echo with two dots',
  ],
  ['4819', 'en', '4, 8, 1, 9'],
  [
    'a_1@b.c',
    'en',
    'A as in Alpha, underscore, 1, at sign, B as in Bravo, dot, C as in Charlie',
  ],
  [
    'Çé',
    'fr',
    'C comme Célestin avec une cédille, E comme Eugène avec un accent aigu',
  ],
  ['@œ-', 'fr', 'arobase, E dans l’O, tiret'],
  ['한글', 'en', '한, 글'],
] as const)('spells %s in %s', (word, language, expectedText) => {
  expect(spellWord(word, language)).toBe(expectedText)
})

it('lists each word once, without its outer punctuation', () => {
  expect(
    findSpellableWords('“O’Neil”, O’Neil (al@example.com) – 481902.')
  ).toEqual(['O’Neil', 'al@example.com', '481902'])
})
