import { getPreviewText } from './getPreviewText'

describe('getPreviewText', () => {
  it('returns a sentence in the language of the tag', () => {
    expect(getPreviewText('es-MX')).toMatch(/^Hola/)
  })

  it('returns digits for a language with no sentence', () => {
    expect(getPreviewText('cy-GB')).toBe('1, 2, 3, 4, 5.')
  })
})
