import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Badge } from '@/components/Badge'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { useRuntime } from '@/runtime/RuntimeContext'

export function ItemBadges({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation()
  const isRejected = useStore(useRuntime().sync.store, (state) =>
    state.rejectedIds.has(item.id)
  )
  const mediaState = item.type === 'recording' ? item.mediaState : null

  return (
    <>
      {item.category !== 'general' && (
        <Badge label={t(`library.categories.${item.category}`)} />
      )}
      {mediaState === 'downloading' && (
        <Badge icon="cloud-download" label={t('library.row.downloading')} />
      )}
      {mediaState === 'missing' && (
        <Badge
          tone="warning"
          icon="triangle-alert"
          label={t('library.row.missing')}
        />
      )}
      {isRejected && (
        <Badge
          tone="warning"
          icon="cloud-off"
          label={t('library.row.notSynced')}
        />
      )}
    </>
  )
}
