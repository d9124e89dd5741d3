import type { TFunction } from 'i18next'
import type { VoiceDescription } from '@/features/voices/describeVoices'

interface FormatOptions {
  includesLanguage: boolean
}

function formatAccent(
  { languageName, regionName }: VoiceDescription,
  includesLanguage: boolean
): string {
  if (regionName === null) return languageName
  return includesLanguage ? `${languageName} (${regionName})` : regionName
}

export function formatVoiceSummary(
  voice: VoiceDescription,
  { includesLanguage }: FormatOptions
): string {
  return `${voice.displayName} · ${formatAccent(voice, includesLanguage)}`
}

/** Returns the accent, then the quality if the engine distinguishes it. */
export function listVoiceDetails(
  voice: VoiceDescription,
  t: TFunction,
  { includesLanguage }: FormatOptions
): string[] {
  const { name, quality } = voice
  const accent = formatAccent(voice, includesLanguage)
  // Engines that do not name their voices do not grade them either.
  return name !== null && (quality === 'enhanced' || quality === 'premium')
    ? [accent, t(`voices.qualities.${quality}`)]
    : [accent]
}
