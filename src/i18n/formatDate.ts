import type { Locale } from 'date-fns'
import { format } from 'date-fns/format'
import { enGB } from 'date-fns/locale/en-GB'
import { fr } from 'date-fns/locale/fr'
import { selectLanguage, type Language } from './languages'

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, fr }

export function getDateLocale(language: string): Locale {
  return DATE_LOCALES[selectLanguage([language])]
}

/** Formats the local time of day as "18:20" or "6:20 PM". */
export function formatClockTime(
  date: Date | number | string,
  language: string,
  uses24HourClock: boolean
): string {
  const pattern = uses24HourClock ? 'H:mm' : 'h:mm a'
  return format(date, pattern, { locale: getDateLocale(language) })
}
