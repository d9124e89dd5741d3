import type { HapticFeedback, Haptics } from '@/services/haptics/Haptics'

export interface FakeHaptics extends Haptics {
  readonly triggeredFeedback: HapticFeedback[]
}

export function createFakeHaptics(): FakeHaptics {
  const triggeredFeedback: HapticFeedback[] = []

  return {
    triggeredFeedback,
    triggerFeedback: (feedback) => triggeredFeedback.push(feedback),
  }
}
