import type { Language } from '@/i18n/languages'

export interface SpellingAlphabet {
  /** The wording of each lower-case letter and of each symbol. */
  characterNames: Record<string, string>
  /** The wording that follows a letter, for each combining mark. */
  accentNames: Record<string, string>
}

function createLetterNames(
  connector: string,
  codeWords: string
): Record<string, string> {
  return Object.fromEntries(
    codeWords.split(/\s+/).map((codeWord) => {
      const letter = codeWord.charAt(0)
      return [letter.toLowerCase(), `${letter} ${connector} ${codeWord}`]
    })
  )
}

export const SPELLING_ALPHABETS: Record<Language, SpellingAlphabet> = {
  en: {
    characterNames: {
      ...createLetterNames(
        'as in',
        `Alpha Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliet Kilo Lima
        Mike November Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey
        X-ray Yankee Zulu`
      ),
      æ: 'A and E joined',
      œ: 'O and E joined',
      ø: 'O with a stroke',
      ł: 'L with a stroke',
      ß: 'sharp S',
      '@': 'at sign',
      '.': 'dot',
      ',': 'comma',
      '-': 'hyphen',
      '–': 'dash',
      _: 'underscore',
      "'": 'apostrophe',
      '’': 'apostrophe',
      '/': 'slash',
      '\\': 'backslash',
      ':': 'colon',
      ';': 'semicolon',
      '+': 'plus sign',
      '=': 'equals sign',
      '#': 'hash',
      '*': 'star',
      '&': 'ampersand',
      '%': 'percent sign',
      $: 'dollar sign',
      '£': 'pound sign',
      '€': 'euro sign',
      '?': 'question mark',
      '!': 'exclamation mark',
      '(': 'open bracket',
      ')': 'close bracket',
      '~': 'tilde',
    },
    accentNames: {
      '\u0300': 'with a grave accent',
      '\u0301': 'with an acute accent',
      '\u0302': 'with a circumflex',
      '\u0303': 'with a tilde',
      '\u0304': 'with a macron',
      '\u0308': 'with two dots',
      '\u030A': 'with a ring',
      '\u030C': 'with a caron',
      '\u0327': 'with a cedilla',
    },
  },
  fr: {
    characterNames: {
      ...createLetterNames(
        'comme',
        `Anatole Berthe Célestin Désiré Eugène François Gaston Henri Irma Joseph
        Kléber Louis Marcel Nicolas Oscar Pierre Quintal Raoul Suzanne Thérèse
        Ursule Victor William Xavier Yvonne Zoé`
      ),
      æ: 'E dans l’A',
      œ: 'E dans l’O',
      ø: 'O barré',
      ł: 'L barré',
      ß: 'eszett',
      '@': 'arobase',
      '.': 'point',
      ',': 'virgule',
      '-': 'tiret',
      '–': 'tiret',
      _: 'tiret bas',
      "'": 'apostrophe',
      '’': 'apostrophe',
      '/': 'barre oblique',
      '\\': 'barre oblique inversée',
      ':': 'deux-points',
      ';': 'point-virgule',
      '+': 'signe plus',
      '=': 'signe égal',
      '#': 'dièse',
      '*': 'étoile',
      '&': 'esperluette',
      '%': 'pour cent',
      $: 'symbole dollar',
      '£': 'symbole livre',
      '€': 'symbole euro',
      '?': 'point d’interrogation',
      '!': 'point d’exclamation',
      '(': 'parenthèse ouvrante',
      ')': 'parenthèse fermante',
      '~': 'tilde',
    },
    accentNames: {
      '\u0300': 'avec un accent grave',
      '\u0301': 'avec un accent aigu',
      '\u0302': 'avec un accent circonflexe',
      '\u0303': 'avec un tilde',
      '\u0304': 'avec un macron',
      '\u0308': 'avec un tréma',
      '\u030A': 'avec un rond en chef',
      '\u030C': 'avec un caron',
      '\u0327': 'avec une cédille',
    },
  },
}
