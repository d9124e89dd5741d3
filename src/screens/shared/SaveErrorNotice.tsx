import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/runtime/RuntimeContext'
import { AnnouncedNotice } from './AnnouncedNotice'

/** Render it while `hasSaveError` is set, outside the scrolling content. */
export function SaveErrorNotice(): ReactElement {
  const { t } = useTranslation()
  const { settings } = useRuntime()

  return (
    <AnnouncedNotice
      tone="danger"
      message={t('settings.saveError')}
      action={{
        label: t('common.retry'),
        onPress: () => void settings.flushChanges(),
      }}
    />
  )
}
