import { useId, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import type { LineContent } from '@/features/playback/Line'
import { useRuntime } from '@/runtime/RuntimeContext'
import { usePreview } from './usePreview'

interface PreviewButtonProps {
  content: LineContent
  disabled?: boolean
}

export function PreviewButton({
  content,
  disabled = false,
}: PreviewButtonProps): ReactElement {
  const { t } = useTranslation()
  const { playback } = useRuntime()
  const sourceId = useId()
  const { canPreview, isPlaying, togglePreview } = usePreview(sourceId, () =>
    playback.previewContent(content, sourceId)
  )
  const idleLabel = t(
    canPreview ? 'common.preview' : 'playback.previewUnavailable'
  )

  return (
    <Button
      size="compact"
      variant={isPlaying ? 'dangerTinted' : 'tinted'}
      icon={isPlaying ? 'stop-filled' : 'play-filled'}
      label={isPlaying ? t('common.stop') : idleLabel}
      disabled={!isPlaying && (disabled || !canPreview)}
      onPress={togglePreview}
    />
  )
}
