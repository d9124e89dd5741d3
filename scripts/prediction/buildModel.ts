import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { readCorpora } from './corpora'
import { runCommand } from './runCommand'
import { trainModel } from './trainModel'

const MAX_MODEL_BYTES = 4_000_000
const OUTPUT_PATH = path.join(
  __dirname,
  '../../src/assets/prediction/english.json'
)

function buildModel(corpusDirectory: string): void {
  const encodedModel = trainModel(readCorpora(corpusDirectory))
  const json = `${JSON.stringify({ encodedModel }, null, 2)}\n`
  const byteCount = Buffer.byteLength(json)
  if (byteCount > MAX_MODEL_BYTES) {
    throw new Error(
      `Model size ${byteCount} exceeds MAX_MODEL_BYTES (${MAX_MODEL_BYTES}); lower MAX_WORD_NGRAM_COUNT`
    )
  }
  writeFileSync(OUTPUT_PATH, json)
  const { wordNgrams, classNgrams } = encodedModel
  console.log(
    `Wrote ${OUTPUT_PATH}: ${byteCount} bytes, ${wordNgrams.nodeCount} word n-grams, ${classNgrams.nodeCount} class n-grams`
  )
}

void runCommand('npm run build:prediction -- CORPUS_DIRECTORY', buildModel)
