import { formatDecimal, formatPercent } from './formatNumber'

describe('formatDecimal', () => {
  it.each([
    ['en', '1.0'],
    ['fr', '1,0'],
  ])('uses the decimal separator of %s', (language, expectedText) => {
    expect(formatDecimal(1, language)).toBe(expectedText)
  })
})

describe('formatPercent', () => {
  it('rounds to a whole percentage', () => {
    expect(formatPercent(0.899, 'en')).toBe('90%')
  })
})
