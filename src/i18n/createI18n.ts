// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules'
import { createInstance, type i18n, type I18nFormatModule } from 'i18next'
import { DEFAULT_LANGUAGE, selectLanguage, type Language } from './languages'
import { en } from './locales/en'
import { fr } from './locales/fr'

interface LanguageResources {
  translation: typeof en
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: LanguageResources
  }
}

const RESOURCES = {
  en: { translation: en },
  fr: { translation: fr },
} satisfies Record<Language, LanguageResources>

export const PLACEHOLDER_PATTERN = /\{\{.+?\}\}/g

interface MessageFormat extends I18nFormatModule {
  parse: (template: string, values: object, language: string) => string
}

/**
 * By default i18next searches its own output for `{{name}}` and `$t(key)`, so
 * it can rewrite user text. Interpolating each placeholder separately prevents
 * that. Templates therefore cannot nest keys.
 */
function createSinglePassFormat(instance: i18n): MessageFormat {
  return {
    type: 'i18nFormat',
    parse: (template, values, language) =>
      template.replace(PLACEHOLDER_PATTERN, (placeholder) =>
        instance.services.interpolator.interpolate(
          placeholder,
          values,
          language,
          {}
        )
      ),
  }
}

/** Returns an independent instance that is ready for use synchronously. */
export function createI18n(languageTags: readonly string[]): i18n {
  const instance = createInstance()
  void instance.use(createSinglePassFormat(instance)).init({
    resources: RESOURCES,
    lng: selectLanguage(languageTags),
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return instance
}
