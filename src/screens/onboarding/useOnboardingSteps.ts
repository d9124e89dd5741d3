import { useRuntime } from '@/runtime/RuntimeContext'
import { useInjectionPermission } from '@/screens/shared/useInjectionPermission'
import { useIsPersonalVoiceSupported } from '@/screens/shared/useVoicesState'

interface CardStep {
  name: 'typing' | 'speaking' | 'calls' | 'speakerCalls'
  requestPermission?: never
}

export interface PermissionStep {
  name: 'microphone' | 'personalVoice' | 'callAudio'
  requestPermission: () => Promise<unknown>
}

/** Replaces `callAudio` until the user turns on "Add Audio in Calls". */
interface SystemSwitchStep {
  name: 'callAudioSwitch'
  requestPermission?: never
}

export type OnboardingStep = CardStep | PermissionStep | SystemSwitchStep

/** Returns the three cards, then one step for each permission this device has. */
export function useOnboardingSteps(): [OnboardingStep, ...OnboardingStep[]] {
  const { calls, services, voices } = useRuntime()
  const injectionPermission = useInjectionPermission()
  const isPersonalVoiceSupported = useIsPersonalVoiceSupported()
  const isInjectionSupported = injectionPermission !== 'unsupported'

  const steps: [OnboardingStep, ...OnboardingStep[]] = [
    { name: 'typing' },
    { name: 'speaking' },
    { name: isInjectionSupported ? 'calls' : 'speakerCalls' },
    {
      name: 'microphone',
      requestPermission: services.permissions.requestMicrophonePermission,
    },
  ]
  if (isPersonalVoiceSupported) {
    steps.push({
      name: 'personalVoice',
      requestPermission: voices.requestPersonalVoice,
    })
  }
  if (injectionPermission === 'serviceDisabled') {
    steps.push({ name: 'callAudioSwitch' })
  } else if (isInjectionSupported) {
    steps.push({
      name: 'callAudio',
      requestPermission: calls.audio.requestInjectionPermission,
    })
  }
  return steps
}
