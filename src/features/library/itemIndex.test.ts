import { EMPTY_INDEX, updateIndex } from './itemIndex'

function createPhrase(day, fields = {}) {
  const createdAt = `2026-01-0${day}T00:00:00.000Z`
  return {
    type: 'phrase',
    id: `${day}`,
    createdAt,
    favourite: false,
    ...fields,
  }
}

const getIds = (items) => items.map(({ id }) => id)

const index = updateIndex(
  EMPTY_INDEX,
  [2, 6, 4].map((day) => createPhrase(day))
)

it('merges saved items, newest first', () => {
  const savedItems = [3, 7, 1].map((day) => createPhrase(day))

  const { phrases } = updateIndex(index, savedItems)

  expect(getIds(phrases)).toEqual(['7', '6', '4', '3', '2', '1'])
})

it('replaces an edited item at its position', () => {
  const editedPhrase = createPhrase(4, { text: 'Edited' })

  const { phrases } = updateIndex(index, [editedPhrase])

  expect(phrases).toEqual([createPhrase(6), editedPhrase, createPhrase(2)])
})

it('removes a deleted item', () => {
  const { phrases, itemsById } = updateIndex(index, [], ['4'])

  expect(getIds(phrases)).toEqual(['6', '2'])
  expect(itemsById.has('4')).toBe(false)
})

it('keeps the identity of unaffected lists', () => {
  const { favourites, recordings } = updateIndex(index, [createPhrase(5)])

  expect(favourites).toBe(index.favourites)
  expect(recordings).toBe(index.recordings)
})
