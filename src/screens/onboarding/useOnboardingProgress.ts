import { useEffect, useState } from 'react'
import { BackHandler } from 'react-native'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useOnboardingSteps, type OnboardingStep } from './useOnboardingSteps'

export interface OnboardingProgress {
  step: OnboardingStep
  stepIndex: number
  stepCount: number
  /** Finishes onboarding after the last step. */
  showNextStep: () => void
  showPreviousStep: () => void
  finishOnboarding: () => void
}

export function useOnboardingProgress(): OnboardingProgress {
  const { services, settings } = useRuntime()
  const steps = useOnboardingSteps()
  const [stepIndex, setStepIndex] = useState(0)
  const hasBackButton = services.device.platform === 'android'

  useEffect(() => {
    if (!hasBackButton || stepIndex === 0) return undefined
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setStepIndex(stepIndex - 1)
        return true
      }
    )
    return () => subscription.remove()
  }, [hasBackButton, stepIndex])

  function finishOnboarding(): void {
    settings.updateSettings({ onboardingDone: true })
  }

  return {
    step: steps[stepIndex] ?? steps[0],
    stepIndex,
    stepCount: steps.length,
    showNextStep: () => {
      if (stepIndex + 1 < steps.length) setStepIndex(stepIndex + 1)
      else finishOnboarding()
    },
    showPreviousStep: () => setStepIndex(Math.max(0, stepIndex - 1)),
    finishOnboarding,
  }
}
