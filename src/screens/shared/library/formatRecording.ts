import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import type { i18n as I18n } from 'i18next'
import type { Recording } from '@/features/library/LibraryItem'
import { getDateLocale } from '@/i18n/formatDate'
import { formatDuration } from '@/i18n/formatDuration'

/** A clip shorter than a second reads "0:01", since "0:00" looks empty. */
export function formatClipDuration(durationSec: number): string {
  return formatDuration(durationSec > 0 ? Math.max(durationSec, 1) : 0)
}

/** For example "0:12 · Recorded 8 Jan". */
export function formatRecordingDetails(
  { createdAt, durationSec, source }: Recording,
  i18n: I18n
): string {
  return i18n.t(`library.row.${source}`, {
    duration: formatClipDuration(durationSec),
    date: format(createdAt, isThisYear(createdAt) ? 'd MMM' : 'd MMM yyyy', {
      locale: getDateLocale(i18n.language),
    }),
  })
}
