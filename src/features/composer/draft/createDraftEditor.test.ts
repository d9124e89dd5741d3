import { createDraftEditor } from './createDraftEditor'

function createTestEditor() {
  const editor = createDraftEditor(() => 'en-US')
  let eventCount = 0
  return {
    ...editor,
    getText: () => editor.store.getState().text,
    clearDraft: () => editor.setDraft({ text: '', cursorIndex: 0 }),
    reportTexts: (...texts: string[]) => {
      for (const text of texts) {
        eventCount += 1
        editor.setDraft(
          editor.resolveEdit({ text, eventCount, timestampMs: Date.now() })
        )
      }
    },
  }
}

beforeEach(() => jest.useFakeTimers())

describe('after the draft is cleared', () => {
  it.each([
    ['keeps typing that follows the clear', 'Hello', ['a', 'ag'], 'ag'],
    [
      'keeps a keystroke that raced with the clear',
      'Hello',
      ['Helloa', 'ag'],
      'ag',
    ],
    [
      'keeps several keystrokes that raced',
      'Hello',
      ['Helloa', 'Helloag', 'aga'],
      'aga',
    ],
    ['keeps keystrokes that arrive in one event', 'Hello', ['Helloag'], 'ag'],
    [
      'applies a backspace that raced',
      'Hello',
      ['Helloa', 'Helloax', 'Helloa'],
      'a',
    ],
    ['ignores a repeated report of the sent text', 'Hello', ['Hello'], ''],
    ['ignores a late autocorrection', 'I saw teh', ['I saw the'], ''],
    [
      'keeps a keystroke after a late autocorrection',
      'I saw teh',
      ['I saw the', 'I saw thea'],
      'a',
    ],
    ['ignores a late newline', 'Hello', ['Hello\n'], ''],
    ['accepts the same single letter again', 'I', ['I'], 'I'],
  ])('%s', (_, sentText, reportedTexts, expectedText) => {
    const editor = createTestEditor()
    editor.reportTexts(sentText)
    editor.clearDraft()

    editor.reportTexts(...reportedTexts)

    expect(editor.getText()).toBe(expectedText)
  })

  it.each([
    ['Yes', 'Yes'],
    ['No', 'No thanks'],
    ['Hello', 'Help'],
    ['👍', '👍'],
  ])(
    'follows %j with %j, inserted whole 200 ms later',
    (sentText, insertedText) => {
      const editor = createTestEditor()
      editor.reportTexts(sentText)
      editor.clearDraft()
      jest.advanceTimersByTime(200)

      editor.reportTexts(insertedText)

      expect(editor.getText()).toBe(insertedText)
    }
  )

  it('keeps a racing keystroke that a slow render delayed', () => {
    const editor = createTestEditor()
    editor.reportTexts('Hello')
    editor.clearDraft()
    jest.setSystemTime(Date.now() + 800)

    editor.reportTexts('Helloa')

    expect(editor.getText()).toBe('a')
  })

  it('keeps a racing keystroke when the sent text ended with a suggestion', () => {
    const editor = createTestEditor()
    editor.reportTexts('Hel')
    editor.insertWord('Hello')
    editor.clearDraft()

    editor.reportTexts('Hello a')

    expect(editor.getText()).toBe('a')
  })
})

describe('after a suggestion', () => {
  it('keeps the word when a keystroke races with it', () => {
    const editor = createTestEditor()
    editor.reportTexts('See you to')
    editor.insertWord('tomorrow')

    editor.reportTexts('See you toa')

    expect(editor.getText()).toBe('See you tomorrow a')
  })

  it('removes the added space before punctuation', () => {
    const editor = createTestEditor()
    editor.insertWord('Hello')

    editor.reportTexts('Hello ,')

    expect(editor.getText()).toBe('Hello,')
  })

  it('requests the cursor after a word inserted inside the draft', () => {
    const editor = createTestEditor()
    editor.reportTexts('I ne help')
    editor.setCursorIndex(4)

    editor.insertWord('need')

    expect(editor.store.getState()).toMatchObject({
      text: 'I need help',
      requestedSelection: { start: 7, end: 7 },
    })
  })
})

describe('getTextBeforeEnter', () => {
  it.each([
    ['reverts a respelled word', 'I am Rivra', 'I am Rivera', 'I am Rivra'],
    [
      'reverts a word split in two',
      'Thanks alot',
      'Thanks a lot',
      'Thanks alot',
    ],
    ['keeps a typed letter', 'Hell', 'Hello', 'Hello'],
    ['keeps a backspace', 'Helloo', 'Hello', 'Hello'],
    ['keeps dictated words', 'Call', 'Call me later', 'Call me later'],
    [
      'keeps a letter composed with a dead key',
      'Un caf´',
      'Un café',
      'Un café',
    ],
    ['keeps a composed Hangul syllable', '안녀', '안녕', '안녕'],
    ['keeps a replaced number', 'Code 4819', 'Code 4891', 'Code 4891'],
  ])('%s', (_, text, editedText, expectedText) => {
    const editor = createTestEditor()
    editor.reportTexts(text, editedText)

    expect(editor.getTextBeforeEnter(Date.now() + 2)).toBe(expectedText)
  })

  it('reverts a correction that the input reports twice', () => {
    const editor = createTestEditor()
    editor.reportTexts('Rivra', 'Rivera', 'Rivera')

    expect(editor.getTextBeforeEnter(Date.now())).toBe('Rivra')
  })

  it('keeps an earlier correction that the input reports again on Enter', () => {
    const editor = createTestEditor()
    editor.reportTexts('Rivra', 'Rivera')
    jest.advanceTimersByTime(2000)

    editor.reportTexts('Rivera')

    expect(editor.getTextBeforeEnter(Date.now())).toBe('Rivera')
  })

  it('keeps a correction that was visible before Enter', () => {
    const editor = createTestEditor()
    editor.reportTexts('Rivra', 'Rivera')

    expect(editor.getTextBeforeEnter(Date.now() + 200)).toBe('Rivera')
  })
})
