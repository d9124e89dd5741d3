import type { Utterance } from '@/services/speech-synthesizer/SpeechSynthesizer'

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
