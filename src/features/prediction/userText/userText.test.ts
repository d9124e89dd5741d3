import { createPredictor, MAX_INDEXED_HISTORY_LINES } from '..'

const SOURCES = ['phrases', 'transcript', 'history']

let predictor

beforeEach(() => {
  predictor = createPredictor()
})

async function setLines(lines, source = 'history') {
  predictor.setUserText(source, lines)
  await predictor.waitUntilIndexed()
}

function getSuggestions(text) {
  return predictor.getSuggestions({ text, cursorIndex: text.length })
}

describe('line suggestion', () => {
  it.each(SOURCES)('comes from %s', async (source) => {
    await setLines(['Is it ready yet?'], source)

    expect(getSuggestions('Is it').line).toBe('Is it ready yet?')
  })

  it('ignores case, apostrophe style and extra spaces', async () => {
    await setLines(["I'm on my way"])

    expect(getSuggestions(' i’m  ON').line).toBe("I'm on my way")
  })

  it.each(['', '  ', 'Call me later', 'me'])(
    'is absent for the draft %j',
    async (text) => {
      await setLines(['Call me later'])

      expect(getSuggestions(text).line).toBeNull()
    }
  )

  it('prefers a phrase to an earlier line', async () => {
    await setLines(['Call me later'], 'phrases')
    await setLines(['Call me now'], 'transcript')

    expect(getSuggestions('Call').line).toBe('Call me later')
  })

  it('prefers the most used line', async () => {
    await setLines(['Call me now', 'Call me now', 'Call me later'])

    expect(getSuggestions('Call').line).toBe('Call me now')
  })

  it('prefers the newest of equally used lines', async () => {
    await setLines(['Call me later', 'Call me soon', 'Call me now'])

    expect(getSuggestions('Call').line).toBe('Call me now')
  })
})

describe('words', () => {
  it.each([
    ['Ask Zoëlle', 'Zoe', 'Zoëlle'],
    ['Ask Zoe\u0308lle', 'Zoë', 'Zoëlle'],
    ['Ask Zoëlle', 'Zoe\u0308', 'Zoëlle'],
    ['Ask O’Neill', "O'", "O'Neill"],
    ['Ask İpek', 'İp', 'İpek'],
    ['Это Наташа', 'нат', 'Наташа'],
    ['Είναι ο Κώστας', 'ΚΩΣ', 'ΚΏΣΤΑΣ'],
    ['اسمي فاطمة', 'فا', 'فاطمة'],
    ['मैं प्रिया हूँ', 'प्रि', 'प्रिया'],
    ['저는 김민준', '김미', '김민준'],
    ['Love❤️Amara👍', 'Am', 'Amara'],
    ['My iPhone', 'Ip', 'iPhone'],
    ['The constructor', 'cons', 'constructor'],
  ])('of %j complete %j', async (line, text, expectedWord) => {
    await setLines([line])

    expect(getSuggestions(text).words).toEqual([expectedWord])
  })

  it('rank by the longest matching context', async () => {
    await setLines([
      'Je prends le train',
      'Il ferme le magasin',
      'On ouvre le magasin',
    ])

    expect(getSuggestions('Je prends le ').words[0]).toBe('train')
  })
})

describe('a line with three or more digits', () => {
  it.each(['4821', '4 8 2', '48-2', 'x48y2', '٤٨٢', '४८२', '４８２', '四八二'])(
    'is not suggested, nor is its number %s',
    async (number) => {
      await setLines([`PIN ${number}`])

      expect(getSuggestions('PIN ')).toEqual({ words: ['PIN'], line: null })
      expect(getSuggestions(`PIN ${number[0]}`)).toEqual({
        words: [],
        line: null,
      })
    }
  )

  it.each(['transcript', 'history'])(
    'is not suggested from %s',
    async (source) => {
      await setLines(['My PIN is 482'], source)

      expect(getSuggestions('My').line).toBeNull()
    }
  )

  it('is suggested when the user saved it as a phrase', async () => {
    await setLines(['My address is 118 Alder Road'], 'phrases')

    expect(getSuggestions('My add').line).toBe('My address is 118 Alder Road')
  })

  it('still supplies its other words', async () => {
    await setLines(['Call Amara on 555 0147'])

    expect(getSuggestions('Am').words).toEqual(['Amara'])
  })
})

it('suggests a line with two digits, and its number', async () => {
  await setLines(['I live at number 42'])

  const { words, line } = getSuggestions('I live at number ')

  expect([words[0], line]).toEqual(['42', 'I live at number 42'])
})

describe('replacing a source', () => {
  it.each(SOURCES)(
    'removes the suggestions of lines deleted from %s',
    async (source) => {
      await setLines(['Amara is here', 'Good morning'], source)
      await setLines(['Good morning'], source)

      expect(getSuggestions('Am')).toEqual({ words: [], line: null })
    }
  )

  it('keeps a word that another source has', async () => {
    await setLines(['Ask Amara'], 'phrases')
    await setLines(['Ask Amara'], 'history')
    await setLines([], 'history')

    expect(getSuggestions('Am').words).toEqual(['Amara'])
  })

  it('applies only the last of several calls', async () => {
    predictor.setUserText('history', ['Ask Amara'])
    await setLines(['Ask Amelia'])

    expect(getSuggestions('Am').words).toEqual(['Amelia'])
  })

  it('indexes only the recent History lines', async () => {
    await setLines([
      'Ask Amara',
      'Ask Amelia',
      ...Array(MAX_INDEXED_HISTORY_LINES - 1).fill('Yes'),
    ])

    expect(getSuggestions('Am').words).toEqual(['Amelia'])
  })
})
