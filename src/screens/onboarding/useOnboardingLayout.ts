import { useWindowDimensions } from 'react-native'
import { MAX_FONT_SCALE } from '@/components/theme/tokens'

/** Both thresholds grow with the text size. */
const MIN_HEIGHT_FOR_REGULAR_LAYOUT = 640
const MIN_LONG_SIDE_FOR_ILLUSTRATION = 400

interface OnboardingLayout {
  isCompact: boolean
  /** Arranges the content, and the buttons, in two columns. */
  isHorizontal: boolean
  hasIllustration: boolean
}

export function useOnboardingLayout(): OnboardingLayout {
  const { width, height, fontScale } = useWindowDimensions()
  const textScale = Math.min(fontScale, MAX_FONT_SCALE)
  const isCompact = height < MIN_HEIGHT_FOR_REGULAR_LAYOUT * textScale

  return {
    isCompact,
    isHorizontal: isCompact && width > height,
    hasIllustration:
      Math.max(width, height) >= MIN_LONG_SIDE_FOR_ILLUSTRATION * textScale,
  }
}
