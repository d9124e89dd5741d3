import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PlayButton } from '@/components/PlayButton'
import { getPreviewText } from '@/features/voices/getPreviewText'
import { useRuntime } from '@/runtime/RuntimeContext'
import { usePreview } from '@/screens/shared/usePreview'
import type { VoiceInfo } from '@/services/speech-synthesizer/SpeechSynthesizer'

interface VoicePreviewButtonProps {
  /** Null is the system default voice. */
  voice: VoiceInfo | null
  sourceId: string
  label: string
}

export function VoicePreviewButton({
  voice,
  sourceId,
  label,
}: VoicePreviewButtonProps): ReactElement {
  const { t } = useTranslation()
  const { playback, services } = useRuntime()
  const languageTag = voice?.language ?? services.device.languageTags[0]
  const { canPreview, isPlaying, togglePreview } = usePreview(sourceId, () =>
    playback.previewVoice(
      voice?.id ?? null,
      getPreviewText(languageTag),
      sourceId
    )
  )

  return (
    <PlayButton
      isPlaying={isPlaying}
      label={isPlaying ? t('voices.stopPreview') : label}
      disabled={!canPreview}
      onPress={togglePreview}
    />
  )
}
