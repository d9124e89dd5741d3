import { encodedModel } from '@/assets/prediction/english.json'
import { isBlockedWord } from './cleanCorpus'

it.each(['Damn', 'bastards', "asshole's", 'motherfucking'])(
  'blocks %s',
  (word) => {
    expect(isBlockedWord(word)).toBe(true)
  }
)

it.each(['hello', "he'll", 'assist', 'cocktail', 'Scunthorpe', 'vaginal'])(
  'allows %s',
  (word) => {
    expect(isBlockedWord(word)).toBe(false)
  }
)

it('finds no blocked word in the shipped model', () => {
  const spellings = encodedModel.spellingChunks.flatMap((chunk) =>
    chunk.split(' ')
  )

  expect(spellings.filter(isBlockedWord)).toEqual([])
})
