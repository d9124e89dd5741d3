import { createI18n } from './createI18n'

describe('createI18n', () => {
  it.each([
    [['en-US'], 'Save'],
    [['fr-CA'], 'Enregistrer'],
    [['de-DE', 'fr-FR', 'en'], 'Enregistrer'],
    [['ja-JP'], 'Save'],
  ])('translates for the language tags %j', (languageTags, expectedText) => {
    expect(createI18n(languageTags).t('common.save')).toBe(expectedText)
  })

  it('keeps instances independent', () => {
    const english = createI18n(['en'])

    createI18n(['fr'])

    expect(english.t('common.save')).toBe('Save')
  })

  it.each([
    `<b>Tom & Sam's</b>`,
    '$t(common.save)',
    '{{total}}',
    '{{- total}}',
    '$& costs $1',
  ])('interpolates the user text %s unchanged', (title) => {
    const i18n = createI18n(['en'])
    i18n.addResource('en', 'translation', 'summary', '{{title}} of {{total}}')

    expect(i18n.t('summary', { title, total: 3 })).toBe(`${title} of 3`)
  })

  it.each([
    [0, '0 ligne'],
    [2000, '2\u202f000 lignes'],
  ])('applies French plural and number rules to %d', (count, expectedText) => {
    const i18n = createI18n(['fr'])
    i18n.addResources('fr', 'translation', {
      lineCount_one: '{{count, number}} ligne',
      lineCount_other: '{{count, number}} lignes',
    })

    expect(i18n.t('lineCount', { count })).toBe(expectedText)
  })
})
