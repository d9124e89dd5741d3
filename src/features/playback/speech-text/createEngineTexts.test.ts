import { createEngineTexts } from './createEngineTexts'
import { MAX_SENTENCE_LENGTH } from './splitSentences'

const getEngineText = (text, pronunciations = []) =>
  [...createEngineTexts(text, pronunciations)]
    .map((engineText) => engineText.text)
    .join(' ')

describe('numbers', () => {
  it.each([
    [
      'Code 481902, call 202-555-0147. It costs $1,250.',
      'Code 4 8 1, 9 0 2, call 2 0 2, 5 5 5, 0 1 4 7. It costs $1,250.',
    ],
    ['(202) 555-0147', '2 0 2, 5 5 5, 0 1 4 7'],
    ['202.555.0147', '2 0 2, 5 5 5, 0 1 4 7'],
    ['202 - 555 - 0147', '2 0 2, 5 5 5, 0 1 4 7'],
    ['202– 555 –0147', '2 0 2, 5 5 5, 0 1 4 7'],
    ['(202) - 555 - 0147', '2 0 2, 5 5 5, 0 1 4 7'],
    ['06 - 12 - 34 - 56 - 78', '0 6, 1 2, 3 4, 5 6, 7 8'],
    ['48190 - 2 items', '4 8 1, 9 0 - 2 items'],
    ['2025550147', '2 0 2, 5 5 5, 0 1 4 7'],
    ['555-1230', '5 5 5, 1 2 3 0'],
    ['+44 20 7946 0958', '+4 4, 2 0, 7 9 4 6, 0 9 5 8'],
    ['06 12 34 56 78', '0 6, 1 2, 3 4, 5 6, 7 8'],
    ['4111222233334444', '4 1 1 1, 2 2 2 2, 3 3 3 3, 4 4 4 4'],
    ['4111 2020 3333 4444', '4 1 1 1, 2 0 2 0, 3 3 3 3, 4 4 4 4'],
    ['sort code 20-45-77', 'sort code 2 0, 4 5, 7 7'],
    ['RX90210B', 'RX 9 0 2, 1 0 B'],
    ['$12.50 481902', '$12.50 4 8 1, 9 0 2'],
    ['sort code 09-01-28', 'sort code 0 9, 0 1, 2 8'],
    ['06.12.34.56.78', '0 6, 1 2, 3 4, 5 6, 7 8'],
    ['030/123 456', '0 3 0, 1 2 3, 4 5 6'],
    ['2027/004512', '2 0 2 7, 0 0 4, 5 1 2'],
    ['555  0147', '5 5 5, 0 1 4 7'],
    ['555 0147 9 am', '5 5 5, 0 1 4 7 9 am'],
    ['555 0147 04.03.1971', '5 5 5, 0 1 4 7 04.03.1971'],
    ['4111 2222 09/28', '4 1 1 1, 2 2 2 2 09/28'],
    ['48190,48191', '4 8 1, 9 0, 4 8 1, 9 1'],
    ['48190 (2 items)', '4 8 1, 9 0 (2 items)'],
    ['48190 am I right', '4 8 1, 9 0 am I right'],
    ['٠٥٠١٢٩', '0 5 0, 1 2 9'],
    ['९८७६५', '9 8 7, 6 5'],
    ['０９０－１２３４', '0 9 0, 1 2 3 4'],
  ])('reads %j digit by digit', (text, expectedText) => {
    expect(getEngineText(text)).toBe(expectedText)
  })

  it.each([
    '4821',
    '$12500',
    '12500 dollars',
    '12 500 €',
    '1,250,000.75',
    '1.250.000',
    '3.14159',
    '3,14159',
    '1,234.56789',
    'in 1971',
    '1990-1995',
    '2019 2020 2021',
    'March 4 1971',
    '04/03/1971',
    '1971-03-04',
    '4.3.1971',
    '2027-01-08 10:30',
    '10:30:15',
    '9.30-10.15',
    '500-1000',
    '500 - 1000',
    '1991 - 1997',
    '100 000 - 200 000',
    '$1250 - 1573',
    '04 - 03 - 1971',
    'Room 214 - 12 people',
    '50000 IU',
    '100000 UI',
    '12500 livres',
    'Rs 50000',
    '12500円',
    '125 500,50 €',
    '$1250-1573',
    '1-1000',
    '125-175',
    '0900-1700',
    '37.5-38',
    '99.5-101.2',
    '140/100',
    '09/2028',
    '12/03-15/03',
  ])('leaves %j unchanged', (text) => {
    expect(getEngineText(text)).toBe(text)
  })
})

describe('pronunciations', () => {
  const pronunciations = [
    { word: 'Zoë', spokenText: 'Zo-ee' },
    { word: "O'Shea", spokenText: 'Oh Shay' },
    { word: 'Des Moines', spokenText: 'Duh Moyn' },
    { word: 'Can', spokenText: 'Jahn' },
    { word: '東海林', spokenText: 'しょうじ' },
    { word: '90210', spokenText: 'nine oh two one oh' },
  ]

  it.each([
    ['Zoë and Zoëlle', 'Zo-ee and Zoëlle'],
    ['ZOË!', 'Zo-ee!'],
    ['Zoe\u0308', 'Zo-ee'],
    ['Zoë’s bag', 'Zo-ee’s bag'],
    ['Ms O’Shea', 'Ms Oh Shay'],
    ['in Des  Moines, not Des Plaines', 'in Duh Moyn, not Des Plaines'],
    ["Can can't come", "Jahn can't come"],
    ['私は東海林です', '私はしょうじです'],
    ['zip 90210', 'zip nine oh two one oh'],
  ])('gives %j to the engine as %j', (text, expectedText) => {
    expect(getEngineText(text, pronunciations)).toBe(expectedText)
  })

  it('keeps lengthened text within the utterance limit', () => {
    const engineTexts = createEngineTexts('90210 x '.repeat(60), pronunciations)

    expect(
      Math.max(...[...engineTexts].map(({ text }) => text.length))
    ).toBeLessThanOrEqual(MAX_SENTENCE_LENGTH)
  })
})

describe('word ranges', () => {
  const sourceText = 'Hello. Zoë has 481902 today.'

  it.each([
    ['ee', 'Zoë'],
    ['has', 'has'],
    ['9', '481902'],
    ['today', 'today'],
  ])(
    'maps the spoken word %j to the typed word %j',
    (spokenWord, expectedWord) => {
      const [, engineText] = createEngineTexts(sourceText, [
        { word: 'Zoë', spokenText: 'Zo-ee' },
      ])
      const start = engineText.text.indexOf(spokenWord)

      const range = engineText.getSourceRange({
        start,
        end: start + spokenWord.length,
      })

      expect(sourceText.slice(range.start, range.end)).toBe(expectedWord)
    }
  )
})
