import fc from 'fast-check'
import { findPage, getExcerpt, splitPages } from './textPages'

const longText = fc
  .array(
    fc.constantFrom('word ', 'a', '\n', '😀', '字'.repeat(70), '😀'.repeat(40)),
    { minLength: 1, maxLength: 80, size: 'max' }
  )
  .map((parts) => parts.join(''))

it('splits text into pages with no loss', () => {
  fc.assert(
    fc.property(longText, (text) => {
      expect(splitPages(text).join('')).toBe(text)
    }),
    { seed: 1 }
  )
})

it('never splits a surrogate pair', () => {
  fc.assert(
    fc.property(longText, (text) => {
      expect(splitPages(text).join('|')).not.toMatch(/\p{Surrogate}/u)
    }),
    { seed: 1 }
  )
})

it('finds the page that holds any character', () => {
  fc.assert(
    fc.property(longText, fc.nat(), (text, offset) => {
      const index = offset % text.length
      const { start, end } = findPage(text, index)
      expect(index).toBeGreaterThanOrEqual(start)
      expect(index).toBeLessThan(end)
    }),
    { seed: 1 }
  )
})

it('ends an excerpt after a whole word', () => {
  expect(getExcerpt('prescription '.repeat(20))).toMatch(
    /^(prescription ){4}prescription…$/
  )
})
