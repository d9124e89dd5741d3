import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useRef } from 'react'
import { isVoiceLocked } from '@/features/voices/resolveVoice'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { VoiceInfo } from '@/services/speech-synthesizer/SpeechSynthesizer'

export type SelectVoice = (voice: VoiceInfo | null) => void

/**
 * Wraps `onSelect` so that a locked voice opens the Paywall. That voice is
 * selected if the user returns with Premium, and discarded otherwise.
 */
export function useVoiceSelection(onSelect: SelectVoice): SelectVoice {
  const navigation = useNavigation()
  const { premium } = useRuntime()
  const pendingVoiceRef = useRef<VoiceInfo>(null)

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const pendingVoice = pendingVoiceRef.current
        pendingVoiceRef.current = null
        if (pendingVoice && premium.store.getState().isPremium)
          onSelect(pendingVoice)
      }),
    [navigation, onSelect, premium]
  )

  return useCallback(
    (voice) => {
      if (voice && isVoiceLocked(voice, premium.store.getState().isPremium)) {
        pendingVoiceRef.current = voice
        navigation.navigate('Paywall')
      } else {
        onSelect(voice)
      }
    },
    [navigation, onSelect, premium]
  )
}
