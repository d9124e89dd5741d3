import { createCatalog } from './createCatalog'

function createPackageCatalog(...credits) {
  return createCatalog([
    [
      'packages',
      credits.map(([name, text]) => ({ name, license: 'MIT', text })),
    ],
  ])
}

it('stores a paragraph once regardless of its line wraps', () => {
  const { entries, paragraphs } = createPackageCatalog(
    ['first', 'Copyright A\n\nPermission is\ngranted.\n'],
    ['second', 'Copyright B\r\n\r\n  Permission\r\n  is granted.']
  )

  expect(paragraphs).toEqual([
    'Copyright A',
    'Permission is granted.',
    'Copyright B',
  ])
  expect(entries[1].paragraphIndexes).toEqual([2, 1])
})

it('does not depend on the order of the credits', () => {
  expect(createPackageCatalog(['b', 'Text B'], ['a', 'Text A'])).toEqual(
    createPackageCatalog(['a', 'Text A'], ['b', 'Text B'])
  )
})

it('lists each distinct text of a package once', () => {
  const { entries } = createPackageCatalog(
    ['a', 'Old'],
    ['a', 'Old'],
    ['a', 'New']
  )

  expect(entries).toHaveLength(2)
})
