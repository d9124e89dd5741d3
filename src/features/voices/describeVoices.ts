import type { i18n as I18n } from 'i18next'
import { foldText } from '@/features/library/foldText'
import { selectLanguage } from '@/i18n/languages'
import type { VoiceInfo } from '@/services/speech-synthesizer/SpeechSynthesizer'
import { compareStrings } from './compareStrings'
import { getLanguageName, getRegionName } from './localeNames'
import { parseLanguageTag, type ParsedLanguageTag } from './parseLanguageTag'

export interface VoiceDescription extends VoiceInfo, ParsedLanguageTag {
  displayName: string
  languageName: string
  regionName: string | null
  /** From 1, among the voices that would otherwise have the same label. */
  ordinal: number
}

/** An unnamed voice's quality follows the engine's default, so it is excluded. */
function getLabelKey({ name, language, quality }: VoiceInfo): string {
  return name === null ? language : `${language}/${quality}/${name}`
}

function getDisplayName(
  name: string | null,
  ordinal: number,
  i18n: I18n
): string {
  if (name === null)
    return i18n.t('voices.numberedVoice', { position: ordinal })
  return ordinal === 1 ? name : `${name} ${ordinal}`
}

function describeVoice(
  voice: VoiceInfo,
  ordinal: number,
  i18n: I18n
): VoiceDescription {
  const displayLanguage = selectLanguage([i18n.language])
  const { languageCode, regionCode } = parseLanguageTag(voice.language)
  return {
    ...voice,
    languageCode,
    regionCode,
    ordinal,
    displayName: getDisplayName(voice.name, ordinal, i18n),
    languageName: getLanguageName(languageCode, displayLanguage),
    regionName: regionCode && getRegionName(regionCode, displayLanguage),
  }
}

/** Sorts by language, then accent with the user's own first, then name. */
function sortVoices(
  voices: VoiceDescription[],
  userLanguageTag: string
): VoiceDescription[] {
  const userRegionCode = parseLanguageTag(userLanguageTag).regionCode
  return voices
    .map((voice) => {
      const regionKey =
        voice.regionCode === userRegionCode ? '' : voice.regionName
      const sortKey = foldText(
        [voice.languageName, regionKey, voice.name].join('\t')
      )
      return { voice, sortKey }
    })
    .sort(
      (left, right) =>
        compareStrings(left.sortKey, right.sortKey) ||
        left.voice.ordinal - right.voice.ordinal
    )
    .map(({ voice }) => voice)
}

/**
 * Names and sorts voices for display. Ordinals follow the id order within a
 * locale, so neither the engine's order nor another locale can change them.
 */
export function describeVoices(
  voices: readonly VoiceInfo[],
  userLanguageTag: string,
  i18n: I18n
): VoiceDescription[] {
  const countsByLabel = new Map<string, number>()
  const descriptions = [...voices]
    .sort((left, right) => compareStrings(left.id, right.id))
    .map((voice) => {
      const labelKey = getLabelKey(voice)
      const ordinal = (countsByLabel.get(labelKey) ?? 0) + 1
      countsByLabel.set(labelKey, ordinal)
      return describeVoice(voice, ordinal, i18n)
    })
  return sortVoices(descriptions, userLanguageTag)
}
