import { getImportTitle } from './getImportTitle'

it.each([
  ['MEMO.M4A', 'MEMO'],
  ['Voice  memo 1.mp3', 'Voice memo 1'],
  ['Zoe\u0308 à Noël.wav', 'Zoë à Noël'],
  ['100%25 sure %.aac', '100%25 sure %'],
  ['Meeting 12.30', 'Meeting 12.30'],
  ['.m4a', null],
  [null, null],
])('derives the title of %j', (fileName, expectedTitle) => {
  expect(getImportTitle(fileName)).toBe(expectedTitle)
})

it('cuts a long name to 80 characters', () => {
  expect(getImportTitle(`${'a'.repeat(120)}.m4a`)).toBe('a'.repeat(80))
})

it.each([
  ['a surrogate pair', 79, '😀'],
  ['a flag', 78, '🇫🇷'],
  ['a skin tone', 78, '👋🏽'],
  ['a joined emoji', 75, '👩‍👩‍👧'],
  ['a combining mark', 79, 'कि'],
])('does not cut inside %s', (_kind, prefixLength, character) => {
  const prefix = 'a'.repeat(prefixLength)

  expect(getImportTitle(`${prefix}${character}.m4a`)).toBe(prefix)
})
