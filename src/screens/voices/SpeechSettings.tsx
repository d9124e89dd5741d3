import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { SliderRow } from '@/components/SliderRow'
import {
  MAX_VOICE_MULTIPLIER,
  MIN_VOICE_MULTIPLIER,
} from '@/features/settings/settingsSchema'
import type { VoiceDescription } from '@/features/voices/describeVoices'
import { formatDecimal, formatPercent } from '@/i18n/formatNumber'
import { useRuntime } from '@/runtime/RuntimeContext'
import { AnnouncedNotice } from '@/screens/shared/AnnouncedNotice'
import { useSetting } from '@/screens/shared/useSetting'
import { formatVoiceSummary } from './formatVoice'
import { VoicePreviewButton } from './VoicePreviewButton'

const MULTIPLIER_RANGE = {
  minimumValue: MIN_VOICE_MULTIPLIER,
  maximumValue: MAX_VOICE_MULTIPLIER,
  step: 0.1,
}
const VOLUME_RANGE = { minimumValue: 0, maximumValue: 1, step: 0.1 }

interface SpeechSettingsProps {
  /** Null is the system default voice. */
  activeVoice: VoiceDescription | null
}

export function SpeechSettings({
  activeVoice,
}: SpeechSettingsProps): ReactElement {
  const { t, i18n } = useTranslation()
  const { updateSettings } = useRuntime().settings
  const rate = useSetting('rate')
  const pitch = useSetting('pitch')
  const volume = useSetting('volume')

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('voices.activeVoice')}
          caption={
            activeVoice
              ? formatVoiceSummary(activeVoice, { includesLanguage: true })
              : t('voices.systemDefault.title')
          }
          // A caption that wrapped would move the list during a selection.
          numberOfLines={1}
          leadingControl={
            <VoicePreviewButton
              voice={activeVoice}
              sourceId="activeVoice"
              label={t('voices.previewActiveVoice')}
            />
          }
        />
        <SliderRow
          {...MULTIPLIER_RANGE}
          label={t('voices.rate')}
          value={rate}
          formatValue={(value) => `${formatDecimal(value, i18n.language)}×`}
          onValueChange={(value) => updateSettings({ rate: value })}
        />
        <SliderRow
          {...MULTIPLIER_RANGE}
          label={t('voices.pitch')}
          value={pitch}
          formatValue={(value) => formatDecimal(value, i18n.language)}
          onValueChange={(value) => updateSettings({ pitch: value })}
        />
        <SliderRow
          {...VOLUME_RANGE}
          label={t('voices.volume')}
          value={volume}
          formatValue={(value) => formatPercent(value, i18n.language)}
          onValueChange={(value) => updateSettings({ volume: value })}
        />
      </RowGroup>
      {volume === 0 && (
        <AnnouncedNotice
          tone="warning"
          icon="volume-x"
          message={t('voices.volumeZero')}
        />
      )}
    </>
  )
}
