const MIN_FONT_SIZE = 34
const MAX_FONT_SIZE = 120

/** The width of a wide character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.66

/** Allows for the header, the buttons and the unused end of each line. */
const USABLE_AREA_RATIO = 0.55

interface TextArea {
  width: number
  height: number
  fontScale: number
}

/** Returns the largest size at which `text` fits with no word broken, or the minimum. */
export function getLargeFontSize(
  text: string,
  { width, height, fontScale }: TextArea
): number {
  const longestWordLength = Math.max(
    ...text.split(/\s+/).map((word) => word.length)
  )
  const fittingSize = Math.min(
    width / (longestWordLength * CHARACTER_WIDTH_RATIO),
    Math.sqrt((width * height * USABLE_AREA_RATIO) / text.length),
    MAX_FONT_SIZE
  )
  return Math.round(Math.max(fittingSize, MIN_FONT_SIZE * fontScale))
}
