import type { EncodedBackoffModel } from '@/features/prediction/model/backoffModel'
import { encodeIntegers } from '@/features/prediction/model/integerCoding'
import {
  MAX_NGRAM_ORDER,
  type EncodedLanguageModel,
} from '@/features/prediction/model/languageModel'
import { RESERVED_TOKENS } from '@/features/prediction/model/ngramTrie'
import { buildCorpusTrie } from './buildCorpusTrie'
import { cleanCorpus } from './cleanCorpus'
import { clusterWords } from './clusterWords'
import type { Corpus } from './corpora'
import { encodeBackoffModel, quantizeProbability } from './encodeBackoffModel'
import { estimateMixture } from './estimateMixture'
import { pruneNgrams } from './pruneNgrams'
import { selectVocabulary } from './selectVocabulary'
import {
  createTrainingText,
  getWeightedFrequencies,
  type TrainingText,
} from './trainingText'

const MAX_WORD_NGRAM_COUNT = 830_000
const MAX_CLASS_NGRAM_COUNT = 280_000
const MAX_CLASS_COUNT = 256
const SPELLINGS_PER_CHUNK = 250

function trainBackoffModel(
  { tokens, vocabularySize, components }: TrainingText,
  maxNgramCount: number
): EncodedBackoffModel {
  const trie = buildCorpusTrie(tokens, vocabularySize, MAX_NGRAM_ORDER)
  const probabilities = estimateMixture(trie, components)
  return encodeBackoffModel(
    pruneNgrams(trie, probabilities, components, maxNgramCount)
  )
}

function encodeMemberships(text: TrainingText, classIds: Uint16Array): string {
  const frequencies = getWeightedFrequencies(
    text.tokens,
    text.vocabularySize,
    text.components
  )
  const classFrequencies = new Float64Array(MAX_CLASS_COUNT)
  classIds.forEach((classId, wordId) => {
    classFrequencies[classId]! += frequencies[wordId]!
  })
  return encodeIntegers(
    Array.from(classIds).flatMap((classId, wordId) => [
      classId,
      // A reserved token may have no occurrence.
      quantizeProbability(
        frequencies[wordId]! / (classFrequencies[classId]! || 1)
      ),
    ])
  )
}

function chunkSpellings(spellings: readonly string[]): string[] {
  return Array.from(
    { length: Math.ceil(spellings.length / SPELLINGS_PER_CHUNK) },
    (_, index) =>
      spellings
        .slice(index * SPELLINGS_PER_CHUNK, (index + 1) * SPELLINGS_PER_CHUNK)
        .join(' ')
  )
}

export function trainModel(
  rawCorpora: readonly Corpus[]
): EncodedLanguageModel {
  const corpora = rawCorpora.map(cleanCorpus)
  const spellings = [...RESERVED_TOKENS, ...selectVocabulary(corpora)]
  const wordText = createTrainingText(corpora, spellings)
  const classCount = Math.min(MAX_CLASS_COUNT, spellings.length)
  const classIds = clusterWords(wordText.tokens, spellings.length, classCount)
  const classText: TrainingText = {
    tokens: wordText.tokens.map((wordId) => classIds[wordId]!),
    vocabularySize: classCount,
    components: wordText.components,
  }
  return {
    spellingChunks: chunkSpellings(spellings),
    memberships: encodeMemberships(wordText, classIds),
    wordNgrams: trainBackoffModel(wordText, MAX_WORD_NGRAM_COUNT),
    classNgrams: trainBackoffModel(classText, MAX_CLASS_NGRAM_COUNT),
  }
}
