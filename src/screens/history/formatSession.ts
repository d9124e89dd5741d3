import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import type { i18n as I18n, TFunction } from 'i18next'
import type { SessionSummary } from '@/features/history/HistorySession'
import { getDateLocale } from '@/i18n/formatDate'

/** "Today", "Yesterday" or "Monday 4 January", with the year if it has passed. */
export function formatDay(date: string, i18n: I18n): string {
  if (isToday(date)) return i18n.t('history.today')
  if (isYesterday(date)) return i18n.t('history.yesterday')

  const pattern = i18n.t(
    `history.dayPattern.${isThisYear(date) ? 'thisYear' : 'otherYear'}`
  )
  const text = format(date, pattern, { locale: getDateLocale(i18n.language) })
  return text.charAt(0).toUpperCase() + text.slice(1)
}

function formatSessionDuration(session: SessionSummary, t: TFunction): string {
  const seconds = differenceInSeconds(session.endedAt, session.startedAt)
  if (seconds < 60) return t('history.duration.seconds', { seconds })

  const minutes = Math.round(seconds / 60)
  if (minutes < 60) return t('history.duration.minutes', { minutes })
  return t('history.duration.hours', {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  })
}

/** For example "4 min · 9 lines", or "In call · 9 lines" while `isOpen`. */
export function formatSessionTotals(
  session: SessionSummary,
  isOpen: boolean,
  t: TFunction
): string {
  return [
    isOpen ? t('history.inProgress') : formatSessionDuration(session, t),
    t('history.lineCount', { count: session.lineCount }),
  ].join(' · ')
}
