import { createPredictor } from '.'

const predictor = createPredictor()

function getWords(text, cursorIndex = text.length) {
  return predictor.getSuggestions({ text, cursorIndex }).words
}

async function setHistory(lines) {
  predictor.setUserText('history', lines)
  await predictor.waitUntilIndexed()
}

beforeAll(() => predictor.loadModel())

afterEach(async () => {
  predictor.setLanguage('en-US')
  await setHistory([])
  getWords('A different word forgets the shown suggestions ')
})

describe('word suggestions', () => {
  it('offers three words for an empty draft', () => {
    expect(getWords('')).toHaveLength(3)
  })

  it.each([
    ['Thank ', 'you'],
    ['I need to refill my pre', 'prescription'],
    ["I'm using a speech ", 'app'],
    ['Please don’t hang ', 'up'],
    ['I don’', "don't"],
    ['😀 Thank ', 'you'],
    ['Yes, thank  ', 'you'],
    ['He said "thank y', 'you'],
  ])('continues %j with %j', (text, expectedWord) => {
    expect(getWords(text)).toContain(expectedWord)
  })

  it('completes the word at the cursor', () => {
    expect(getWords('I have an appo tomorrow', 14)).toContain('appointment')
  })

  it('does not offer the word exactly as typed', () => {
    expect(getWords('Can you')).not.toContain('you')
  })

  it('offers nothing for a number', () => {
    expect(getWords('It is 48')).toEqual([])
  })

  it('treats a cursor beyond the text as its end', () => {
    expect(getWords('Thank y', 9999)).toContain('you')
  })

  it('uses the end of a very long draft', () => {
    expect(getWords(`${'word '.repeat(100_000)}. Thank `)).toEqual(
      getWords('Thank ')
    )
  })
})

describe('case', () => {
  it.each([
    ['Can ', 'I'],
    ['Can i', 'I'],
    ["Sorry, i'", "I'm"],
    ['See you on mond', 'Monday'],
    ['', 'I'],
    ['Hel', 'Hello'],
    ['hel', 'hello'],
    ['HEL', 'HELLO'],
    ['THANK ', 'YOU'],
    ['OK th', 'thank'],
  ])('spells the suggestion for %j as %j', (text, expectedWord) => {
    expect(getWords(text)).toContain(expectedWord)
  })

  it.each(['Yes. ', 'Really?', 'She said "no." ', 'Hello\n'])(
    'starts a sentence after %j',
    (text) => {
      expect(getWords(text).join(' ')).toMatch(/^([A-Z]\S* ?){3}$/)
    }
  )

  it('does not start a sentence after an abbreviation', () => {
    expect(getWords('Come at 9 a.m. ')).not.toEqual(getWords(''))
  })
})

describe('skipped suggestions', () => {
  it('are not offered again for the same word', () => {
    getWords('Thank ')
    getWords('Thank y')

    expect(getWords('Thank yo')).not.toContain('you')
  })

  it('do not change the result of a repeated call', () => {
    getWords('Thank ')

    expect(getWords('Thank y')).toEqual(getWords('Thank y'))
  })

  it('return after a backspace', () => {
    const expectedWords = getWords('Thank ')
    getWords('Thank y')

    expect(getWords('Thank ')).toEqual(expectedWords)
  })

  it('are offered for a later word', () => {
    getWords('Thank ')
    getWords('Thank g')

    expect(getWords('Thank goodness, thank y')).toContain('you')
  })
})

describe('with user text', () => {
  it("ranks the user's continuation first", async () => {
    await setHistory(['I need my kayak'])

    expect(getWords('I need my ')[0]).toBe('kayak')
  })

  it('offers a name in a new context', async () => {
    await setHistory(['My name is Siobhán'])

    expect(getWords('Please ask Si')).toContain('Siobhán')
  })

  it('keeps the capital of a name that is also a word', async () => {
    await setHistory(['My name is Hope'])

    expect(getWords('My name is ')).toContain('Hope')
  })

  it('drops the capital of a word that only started a sentence', async () => {
    await setHistory(['Tomorrow is fine'])

    expect(getWords('See you tom')).toContain('tomorrow')
  })

  it('offers profanity only after the user has used it', async () => {
    const wordsBefore = getWords('This is bullsh')
    await setHistory(['What bullshit'])

    expect(wordsBefore).not.toContain('bullshit')
    expect(getWords('This is bullsh')).toContain('bullshit')
  })
})

describe('language', () => {
  it.each(['en', 'en-GB', 'en_IN', 'eng-USA'])(
    'uses the model for %s',
    (languageTag) => {
      predictor.setLanguage(languageTag)

      expect(getWords('Thank ')).toContain('you')
    }
  )

  it('uses only user text for another language', async () => {
    await setHistory(['Je voudrais du thé'])
    predictor.setLanguage('fr-FR')

    expect(getWords('Un th')).toEqual(['thé'])
  })
})

describe('loading', () => {
  it('does not decode the model during the call', () => {
    const loadingPredictor = createPredictor()
    loadingPredictor.loadModel()

    expect(
      loadingPredictor.getSuggestions({ text: '', cursorIndex: 0 }).words
    ).toEqual([])
    loadingPredictor.dispose()
  })

  it('suggests user text while the model loads', async () => {
    const loadingPredictor = createPredictor()
    loadingPredictor.loadModel()
    loadingPredictor.setUserText('phrases', ['Hello'])
    await loadingPredictor.waitUntilIndexed()

    expect(
      loadingPredictor.getSuggestions({ text: 'H', cursorIndex: 1 }).words
    ).toEqual(['Hello'])
    loadingPredictor.dispose()
  })
})
