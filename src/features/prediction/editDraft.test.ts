import { applyWordSuggestion, removeSpaceBeforePunctuation } from './editDraft'

/** "|" marks the cursor. */
function createDraft(markedText) {
  return {
    text: markedText.replace('|', ''),
    cursorIndex: markedText.indexOf('|'),
  }
}

describe('applyWordSuggestion', () => {
  it.each([
    ['fills an empty draft', '|', 'Hello', 'Hello |'],
    ['completes a word', 'I ne|', 'need', 'I need |'],
    ['appends the next word', 'I |', 'need', 'I need |'],
    [
      'replaces the whole word at the cursor',
      'I ne|ver help',
      'need',
      'I need |help',
    ],
    ['inserts before a word', 'I |help', 'need', 'I need |help'],
    ['replaces an unfinished contraction', 'I don’|', "don't", "I don't |"],
    ['replaces a decomposed accent', 'Hi Zoe\u0308|', 'Zoëlle', 'Hi Zoëlle |'],
    ['adds a space after punctuation', 'Yes,|', 'please', 'Yes, please |'],
    ['adds a space after an emoji', '👍|', 'Thanks', '👍 Thanks |'],
    [
      'adds no space after an opening quotation mark',
      'Say "he|',
      'hello',
      'Say "hello |',
    ],
    ['adds no space after a hyphen', 'follow-u|', 'up', 'follow-up |'],
    ['adds no space inside an address', 'ana@gm|', 'gmail', 'ana@gmail |'],
    [
      'adds no space before punctuation',
      'Is it re|?',
      'ready',
      'Is it ready|?',
    ],
  ])('%s', (_, draft, word, expectedDraft) => {
    expect(applyWordSuggestion(createDraft(draft), word)).toEqual(
      createDraft(expectedDraft)
    )
  })
})

describe('removeSpaceBeforePunctuation', () => {
  it.each([...'.,?!:;)…'])('removes the space before %s', (mark) => {
    expect(
      removeSpaceBeforePunctuation(createDraft('Yes |'), `Yes ${mark}`, 'en-US')
    ).toEqual(createDraft(`Yes${mark}|`))
  })

  it('keeps the next word separate', () => {
    expect(
      removeSpaceBeforePunctuation(
        createDraft('Yes |please'),
        'Yes ,please',
        'en'
      )
    ).toEqual(createDraft('Yes,| please'))
  })

  it.each(['Yes p', 'Yes (', 'Yes ', 'Yes', 'Now .'])(
    'ignores the edit to %j',
    (nextText) => {
      expect(
        removeSpaceBeforePunctuation(createDraft('Yes |'), nextText, 'en-US')
      ).toBeNull()
    }
  )

  it.each([...'?!:;'])('keeps the space before %s in French', (mark) => {
    expect(
      removeSpaceBeforePunctuation(createDraft('Oui |'), `Oui ${mark}`, 'fr-FR')
    ).toBeNull()
  })

  it('removes the space before a full stop in French', () => {
    expect(
      removeSpaceBeforePunctuation(createDraft('Oui |'), 'Oui .', 'fr-FR')
    ).toEqual(createDraft('Oui.|'))
  })
})
