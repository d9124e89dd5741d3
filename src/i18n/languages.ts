const LANGUAGES = ['en', 'fr'] as const

export type Language = (typeof LANGUAGES)[number]

export const DEFAULT_LANGUAGE: Language = 'en'

function isLanguage(subtag: string | undefined): subtag is Language {
  return LANGUAGES.some((language) => language === subtag)
}

/** Returns the first supported language of the BCP 47 `languageTags`. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const subtags = languageTags.map((tag) => tag.toLowerCase().split('-')[0])
  return subtags.find(isLanguage) ?? DEFAULT_LANGUAGE
}
