import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/runtime/RuntimeContext'
import { AnnouncedNotice } from './AnnouncedNotice'
import { useSetting } from './useSetting'

/** Says why a setting was not stored. Render it outside the scrolling content. */
export function SaveErrorNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { settings } = useRuntime()
  const saveFailure = useSetting('saveFailure')

  if (!saveFailure) return null
  return (
    <AnnouncedNotice
      tone="danger"
      message={t(`settings.saveFailures.${saveFailure}`)}
      action={{
        label: t('common.retry'),
        onPress: () => void settings.flushChanges(),
      }}
    />
  )
}
