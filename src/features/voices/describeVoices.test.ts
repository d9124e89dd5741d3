import { createI18n } from '@/i18n/createI18n'
import { describeVoices } from './describeVoices'

function createVoice(id, overrides = {}) {
  return { id, name: null, language: 'en-US', quality: 'default', ...overrides }
}

function describeForUser(voices, languageTag = 'en-US') {
  return describeVoices(voices, languageTag, createI18n([languageTag]))
}

function getNamesById(voices) {
  return Object.fromEntries(
    describeForUser(voices).map(({ id, displayName }) => [id, displayName])
  )
}

describe('describeVoices', () => {
  it('numbers unnamed voices by id, whatever their order and quality', () => {
    const voices = [
      createVoice('en-us-x-tpc-local'),
      createVoice('en-us-x-iob-local', { quality: 'premium' }),
    ]

    expect(getNamesById(voices)).toEqual({
      'en-us-x-iob-local': 'Voice 1',
      'en-us-x-tpc-local': 'Voice 2',
    })
  })

  it('keeps a number when another locale is installed', () => {
    const voices = [
      createVoice('en-au-x-afh-local', { language: 'en-AU' }),
      createVoice('en-us-x-iob-local'),
    ]

    expect(getNamesById(voices)['en-us-x-iob-local']).toBe('Voice 1')
  })

  it('numbers a voice that repeats a name, language and quality', () => {
    const voices = ['compact', 'super-compact'].map((id) =>
      createVoice(id, { name: 'Samantha' })
    )

    expect(getNamesById(voices)).toEqual({
      compact: 'Samantha',
      'super-compact': 'Samantha 2',
    })
  })

  it.each([
    ['en-GB', 'en-US', 'English', 'United Kingdom'],
    ['en-GB', 'fr-FR', 'Anglais', 'Royaume-Uni'],
    ['pt_br', 'en-US', 'Portuguese', 'Brazil'],
    ['es-419', 'en-US', 'Spanish', 'Latin America'],
    ['zh-Hant-TW', 'en-US', 'Chinese', 'Taiwan'],
    ['iw-IL', 'en-US', 'Hebrew', 'Israel'],
    ['ar-001', 'en-US', 'Arabic', null],
    ['en-scotland', 'en-US', 'English', null],
    ['qqq-QQ', 'en-US', 'Qqq', 'QQ'],
  ])(
    'names language=%s for a %s user',
    (language, userTag, languageName, regionName) => {
      const [voice] = describeForUser(
        [createVoice('id', { language })],
        userTag
      )

      expect(voice).toMatchObject({ languageName, regionName })
    }
  )

  it('sorts the accent of the user first', () => {
    const voices = ['en-US', 'en-AU', 'en-GB'].map((language) =>
      createVoice(language, { language })
    )

    const sortedIds = describeForUser(voices, 'en-GB').map(({ id }) => id)

    expect(sortedIds).toEqual(['en-GB', 'en-AU', 'en-US'])
  })
})
