import englishLanguages from 'cldr-localenames-full/main/en/languages.json'
import englishRegions from 'cldr-localenames-full/main/en/territories.json'
import frenchLanguages from 'cldr-localenames-full/main/fr/languages.json'
import frenchRegions from 'cldr-localenames-full/main/fr/territories.json'
import type { Language } from '@/i18n/languages'

type NamesByCode = Record<string, string>

// Hermes has no Intl.DisplayNames, so the names are read from CLDR's tables.
const LANGUAGE_NAMES: Record<Language, NamesByCode> = {
  en: englishLanguages.main.en.localeDisplayNames.languages,
  fr: frenchLanguages.main.fr.localeDisplayNames.languages,
}

const REGION_NAMES: Record<Language, NamesByCode> = {
  en: englishRegions.main.en.localeDisplayNames.territories,
  fr: frenchRegions.main.fr.localeDisplayNames.territories,
}

/** Returns the capitalized name, or the code itself if CLDR has no name. */
export function getLanguageName(
  languageCode: string,
  displayLanguage: Language
): string {
  const name = LANGUAGE_NAMES[displayLanguage][languageCode] ?? languageCode
  return name.charAt(0).toUpperCase() + name.slice(1)
}

export function getRegionName(
  regionCode: string,
  displayLanguage: Language
): string {
  return REGION_NAMES[displayLanguage][regionCode] ?? regionCode
}
