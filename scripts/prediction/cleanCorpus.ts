import path from 'node:path'
import type { Corpus } from './corpora'
import { readLines } from './readLines'

function readWordList(fileName: string): string[] {
  return readLines(path.join(__dirname, fileName))
    .filter((line) => !line.startsWith('#'))
    .flatMap((line) => line.split(' '))
}

const BLOCKED_WORD_PATTERN = new RegExp(
  `^(?:${readWordList('blockedWords.txt').join('|').replaceAll('*', '.*')})(?:'?s)?$`,
  'i'
)
const CORRECTION_BY_KEY = new Map(
  readWordList('corrections.txt').map(
    (pair) => pair.split('=') as [string, string]
  )
)

export function isBlockedWord(word: string): boolean {
  return BLOCKED_WORD_PATTERN.test(word)
}

function correctWord(word: string): string[] {
  return CORRECTION_BY_KEY.get(word.toLowerCase())?.split('_') ?? [word]
}

/** Corrects common misspellings, and drops each sentence that contains a blocked word. */
export function cleanCorpus(corpus: Corpus): Corpus {
  const sentences = corpus.sentences
    .filter((sentence) => !sentence.some(isBlockedWord))
    .map((sentence) => sentence.flatMap(correctWord))
  return { ...corpus, sentences }
}
