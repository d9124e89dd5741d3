export interface ParsedLanguageTag {
  languageCode: string
  regionCode: string | null
}

/** Speech engines still report these deprecated or non-preferred codes. */
const LANGUAGE_ALIASES: Record<string, string> = {
  cmn: 'zh',
  in: 'id',
  iw: 'he',
  no: 'nb',
}

const LANGUAGE_TAG =
  /^([a-z]+)(?:[-_][a-z]{4})?(?:[-_]([a-z]{2}|\d{3}))?(?:[-_]|$)/

/** The region of a tag such as `ar-001`, which names no accent. */
const WORLD_REGION_CODE = '001'

/** Replaces `Intl.Locale`, which Hermes lacks. */
export function parseLanguageTag(languageTag: string): ParsedLanguageTag {
  const [, language = 'und', region = WORLD_REGION_CODE] =
    LANGUAGE_TAG.exec(languageTag.toLowerCase()) ?? []
  return {
    languageCode: LANGUAGE_ALIASES[language] ?? language,
    regionCode: region === WORLD_REGION_CODE ? null : region.toUpperCase(),
  }
}
