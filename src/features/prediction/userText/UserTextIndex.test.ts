import fc from 'fast-check'
import { SOURCE_SETTINGS } from './sourceSettings'
import { UserTextIndex } from './UserTextIndex'

function applyLines(index, lines) {
  Array.from(index.replaceLines(lines))
}

function getContent({ words, suggestibleLines }) {
  return {
    lines: suggestibleLines
      .findItems('')
      .map(({ text, repeatCount, age }) => [text, repeatCount, age]),
    words: words.wordsByPrefix
      .findItems('')
      .map(({ key, occurrences, successors }) => [
        key,
        occurrences.length,
        successors.length,
      ]),
    sentenceCount: words.sentenceStarts.length,
    occurrenceCount: words.occurrenceCount,
  }
}

it('equals a new index after any sequence of abandoned updates', () => {
  const word = fc.constantFrom('yes', 'no.', 'call', 'me', '123')
  const lines = fc.array(
    fc.array(word, { maxLength: 3 }).map((words) => words.join(' '))
  )

  fc.assert(
    fc.property(
      fc.array(fc.tuple(lines, fc.nat(60))),
      lines,
      (updates, finalLines) => {
        const index = new UserTextIndex(SOURCE_SETTINGS.history)
        const expectedIndex = new UserTextIndex(SOURCE_SETTINGS.history)
        for (const [updateLines, stepCount] of updates) {
          const steps = index.replaceLines(updateLines)
          Array.from({ length: stepCount }, () => steps.next())
        }

        applyLines(index, finalLines)
        applyLines(expectedIndex, finalLines)

        expect(getContent(index)).toEqual(getContent(expectedIndex))
      }
    )
  )
})

it('does not index an unchanged line again', () => {
  const index = new UserTextIndex(SOURCE_SETTINGS.history)
  applyLines(index, ['Good morning'])
  const addOccurrence = jest.spyOn(index.words, 'addOccurrence')

  applyLines(index, ['Good morning', 'Goodbye'])

  expect(addOccurrence).toHaveBeenCalledTimes(1)
})
