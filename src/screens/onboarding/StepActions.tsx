import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { spacing } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SystemRequestButton } from '@/screens/shared/SystemRequestButton'
import { createTapGuard } from '@/utils/createTapGuard'
import { useOnboardingLayout } from './useOnboardingLayout'
import type { OnboardingStep, PermissionStep } from './useOnboardingSteps'

/** Consecutive steps share a button position, so one guard covers them all. */
const CONTROL_ID = 'stepAction'

interface StepActionsProps {
  step: OnboardingStep
  onComplete: () => void
}

export function StepActions({
  step,
  onComplete,
}: StepActionsProps): ReactElement {
  const { t } = useTranslation()
  const { callAudio } = useRuntime().services
  const { isHorizontal } = useOnboardingLayout()
  const [acceptTap] = useState(createTapGuard)

  function completeStep(): void {
    if (acceptTap(CONTROL_ID)) onComplete()
  }

  async function requestAndComplete({
    requestPermission,
  }: PermissionStep): Promise<void> {
    if (!acceptTap(CONTROL_ID)) return
    await requestPermission()
    onComplete()
  }

  if (!step.requestPermission && step.name !== 'callAudioSwitch') {
    return <Button label={t('common.continue')} onPress={completeStep} />
  }
  return (
    <View style={[styles.buttons, isHorizontal && styles.row]}>
      <Button
        size="compact"
        variant="text"
        label={t('onboarding.notNow')}
        onPress={completeStep}
      />
      {step.requestPermission ? (
        <SystemRequestButton
          label={t(`onboarding.steps.${step.name}.action`)}
          onRequest={() => requestAndComplete(step)}
          style={styles.primaryButton}
        />
      ) : (
        <SystemRequestButton
          label={t('common.openSettings')}
          onRequest={callAudio.openInjectionSettings}
          style={styles.primaryButton}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  primaryButton: { flexGrow: 1, flexShrink: 1 },
})
