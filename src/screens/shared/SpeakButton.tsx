import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PlayButton } from '@/components/PlayButton'
import type { LineContent } from '@/features/playback/Line'
import { useRuntime } from '@/runtime/RuntimeContext'
import { createTapGuard } from '@/utils/createTapGuard'
import { useCallPhase } from './useCallPhase'
import { useIsSourceActive } from './useIsSourceActive'

interface SpeakButtonProps {
  content: LineContent
  sourceId: string
  /** Names the content in the accessible label. */
  title: string
  disabled?: boolean
}

/** Speaks saved content as a transcript line, so into the call if there is one. */
export function SpeakButton({
  content,
  sourceId,
  title,
  disabled,
}: SpeakButtonProps): ReactElement {
  const { t } = useTranslation()
  const { playback, services } = useRuntime()
  const isPlaying = useIsSourceActive(sourceId)
  const [acceptTap] = useState(createTapGuard)
  const playKey =
    useCallPhase() === 'idle' ? 'playback.playItem' : 'playback.sayItemInCall'

  function handlePress(): void {
    // The first tap turns this into Stop, so a repeated tap would drop the line.
    if (!acceptTap(sourceId)) return
    if (isPlaying) playback.stopPlayback()
    else playback.enqueueLine(content, sourceId)
    services.haptics.triggerFeedback(isPlaying ? 'stop' : 'send')
  }

  return (
    <PlayButton
      isPlaying={isPlaying}
      label={t(isPlaying ? 'playback.stopItem' : playKey, { title })}
      disabled={disabled}
      onPress={handlePress}
    />
  )
}
