import { decodeLanguageModel } from '@/features/prediction/model/languageModel'
import { ModelDistribution } from '@/features/prediction/model/ModelDistribution'
import { trainModel } from './trainModel'

const LINES = [
  'Please call my doctor on Monday',
  'Please call my sister',
  'I need my tablets',
  "Sorry I don't need a receipt",
  'Can I have a receipt',
]

function createCorpus(lines, quality = 'verified') {
  return { sentences: lines.map((line) => line.split(' ')), weight: 1, quality }
}

function trainAndDecode(...corpora) {
  const steps = decodeLanguageModel(trainModel(corpora))
  let result = steps.next()
  while (!result.done) {
    result = steps.next()
  }
  return result.value
}

it('is deterministic', () => {
  expect(trainModel([createCorpus(LINES)])).toEqual(
    trainModel([createCorpus(LINES)])
  )
})

it.each([[[]], [['please', 'call', 'my']], [['unseen']]])(
  'has probabilities that sum to 1 in context %j',
  (contextKeys) => {
    const model = trainAndDecode(
      createCorpus(LINES),
      createCorpus(LINES.slice(2))
    )
    const distribution = new ModelDistribution(model, contextKeys)

    const total = model.keys.reduce(
      (sum, key) => sum + distribution.getProbability(key),
      0
    )

    expect(total).toBeCloseTo(1, 1)
  }
)

it('uses more context than the previous word', () => {
  const distribution = new ModelDistribution(
    trainAndDecode(createCorpus(LINES)),
    ['need', 'my']
  )

  expect(distribution.getProbability('tablets')).toBeGreaterThan(
    distribution.getProbability('doctor')
  )
})

it('keeps only the capitals that occur inside a sentence', () => {
  expect(trainAndDecode(createCorpus(LINES)).spellings).toEqual(
    expect.arrayContaining(['I', 'Monday', 'please'])
  )
})

it('drops a repeated typo of a frequent word', () => {
  const lines = [...Array(50).fill('a receipt'), ...Array(5).fill('a reciept')]

  const { keys } = trainAndDecode(createCorpus(lines, 'unedited'))

  expect(keys.filter((key) => key.startsWith('rec'))).toEqual(['receipt'])
})

it('restores a missing apostrophe', () => {
  const { keys } = trainAndDecode(createCorpus(['I dont know']))

  expect(keys.filter((key) => key.startsWith('don'))).toEqual(["don't"])
})

it('drops a sentence with a blocked word', () => {
  expect(trainModel([createCorpus([...LINES, 'Utter Bullshit'])])).toEqual(
    trainModel([createCorpus(LINES)])
  )
})
