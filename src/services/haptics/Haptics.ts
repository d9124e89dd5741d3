export type HapticFeedback = 'send' | 'stop' | 'selection' | 'warning'

export interface Haptics {
  triggerFeedback: (feedback: HapticFeedback) => void
}
