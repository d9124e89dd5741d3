import type { VoiceDescription } from './describeVoices'
import { parseLanguageTag } from './parseLanguageTag'

export interface VoiceLanguage {
  code: string
  name: string
  voiceCount: number
  isUserLanguage: boolean
}

/** Lists the user's languages by preference, then the rest in `voices` order. */
export function listVoiceLanguages(
  voices: readonly VoiceDescription[],
  userLanguageTags: readonly string[]
): VoiceLanguage[] {
  const userCodes = userLanguageTags.map(
    (tag) => parseLanguageTag(tag).languageCode
  )
  const languagesByCode = new Map<string, VoiceLanguage>()
  for (const { languageCode: code, languageName: name } of voices) {
    languagesByCode.set(code, {
      code,
      name,
      voiceCount: (languagesByCode.get(code)?.voiceCount ?? 0) + 1,
      isUserLanguage: userCodes.includes(code),
    })
  }
  const orderedCodes = new Set([...userCodes, ...languagesByCode.keys()])
  return [...orderedCodes].flatMap((code) => languagesByCode.get(code) ?? [])
}
