import type { Steps } from '../StepScheduler'
import {
  decodeBackoffModel,
  type BackoffModel,
  type EncodedBackoffModel,
} from './backoffModel'
import { createIntegerReader } from './integerCoding'
import { NUMBER_TOKEN_ID, UNKNOWN_TOKEN_ID } from './ngramTrie'

export const MAX_NGRAM_ORDER = 4

/** The arrays are indexed by word id. Ids follow the order of `keys`, so a prefix is an id range. */
interface Vocabulary {
  keys: string[]
  spellings: string[]
  classIds: number[]
  /** The cost of a word given its class. */
  membershipCosts: number[]
  wordIdByKey: Map<string, number>
}

export interface LanguageModel extends Vocabulary {
  wordNgrams: BackoffModel
  classNgrams: BackoffModel
}

export interface EncodedLanguageModel {
  /** Spellings in word id order, separated by spaces. */
  spellingChunks: readonly string[]
  /** For each word: its class id and its membership cost. */
  memberships: string
  wordNgrams: EncodedBackoffModel
  classNgrams: EncodedBackoffModel
}

export function getTokenId(
  wordIdByKey: ReadonlyMap<string, number>,
  key: string
): number {
  return (
    wordIdByKey.get(key) ??
    (/\d/.test(key) ? NUMBER_TOKEN_ID : UNKNOWN_TOKEN_ID)
  )
}

export function findModelSpelling(
  model: LanguageModel,
  key: string
): string | undefined {
  const wordId = model.wordIdByKey.get(key)
  return wordId === undefined ? undefined : model.spellings[wordId]
}

function* decodeVocabulary(
  encodedModel: EncodedLanguageModel
): Steps<Vocabulary> {
  const readInteger = createIntegerReader(encodedModel.memberships)
  const vocabulary: Vocabulary = {
    keys: [],
    spellings: [],
    classIds: [],
    membershipCosts: [],
    wordIdByKey: new Map(),
  }
  for (const chunk of encodedModel.spellingChunks) {
    yield
    for (const spelling of chunk.split(' ')) {
      const key = spelling.toLowerCase()
      vocabulary.wordIdByKey.set(key, vocabulary.keys.length)
      vocabulary.keys.push(key)
      vocabulary.spellings.push(spelling)
      vocabulary.classIds.push(readInteger())
      vocabulary.membershipCosts.push(readInteger())
    }
  }
  return vocabulary
}

export function* decodeLanguageModel(
  encodedModel: EncodedLanguageModel
): Steps<LanguageModel> {
  const vocabulary = yield* decodeVocabulary(encodedModel)
  const wordNgrams = yield* decodeBackoffModel(encodedModel.wordNgrams)
  const classNgrams = yield* decodeBackoffModel(encodedModel.classNgrams)
  return { ...vocabulary, wordNgrams, classNgrams }
}
