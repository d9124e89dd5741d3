import { hasUpperCase } from '@/features/prediction/words'
import type { Corpus } from './corpora'
import { addCount } from './counts'

const WORD_KEY_PATTERN = /^[a-z]{1,20}(?:'[a-z]+)?$/
const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz'"]
/** The evidence of correct spelling that one occurrence gives. */
const EVIDENCE_BY_QUALITY: Record<Corpus['quality'], number> = {
  verified: 3,
  proofread: 1,
  unedited: 0,
}
const TRUSTED_EVIDENCE = 3
/** The minimum of occurrences plus evidence for a word that is not trusted. */
const MIN_SUPPORT = 4
/** An untrusted word is a typo if a word one edit away is this many times as frequent. */
const TYPO_FREQUENCY_RATIO = 8
// Titles and brands capitalize ordinary words, so a capital needs a clear majority.
const LOWER_CASE_VOTE_WEIGHT = 4
const UNEDITED_VOTE_WEIGHT = 0.05

interface WordStatistics {
  count: number
  evidence: number
  votesBySpelling: Map<string, number>
}

type Lexicon = Map<string, WordStatistics>

function getVoteWeight(spelling: string, quality: Corpus['quality']): number {
  if (quality === 'unedited') {
    return UNEDITED_VOTE_WEIGHT
  }
  return hasUpperCase(spelling) ? 1 : LOWER_CASE_VOTE_WEIGHT
}

function addSentence(
  lexicon: Lexicon,
  sentence: readonly string[],
  quality: Corpus['quality']
): void {
  const isCased = sentence.some(hasUpperCase)
  sentence.forEach((spelling, position) => {
    const key = spelling.toLowerCase()
    const word: WordStatistics = lexicon.get(key) ?? {
      count: 0,
      evidence: 0,
      votesBySpelling: new Map(),
    }
    lexicon.set(key, word)
    word.count++
    word.evidence += EVIDENCE_BY_QUALITY[quality]
    // Case is uninformative in the first word and in a sentence without capitals.
    if (isCased && position > 0) {
      addCount(word.votesBySpelling, spelling, getVoteWeight(spelling, quality))
    }
  })
}

function getCanonicalSpelling(lexicon: Lexicon, key: string): string {
  const votes = [...lexicon.get(key)!.votesBySpelling]
  return votes.sort((first, second) => second[1] - first[1])[0]?.[0] ?? key
}

/** Returns every deletion, transposition, substitution and insertion of one character. */
function listSingleEdits(key: string): string[] {
  return Array.from({ length: key.length + 1 }).flatMap((_, index) => {
    const head = key.slice(0, index)
    const tail = key.slice(index)
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...ALPHABET.flatMap((letter) => [
        head + letter + tail.slice(1),
        head + letter + tail,
      ]),
    ]
  })
}

/** Returns the words of which `key` would be a regular inflection. */
function listStems(key: string): string[] {
  const nounStem = /^(.{3,}[^hiosxy])s$/.exec(key)?.[1]
  // A single consonant after a vowel may need doubling, so that stem is accepted only with "e".
  const verbStem = /^(.{2,}[^aeiou][^aeiouy])(?:ed|ing)$/.exec(key)?.[1]
  const silentVowelStem = /^(.{4,})(?:ed|ing)$/.exec(key)?.[1]?.concat('e')
  return [nounStem, verbStem, silentVowelStem].filter(
    (stem) => stem !== undefined
  )
}

function isTrustedWord(lexicon: Lexicon, key: string): boolean {
  return (lexicon.get(key)?.evidence ?? 0) >= TRUSTED_EVIDENCE
}

function isLikelyTypo(lexicon: Lexicon, key: string): boolean {
  const minCount = lexicon.get(key)!.count * TYPO_FREQUENCY_RATIO
  return listSingleEdits(key).some(
    (edit) => (lexicon.get(edit)?.count ?? 0) >= minCount
  )
}

function isAcceptedWord(lexicon: Lexicon, key: string): boolean {
  const { count, evidence } = lexicon.get(key)!
  return (
    isTrustedWord(lexicon, key) ||
    (evidence > 0 &&
      listStems(key).some((stem) => isTrustedWord(lexicon, stem))) ||
    (count + evidence >= MIN_SUPPORT && !isLikelyTypo(lexicon, key))
  )
}

/** Returns the spellings of the words that the model may suggest, sorted by key. */
export function selectVocabulary(corpora: readonly Corpus[]): string[] {
  const lexicon: Lexicon = new Map()
  for (const { sentences, quality } of corpora) {
    sentences.forEach((sentence) => addSentence(lexicon, sentence, quality))
  }
  return [...lexicon.keys()]
    .filter((key) => WORD_KEY_PATTERN.test(key) && isAcceptedWord(lexicon, key))
    .sort()
    .map((key) => getCanonicalSpelling(lexicon, key))
}
