import type { Utterance } from '../SpeechSynthesizer'

export function createUtterance(overrides: Partial<Utterance> = {}): Utterance {
  return {
    text: 'Yes',
    voiceId: null,
    rate: 1,
    pitch: 1,
    volume: 1,
    delivery: 'local',
    ...overrides,
  }
}
