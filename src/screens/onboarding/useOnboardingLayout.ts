import { useWindowDimensions } from 'react-native'
import { MAX_FONT_SCALE } from '@/components/theme/tokens'

/** Both are window heights divided by the font scale. */
const MIN_HEIGHT_FOR_REGULAR_LAYOUT = 640
const MIN_HEIGHT_FOR_ILLUSTRATION = 300

interface OnboardingLayout {
  isCompact: boolean
  /** Arranges the content, and the buttons, in two columns. */
  isHorizontal: boolean
  hasIllustration: boolean
}

export function useOnboardingLayout(): OnboardingLayout {
  const { width, height, fontScale } = useWindowDimensions()
  const scaledHeight = height / Math.min(fontScale, MAX_FONT_SCALE)
  const isCompact = scaledHeight < MIN_HEIGHT_FOR_REGULAR_LAYOUT

  return {
    isCompact,
    isHorizontal: isCompact && width > height,
    hasIllustration: scaledHeight >= MIN_HEIGHT_FOR_ILLUSTRATION,
  }
}
