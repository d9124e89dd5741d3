import { useMemo } from 'react'
import {
  describeVoices,
  type VoiceDescription,
} from '@/features/voices/describeVoices'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useVoicesState } from '@/screens/shared/useVoicesState'

/** Empty until the voice list has loaded. */
export function useVoiceDescriptions(): VoiceDescription[] {
  const { i18n, services } = useRuntime()
  const voices = useVoicesState('voices')
  const [userLanguageTag] = services.device.languageTags

  return useMemo(
    () => describeVoices(voices ?? [], userLanguageTag, i18n),
    [voices, userLanguageTag, i18n]
  )
}
