import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '@/components/Notice'
import { useRuntime } from '@/runtime/RuntimeContext'

export function PreviewUnavailableNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { playback } = useRuntime()
  const canPreview = useStore(playback.store, (state) => state.canPreview)

  if (canPreview) return null
  return (
    <Notice
      tone="info"
      icon="phone-call"
      message={t('voices.previewUnavailable')}
    />
  )
}
