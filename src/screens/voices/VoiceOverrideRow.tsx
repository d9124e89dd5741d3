import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { resolveVoice } from '@/features/voices/resolveVoice'
import type { StackScreenProps } from '@/navigation/types'
import { useIsPremium } from '@/screens/shared/useIsPremium'
import { useVoicesState } from '@/screens/shared/useVoicesState'
import { formatVoiceSummary } from './formatVoice'
import { useVoiceDescriptions } from './useVoiceDescriptions'

interface VoiceOverrideRowProps {
  /** Null speaks the phrase with the voice in use. */
  voiceId: string | null
  onChange: (voiceId: string | null) => void
}

/** Belongs in the Phrase editor, whose route receives the picker's result. */
export function VoiceOverrideRow({
  voiceId,
  onChange,
}: VoiceOverrideRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { pickedVoice } =
    useRoute<StackScreenProps<'PhraseEditor'>['route']>().params
  const voice = useVoiceDescriptions().find(({ id }) => id === voiceId)
  const voices = useVoicesState('voices')
  const isPremium = useIsPremium()
  const { fallbackReason } = resolveVoice(
    { voiceId, usePersonalVoice: false },
    voices,
    isPremium
  )
  const notifyChange = useEffectEvent(onChange)

  useEffect(() => {
    if (pickedVoice) notifyChange(pickedVoice.id)
  }, [pickedVoice])

  function formatValue(): string {
    if (voiceId === null) return t('voices.override.none')
    if (!voice) return t('voices.override.unavailable')
    return formatVoiceSummary(voice, { includesLanguage: false })
  }

  return (
    <ListRow
      icon="audio-lines"
      title={t('voices.override.title')}
      value={formatValue()}
      caption={
        fallbackReason ? t(`voices.override.${fallbackReason}`) : undefined
      }
      hasChevron
      onPress={() => navigation.navigate('VoicePicker', { voiceId })}
    />
  )
}
