import { useWindowDimensions } from 'react-native'
import { MAX_FONT_SCALE } from '@/components/theme/tokens'

const LARGE_FONT_SCALE = 1.3

/** The scale at which the app's text is drawn. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
}

/** True when text needs the width that icons and buttons beside it would take. */
export function useIsLargeFontScale(): boolean {
  return useFontScale() > LARGE_FONT_SCALE
}
