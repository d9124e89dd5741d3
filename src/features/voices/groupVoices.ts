import type { VoiceQuality } from '@/services/speech-synthesizer/SpeechSynthesizer'
import type { VoiceDescription } from './describeVoices'

export type VoiceGroup = 'system' | 'personal' | 'premium'
export type GroupedVoices = Record<VoiceGroup, VoiceDescription[]>

const GROUPS_BY_QUALITY: Record<VoiceQuality, VoiceGroup> = {
  default: 'system',
  enhanced: 'premium',
  premium: 'premium',
  personal: 'personal',
}

/** A null `languageCode` matches all. A Personal Voice is never filtered out. */
export function groupVoices(
  voices: readonly VoiceDescription[],
  languageCode: string | null
): GroupedVoices {
  const groups: GroupedVoices = { system: [], personal: [], premium: [] }
  for (const voice of voices) {
    const group = GROUPS_BY_QUALITY[voice.quality]
    const isMatch = languageCode === null || voice.languageCode === languageCode
    if (isMatch || group === 'personal') groups[group].push(voice)
  }
  return groups
}
