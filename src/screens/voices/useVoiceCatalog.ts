import { useMemo, useState } from 'react'
import type { VoiceDescription } from '@/features/voices/describeVoices'
import {
  listVoiceLanguages,
  type VoiceLanguage,
} from '@/features/voices/listVoiceLanguages'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useVoicesState } from '@/screens/shared/useVoicesState'
import { useVoiceDescriptions } from './useVoiceDescriptions'

export interface VoiceCatalog {
  voices: VoiceDescription[]
  /** The voice in use. Null is the system default. */
  activeVoice: VoiceDescription | null
  languages: VoiceLanguage[]
  /** Null shows every language. */
  selectedLanguage: VoiceLanguage | null
  selectLanguage: (languageCode: string | null) => void
}

/** The filter starts on the language of `initialVoiceId`, or else the user's. */
export function useVoiceCatalog(initialVoiceId?: string | null): VoiceCatalog {
  const { languageTags } = useRuntime().services.device
  const voices = useVoiceDescriptions()
  const activeVoiceId = useVoicesState('activeVoiceId')
  const activeVoice = voices.find(({ id }) => id === activeVoiceId) ?? null
  const languages = useMemo(
    () => listVoiceLanguages(voices, languageTags),
    [voices, languageTags]
  )
  const [selectedCode, selectLanguage] = useState<string | null | undefined>(
    () => voices.find(({ id }) => id === initialVoiceId)?.languageCode
  )
  const selectedLanguage =
    languages.find(({ code, isUserLanguage }) =>
      selectedCode === undefined ? isUserLanguage : code === selectedCode
    ) ?? null

  return { voices, activeVoice, languages, selectedLanguage, selectLanguage }
}
