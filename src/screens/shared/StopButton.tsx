import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { IconButton } from '@/components/IconButton'
import { useRuntime } from '@/runtime/RuntimeContext'

interface StopButtonProps {
  size?: number
}

/** Clears the queue and cancels a pending Greeting. Disabled when idle. */
export function StopButton({ size }: StopButtonProps): ReactElement {
  const { t } = useTranslation()
  const { greetings, playback, services } = useRuntime()
  const isPlaying = useStore(playback.store, (state) => state.isPlaying)
  const isGreetingPending = useStore(
    greetings.store,
    (state) => state.isGreetingPending
  )

  function handlePress(): void {
    playback.stopPlayback()
    services.haptics.triggerFeedback('stop')
  }

  return (
    <IconButton
      icon="stop-filled"
      label={t('common.stop')}
      variant="dangerTinted"
      size={size}
      disabled={!isPlaying && !isGreetingPending}
      onPress={handlePress}
    />
  )
}
