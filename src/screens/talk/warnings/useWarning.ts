import { useState } from 'react'
import { useStore } from 'zustand'
import type { FallbackReason } from '@/features/voices/resolveVoice'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useCallPhase } from '@/screens/shared/useCallPhase'
import { useSetting } from '@/screens/shared/useSetting'
import { useCallOutput } from '../banner/useCallOutput'

export type Warning =
  | 'engineMissing'
  | 'systemVolumeZero'
  | 'appVolumeZero'
  | 'speakerRequired'
  | 'voiceMissing'
  | 'voiceLocked'

interface WarningControl {
  warning: Warning | null
  dismissVoiceWarning: () => void
}

/** Selects the most urgent warning. A second one would displace the transcript. */
export function useWarning(): WarningControl {
  const { calls, voices } = useRuntime()
  const hasEngine = useStore(voices.store, (state) => state.hasEngine)
  const fallbackReason = useStore(voices.store, (state) => state.fallbackReason)
  const isSystemVolumeZero = useStore(
    calls.audio.store,
    (status) => status.systemVolume === 0
  )
  const isAppVolumeZero = useSetting('volume') === 0
  const isJoined = useCallPhase() === 'joined'
  const output = useCallOutput()
  const [dismissedReason, setDismissedReason] = useState<FallbackReason | null>(
    null
  )
  if (dismissedReason && dismissedReason !== fallbackReason)
    setDismissedReason(null)

  function selectWarning(): Warning | null {
    if (!hasEngine) return 'engineMissing'
    if (isSystemVolumeZero) return 'systemVolumeZero'
    if (isAppVolumeZero) return 'appVolumeZero'
    if (isJoined && output !== 'injection' && output !== 'speaker')
      return 'speakerRequired'
    if (!fallbackReason || dismissedReason) return null
    return fallbackReason === 'missing' ? 'voiceMissing' : 'voiceLocked'
  }

  return {
    warning: selectWarning(),
    dismissVoiceWarning: () => setDismissedReason(fallbackReason),
  }
}
