import type { Voice } from 'react-native-tts'
import type { VoiceInfo } from './SpeechSynthesizer'

/**
 * Lists the voices that keep text on the phone. Engines report nearly all
 * voices with one quality, so each but the first of its locale is premium.
 */
export function listOfflineVoices(nativeVoices: Voice[]): VoiceInfo[] {
  const seenLanguages = new Set<string>()
  return nativeVoices
    .filter((voice) => !voice.networkConnectionRequired && !voice.notInstalled)
    .sort(compareVoices)
    .map(({ id, language }) => {
      const quality = seenLanguages.has(language) ? 'premium' : 'default'
      seenLanguages.add(language)
      return { id, name: null, language, quality }
    })
}

/**
 * Returns the engine's default voice if it works offline, and otherwise the
 * offline voice that is closest to it in language.
 */
export function findDefaultVoiceId(
  nativeVoices: Voice[],
  deviceLanguageTag: string
): string | null {
  const voices = listOfflineVoices(nativeVoices)
  const languageTag =
    nativeVoices.find((voice) => voice.isDefault)?.language ?? deviceLanguageTag
  const findByLanguageCode = (code: string): VoiceInfo | undefined =>
    voices.find((voice) => getLanguageCode(voice.language) === code)

  const defaultVoice =
    voices.find((voice) => voice.language === languageTag) ??
    findByLanguageCode(getLanguageCode(languageTag)) ??
    findByLanguageCode('en') ??
    voices[0]
  return defaultVoice?.id ?? null
}

/** The engine returns an unordered set. Its default voice sorts first. */
function compareVoices(left: Voice, right: Voice): number {
  if (left.isDefault !== right.isDefault) return left.isDefault ? -1 : 1
  return left.id < right.id ? -1 : 1
}

function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '')
}
