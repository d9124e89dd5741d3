import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { iconSizes } from '@/components/theme/tokens'
import type { VoiceDescription } from '@/features/voices/describeVoices'
import { isVoiceLocked } from '@/features/voices/resolveVoice'
import { useIsPremium } from '@/screens/shared/useIsPremium'
import { listVoiceDetails } from './formatVoice'
import type { SelectVoice } from './useVoiceSelection'
import { VoicePreviewButton } from './VoicePreviewButton'

/** The row that selects no particular voice. */
export interface DefaultOption {
  title: string
  caption: string
  /** Null is the system default voice. */
  previewVoice: VoiceDescription | null
  /** False lists the row alone, above every group. */
  isInSystemGroup: boolean
}

interface VoiceRowProps {
  /** Null shows `defaultOption`. */
  voice: VoiceDescription | null
  defaultOption: DefaultOption
  isSelected: boolean
  includesLanguage: boolean
  onSelect: SelectVoice
}

export const VoiceRow = memo(function VoiceRow({
  voice,
  defaultOption,
  isSelected,
  includesLanguage,
  onSelect,
}: VoiceRowProps): ReactElement {
  const { t } = useTranslation()
  const isPremium = useIsPremium()
  const isLocked = voice !== null && isVoiceLocked(voice, isPremium)
  const title = voice?.displayName ?? defaultOption.title
  const details = voice
    ? listVoiceDetails(voice, t, { includesLanguage })
    : [defaultOption.caption]
  const name = [title, ...details].join(', ')

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t('voices.lockedVoice', { name }) : name}
      title={title}
      caption={details.join(' · ')}
      accessory={
        <>
          {isSelected && <Icon name="circle-check" color="accentText" />}
          {isLocked && (
            <Icon name="lock" size={iconSizes.sm} color="textMuted" />
          )}
        </>
      }
      leadingControl={
        <VoicePreviewButton
          voice={voice ?? defaultOption.previewVoice}
          sourceId={voice ? `voice:${voice.id}` : 'defaultVoice'}
          label={t('voices.previewVoice', { name })}
        />
      }
      onPress={() => onSelect(voice)}
    />
  )
})
