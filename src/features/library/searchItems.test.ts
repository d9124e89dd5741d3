import { searchItems, warmSearchCache } from './searchItems'

function createPhrase(text, label = null) {
  return { type: 'phrase', text, label }
}

it.each([
  ['case', 'My ADDRESS', 'address'],
  ['an accent in the text', 'Un café', 'cafe'],
  ['an accent in the query', 'Zoe', 'zoë'],
  ['a decomposed accent', 'Cafe\u0301 noir', 'café noir'],
  ['a curly apostrophe', 'I’d like tea', "i'd"],
  ['an omitted apostrophe', "I don't know", 'dont'],
  ['the œ ligature', 'Ma Sœur', 'soeur'],
  ['a typographic ligature', 'The o\ufb03ce', 'office'],
  ['a sharp s', 'Hauptstraße', 'strasse'],
  ['word order', 'Order a repeat prescription', 'prescription  order '],
])('ignores %s', (_difference, text, query) => {
  expect(searchItems([createPhrase(text)], query)).toHaveLength(1)
})

it('matches words across the label and the text', () => {
  const phrase = createPhrase('14 Orchard Lane', 'Address')

  expect(searchItems([phrase], 'orchard addr')).toEqual([phrase])
})

it('requires every word', () => {
  expect(searchItems([createPhrase('Good night')], 'good morning')).toEqual([])
})

it('matches the title of a recording', () => {
  const recording = { type: 'recording', title: 'My laugh' }

  expect(searchItems([recording], 'laugh')).toEqual([recording])
})

it('treats pattern characters as text', () => {
  expect(searchItems([createPhrase('Anything')], '.*')).toEqual([])
})

it('returns the same list for a blank query', () => {
  const items = [createPhrase('Hello')]

  expect(searchItems(items, '  ')).toBe(items)
})

it('reads no text during a search once the cache is warm', () => {
  jest.useFakeTimers()
  const readText = jest.fn(() => 'Hello')
  const items = Array.from({ length: 600 }, () =>
    Object.defineProperty(createPhrase(''), 'text', { get: readText })
  )
  warmSearchCache(items)
  jest.runAllTimers()
  readText.mockClear()

  searchItems(items, 'hello')

  expect(readText).not.toHaveBeenCalled()
})
