import type { VoiceInfo } from '@/services/speech-synthesizer/SpeechSynthesizer'

export type FallbackReason = 'missing' | 'locked'

interface ResolvedVoice {
  /** Null is the system default voice. */
  voiceId: string | null
  /** Why the system default replaces the requested voice. */
  fallbackReason: FallbackReason | null
}

interface VoiceRequest {
  voiceId: string | null
  /** Accepts any Personal Voice when `voiceId` is not on this device. */
  usePersonalVoice: boolean
}

export function isVoiceLocked(voice: VoiceInfo, isPremium: boolean): boolean {
  return voice.quality !== 'default' && !isPremium
}

/** `voices` is null until the list has loaded, and speech does not wait for it. */
export function resolveVoice(
  { voiceId, usePersonalVoice }: VoiceRequest,
  voices: readonly VoiceInfo[] | null,
  isPremium: boolean
): ResolvedVoice {
  if (voiceId === null || voices === null)
    return { voiceId, fallbackReason: null }

  const voice =
    voices.find(({ id }) => id === voiceId) ??
    voices.find(({ quality }) => usePersonalVoice && quality === 'personal')
  if (!voice) return { voiceId: null, fallbackReason: 'missing' }
  if (isVoiceLocked(voice, isPremium))
    return { voiceId: null, fallbackReason: 'locked' }
  return { voiceId: voice.id, fallbackReason: null }
}
