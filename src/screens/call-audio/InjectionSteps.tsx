import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { RowGroup } from '@/components/RowGroup'
import { Section } from '@/components/Section'
import { StepRow } from '@/components/StepRow'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SystemRequestButton } from '@/screens/shared/SystemRequestButton'
import type { InjectionPermission } from '@/services/call-audio/CallAudio'

interface InjectionStepsProps {
  permission: Exclude<InjectionPermission, 'unsupported'>
}

export function InjectionSteps({
  permission,
}: InjectionStepsProps): ReactElement {
  const { t } = useTranslation()
  const { calls, services } = useRuntime()
  const isServiceEnabled = permission !== 'serviceDisabled'
  const settingsButton = (
    <SystemRequestButton
      size="compact"
      label={t('common.openSettings')}
      onRequest={services.callAudio.openInjectionSettings}
      style={styles.button}
    />
  )

  return (
    <Section title={t('callAudio.steps.setupTitle')}>
      <RowGroup>
        <StepRow
          stepNumber={1}
          isComplete={isServiceEnabled}
          title={t('callAudio.steps.systemSwitch.title')}
          caption={t(
            `callAudio.steps.systemSwitch.${isServiceEnabled ? 'on' : 'off'}`
          )}
        >
          {!isServiceEnabled && settingsButton}
        </StepRow>
        <StepRow
          stepNumber={2}
          isComplete={permission === 'granted'}
          title={t('callAudio.steps.permission.title')}
          caption={t(`callAudio.steps.permission.${permission}`)}
        >
          {permission === 'denied' && settingsButton}
          {permission === 'undetermined' && (
            <SystemRequestButton
              size="compact"
              label={t('callAudio.steps.permission.request')}
              onRequest={calls.audio.requestInjectionPermission}
              style={styles.button}
            />
          )}
        </StepRow>
        <StepRow
          stepNumber={3}
          title={t('callAudio.steps.join.title')}
          caption={t('callAudio.steps.join.message')}
        />
      </RowGroup>
    </Section>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
})
