import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback'
import type { HapticFeedback, Haptics } from './Haptics'

const FEEDBACK_TYPES: Record<HapticFeedback, keyof typeof HapticFeedbackTypes> =
  {
    send: 'impactLight',
    stop: 'impactHeavy',
    selection: 'selection',
    warning: 'notificationWarning',
  }

export function createDeviceHaptics(): Haptics {
  return { triggerFeedback: (feedback) => trigger(FEEDBACK_TYPES[feedback]) }
}
