import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RowGroup } from '@/components/RowGroup'
import { StepRow } from '@/components/StepRow'
import { ThemedText } from '@/components/ThemedText'
import type { ModalState } from '@/components/useModal'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PlaybackSheet } from '@/screens/shared/PlaybackSheet'
import { SystemRequestButton } from '@/screens/shared/SystemRequestButton'

const STEP_NAMES = ['open', 'find', 'download'] as const

/** iOS has no public link to its voice downloads, so it has no button. */
export function MoreVoicesSheet({
  modal,
}: {
  modal: ModalState
}): ReactElement {
  const { t } = useTranslation()
  const { device, speechSynthesizer } = useRuntime().services

  return (
    <PlaybackSheet modal={modal} title={t('voices.more.title')}>
      <RowGroup variant="plain">
        {STEP_NAMES.map((stepName, index) => (
          <StepRow
            key={stepName}
            stepNumber={index + 1}
            title={t(`voices.more.${device.platform}.${stepName}`)}
          />
        ))}
      </RowGroup>
      <ThemedText variant="caption" color="textMuted">
        {t(`voices.more.${device.platform}.note`)}
      </ThemedText>
      {device.platform === 'android' && (
        <SystemRequestButton
          label={t('voices.more.openInstaller')}
          onRequest={speechSynthesizer.openVoiceInstaller}
        />
      )}
    </PlaybackSheet>
  )
}
