import { readdirSync } from 'node:fs'
import path from 'node:path'
import { normalizeSpelling, splitWords } from '@/features/prediction/words'
import { readLines } from './readLines'

const SENTENCE_DIRECTORY = path.join(__dirname, 'sentences')

interface CorpusSettings {
  /** The prior weight of the corpus in the mixture. Only the ratios matter. */
  weight: number
  /** 'verified' has no typos, 'proofread' has a few, and 'unedited' was typed in a hurry. */
  quality: 'verified' | 'proofread' | 'unedited'
}

export interface Corpus extends CorpusSettings {
  /** Each sentence is a list of spellings. */
  sentences: string[][]
}

const OWN_SENTENCE_SETTINGS: CorpusSettings = {
  weight: 0.12,
  quality: 'verified',
}

const SETTINGS_BY_FILE_NAME: Record<string, CorpusSettings> = {
  'aac.txt': { weight: 0.2, quality: 'unedited' },
  'abcd.txt': { weight: 0.04, quality: 'unedited' },
  'banking77.txt': { weight: 0.01, quality: 'unedited' },
  'casino.txt': { weight: 0.01, quality: 'unedited' },
  'clinc150.txt': { weight: 0.02, quality: 'unedited' },
  'harper_valley.txt': { weight: 0.02, quality: 'unedited' },
  'mts_dialog.txt': { weight: 0.07, quality: 'proofread' },
  'natcs_banking_finance.txt': { weight: 0.2, quality: 'proofread' },
  'primock57.txt': { weight: 0.05, quality: 'proofread' },
  'self_dialogue.txt': { weight: 0.03, quality: 'unedited' },
  'star.txt': { weight: 0.03, quality: 'unedited' },
  'taskmaster1.txt': { weight: 0.05, quality: 'unedited' },
  'tatoeba.txt': { weight: 0.13, quality: 'proofread' },
}
const DEFAULT_SETTINGS: CorpusSettings = { weight: 0.03, quality: 'unedited' }

function listTextFiles(directory: string): string[] {
  const fileNames = readdirSync(directory).filter((fileName) =>
    fileName.endsWith('.txt')
  )
  if (fileNames.length === 0) {
    throw new Error(`Directory ${directory} contains no .txt file`)
  }
  return fileNames.sort().map((fileName) => path.join(directory, fileName))
}

function readSentences(filePath: string): string[][] {
  return readLines(filePath).map((line) => splitWords(normalizeSpelling(line)))
}

/** Returns one corpus per text file of `corpusDirectory`, and one of the app's own sentences. */
export function readCorpora(corpusDirectory: string): Corpus[] {
  const publicCorpora = listTextFiles(corpusDirectory).map((filePath) => ({
    ...(SETTINGS_BY_FILE_NAME[path.basename(filePath)] ?? DEFAULT_SETTINGS),
    sentences: readSentences(filePath),
  }))
  const ownSentences = listTextFiles(SENTENCE_DIRECTORY).flatMap(readSentences)
  return [
    ...publicCorpora,
    { ...OWN_SENTENCE_SETTINGS, sentences: ownSentences },
  ]
}
