const ABBREVIATIONS = new Set(
  `abs acct adj adm admin al apr approx appt apt art assn asst attn atty aug av ave
  bros ca capt cf chap cie co col comm corp dec dept dist div doc dott dra drs ed
  env eq esp esq est etc ex exp ext feb fig fri gen gov govt hon inc incl ing insp
  jan jul jun lic maj mar max messrs min misc mlle mlles mme mmes mon no nos nov num
  oct op oz para pres prof profs pvt reg ref rep rev sat sec sen sep sept sig sra
  srta ste sun supt tel thu thur thurs tue tues univ ver viz vol wed`.split(
    /\s+/
  )
)

/** These end a sentence in their scripts and have no other use. */
const SCRIPT_TERMINATORS = /[。！？।॥؟۔።፧։။]+[」』”’）)"]*/u

/** These end one only before a space and a letter that is not lower case. */
const SHARED_TERMINATORS =
  /(?<![.!?])([.!?]+)(?:["”’')\]]|\s?»)*(?=\s+["“‘'(¿¡]?[\p{Lu}\p{Lo}])/u

const PARAGRAPH_BREAK = /\S(?=[^\S\n]*\n\s*\n)/u

const BOUNDARY_CANDIDATE = new RegExp(
  [PARAGRAPH_BREAK, SCRIPT_TERMINATORS, SHARED_TERMINATORS]
    .map(({ source }) => source)
    .join('|'),
  'gu'
)

/** True when a full stop after `precedingText` may be part of its last word. */
function isAmbiguousFullStop(precedingText: string): boolean {
  const word = precedingText.split(/[\s("“‘[/]/).at(-1) ?? ''
  const isInitial = /^[\p{Lu}\p{Ll}]?[°º]?$/u.test(word)
  const isListNumber = /^\W*(\d{1,2}|[IVX]+)$/.test(word)
  const hasInnerFullStop = /\p{L}\.-?\p{L}{1,2}$/u.test(word)
  const hasNoVowel = /^[b-df-hj-np-tv-xz]+$/i.test(word)
  return (
    isInitial ||
    isListNumber ||
    hasInnerFullStop ||
    hasNoVowel ||
    ABBREVIATIONS.has(word.toLowerCase())
  )
}

/**
 * Returns the index after the first certain sentence boundary, or null. A missed
 * boundary costs nothing, because the engine pauses by itself, but a false one
 * changes the meaning: "Dr." alone is read as "drive".
 */
export function findSentenceEnd(text: string): number | null {
  for (const match of text.matchAll(BOUNDARY_CANDIDATE)) {
    const [boundary, punctuation] = match
    const isEllipsis = punctuation?.includes('..')
    const isAmbiguous =
      punctuation === '.' && isAmbiguousFullStop(text.slice(0, match.index))
    if (!isEllipsis && !isAmbiguous) return match.index + boundary.length
  }
  return null
}
