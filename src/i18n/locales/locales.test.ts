import { PLACEHOLDER_PATTERN } from '../createI18n'
import { en } from './en'
import { fr } from './fr'

function listMessages(messages, keyPrefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + name, text: value }]
      : listMessages(value, `${keyPrefix}${name}.`)
  )
}

function listKeys(messages) {
  return listMessages(messages)
    .map(({ key }) => key)
    .sort()
}

function listPlaceholders(messages) {
  return listMessages(messages)
    .flatMap(({ key, text }) =>
      [...new Set(text.match(PLACEHOLDER_PATTERN))].map(
        (placeholder) => `${key} ${placeholder}`
      )
    )
    .sort()
}

describe('locales', () => {
  it('has the same keys in French and English', () => {
    expect(listKeys(fr)).toEqual(listKeys(en))
  })

  it('has the same placeholders in French and English', () => {
    expect(listPlaceholders(fr)).toEqual(listPlaceholders(en))
  })

  it('has no breaking space beside French punctuation', () => {
    const invalidMessages = listMessages(fr).filter(({ text }) =>
      / [?!:;»]|« /.test(text)
    )

    expect(invalidMessages).toEqual([])
  })

  it('has no nested keys', () => {
    const invalidMessages = listMessages({ en, fr }).filter(({ text }) =>
      text.includes('$t(')
    )

    expect(invalidMessages).toEqual([])
  })
})
