import { format } from 'date-fns/format'
import { isToday } from 'date-fns/isToday'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { IconName } from '@/components/Icon'
import { getSyncPhase, type SyncPhase } from '@/features/sync/getSyncPhase'
import { formatClockTime, getDateLocale } from '@/i18n/formatDate'
import { useRuntime } from '@/runtime/RuntimeContext'

const PHASE_ICONS: Record<SyncPhase, IconName> = {
  off: 'cloud-off',
  paused: 'cloud-off',
  syncing: 'refresh-cw',
  incomplete: 'cloud-alert',
  synced: 'cloud-check',
}

interface SyncSummary {
  phase: SyncPhase
  icon: IconName
  title: string
  /** The last sync and the remaining work, one line each. */
  details: string
}

function useLastSyncedText(lastSyncedAt: string | null): string {
  const { t, i18n } = useTranslation()
  const { uses24HourClock } = useRuntime().services.device
  if (!lastSyncedAt) return t('sync.neverSynced')
  if (isToday(lastSyncedAt)) {
    const time = formatClockTime(lastSyncedAt, i18n.language, uses24HourClock)
    return t('sync.lastSyncedToday', { time })
  }
  const date = format(lastSyncedAt, 'PP', {
    locale: getDateLocale(i18n.language),
  })
  return t('sync.lastSyncedOnDate', { date })
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation()
  const { library, sync } = useRuntime()
  const state = useStore(sync.store)
  const { hasSyncedCopy, lastSyncedAt, pendingCount, rejectedIds } = state
  const downloadCount = useStore(
    library.store,
    ({ recordings }) =>
      recordings.filter(
        ({ id, mediaState }) =>
          mediaState !== 'available' && !rejectedIds.has(id)
      ).length
  )
  const lastSyncedText = useLastSyncedText(lastSyncedAt)

  const phase = getSyncPhase(state, downloadCount)
  const lines =
    phase === 'off'
      ? [hasSyncedCopy && t('sync.copyKept')]
      : [
          lastSyncedText,
          pendingCount > 0 && t('sync.pendingCount', { count: pendingCount }),
          downloadCount > 0 &&
            t('sync.downloadCount', { count: downloadCount }),
        ]
  return {
    phase,
    icon: PHASE_ICONS[phase],
    title: t(`sync.status.${phase}`),
    details: lines.filter(Boolean).join('\n'),
  }
}
