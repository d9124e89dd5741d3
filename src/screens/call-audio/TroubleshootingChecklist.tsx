import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/Badge'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { Section } from '@/components/Section'
import { formatPercent } from '@/i18n/formatNumber'
import { useSetting } from '@/screens/shared/useSetting'
import type { CallAudioStatus } from '@/services/call-audio/CallAudio'

const LOW_VOLUME_THRESHOLD = 0.25

interface TroubleshootingChecklistProps {
  audioStatus: CallAudioStatus
  isSpeakerRequired: boolean
}

export function TroubleshootingChecklist({
  audioStatus: { route, systemVolume },
  isSpeakerRequired,
}: TroubleshootingChecklistProps): ReactElement {
  const { t, i18n } = useTranslation()
  const appVolume = useSetting('volume')

  return (
    <Section title={t('callAudio.checklist.title')}>
      <RowGroup>
        <ListRow
          icon="mic-off"
          title={t('callAudio.checklist.mute.title')}
          caption={t('callAudio.checklist.mute.message')}
        />
        <StatusRow
          icon="speaker"
          title={t('callAudio.checklist.route.title')}
          caption={t(
            `callAudio.checklist.route.${isSpeakerRequired ? 'speaker' : 'direct'}`
          )}
          value={t(`callAudio.routes.${route}`)}
          hasWarning={isSpeakerRequired && route !== 'speaker'}
        />
        <StatusRow
          icon="volume-2"
          title={t('callAudio.checklist.systemVolume.title')}
          caption={t('callAudio.checklist.systemVolume.message')}
          value={formatPercent(systemVolume, i18n.language)}
          hasWarning={systemVolume < LOW_VOLUME_THRESHOLD}
        />
        <StatusRow
          icon="audio-lines"
          title={t('callAudio.checklist.appVolume.title')}
          caption={t('callAudio.checklist.appVolume.message')}
          value={formatPercent(appVolume, i18n.language)}
          hasWarning={appVolume < LOW_VOLUME_THRESHOLD}
        />
        <ListRow
          icon="phone-outgoing"
          title={t('callAudio.checklist.testCall.title')}
          caption={t('callAudio.checklist.testCall.message')}
        />
        <ListRow
          icon="monitor-smartphone"
          title={t('callAudio.checklist.secondDevice.title')}
          caption={t('callAudio.checklist.secondDevice.message')}
        />
      </RowGroup>
    </Section>
  )
}

interface StatusRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'title' | 'caption'
> {
  value: string
  hasWarning: boolean
}

function StatusRow({
  value,
  hasWarning,
  ...rowProps
}: StatusRowProps): ReactElement {
  const badge = hasWarning ? (
    <Badge label={value} tone="warning" icon="triangle-alert" />
  ) : (
    <Badge label={value} />
  )
  return <ListRow {...rowProps} badge={badge} />
}
