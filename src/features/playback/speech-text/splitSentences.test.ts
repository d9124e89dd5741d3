import fc from 'fast-check'
import { MAX_SENTENCE_LENGTH, splitSentences } from './splitSentences'

const getSentenceTexts = (text) =>
  [...splitSentences(text)].map((sentence) => sentence.text)

describe('sentence boundaries', () => {
  it.each([
    ['Hello. Can you hear me? Good!', ['Hello.', 'Can you hear me?', 'Good!']],
    [
      'Dr. Vale said 2.5 mg at 9 a.m. daily. Thanks.',
      ['Dr. Vale said 2.5 mg at 9 a.m. daily.', 'Thanks.'],
    ],
    ['She said "wait." Then she left.', ['She said "wait."', 'Then she left.']],
    ['Allô ? Êtes-vous là ?', ['Allô ?', 'Êtes-vous là ?']],
    ['もしもし。聞こえますか？', ['もしもし。', '聞こえますか？']],
    ['नमस्ते। आप कैसे हैं?', ['नमस्ते।', 'आप कैसे हैं?']],
    ['هل تسمعني؟ نعم', ['هل تسمعني؟', 'نعم']],
    [
      'First paragraph\r\n\r\nsecond paragraph',
      ['First paragraph', 'second paragraph'],
    ],
  ])('splits %j', (text, expectedTexts) => {
    expect(getSentenceTexts(text)).toEqual(expectedTexts)
  })

  it.each([
    'Ask for Mrs. Okafor on St. John Street.',
    'It is signed J. R. Rivera.',
    'Call the U.S. Embassy.',
    'Je cherche Mme. Durand.',
    'Well... Maybe.',
    'Write to sam.rivera@example.com please.',
    '1. Take the tablet',
    'ok. see you',
  ])('keeps %j whole', (text) => {
    expect(getSentenceTexts(text)).toEqual([text])
  })

  it('yields nothing for blank text', () => {
    expect(getSentenceTexts(' \n\t\u00A0')).toEqual([])
  })
})

describe('a sentence over the length limit', () => {
  it('breaks at the last clause', () => {
    const firstClause = `${'word '.repeat(60)}end,`
    const secondClause = `${'more '.repeat(60)}end`

    expect(getSentenceTexts(`${firstClause} ${secondClause}`)).toEqual([
      firstClause,
      secondClause,
    ])
  })

  it('breaks between words when it has no clause', () => {
    const words = getSentenceTexts('prescription '.repeat(100)).flatMap(
      (text) => text.split(' ')
    )

    expect(new Set(words)).toEqual(new Set(['prescription']))
  })

  it('keeps an accent with its letter', () => {
    const [, secondText] = getSentenceTexts(`x${'e\u0301'.repeat(400)}`)

    expect(secondText[0]).toBe('e')
  })
})

describe('any text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '. ',
      'Dr. ',
      '? A',
      '。',
      ', ',
      '\n\n',
      '😀',
      '👩‍⚕️',
      'e\u0301',
      '\u0301',
      '字',
      ' '
    )
  )
  const repeatedFragment = fc
    .tuple(fragment, fc.oneof(fc.constant(1), fc.nat(700)))
    .map(([text, count]) => text.repeat(count))
  const assertForAnyText = (assertion) =>
    fc.assert(
      fc.property(fc.array(repeatedFragment), (fragments) =>
        assertion(fragments.join(''))
      ),
      { seed: 20270108, numRuns: 300 }
    )

  it('loses nothing but whitespace', () => {
    assertForAnyText((text) => {
      expect(getSentenceTexts(text).join('').replace(/\s/g, '')).toBe(
        text.replace(/\s/g, '')
      )
    })
  })

  it('has no part over the limit', () => {
    assertForAnyText((text) => {
      expect(
        getSentenceTexts(text).filter(
          ({ length }) => length > MAX_SENTENCE_LENGTH
        )
      ).toEqual([])
    })
  })

  it('has no break inside a surrogate pair', () => {
    assertForAnyText((text) => {
      expect(
        getSentenceTexts(text).filter((part) => !part.isWellFormed())
      ).toEqual([])
    })
  })
})
