import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SystemRequestButton } from '@/screens/shared/SystemRequestButton'
import { createTapGuard } from '@/utils/createTapGuard'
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
    <>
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
        />
      ) : (
        <SystemRequestButton
          label={t('common.openSettings')}
          onRequest={callAudio.openInjectionSettings}
        />
      )}
    </>
  )
}
