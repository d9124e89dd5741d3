import type { Theme as NavigationTheme } from '@react-navigation/native'
import { useMemo } from 'react'
import { fontFamilies } from '@/components/theme/tokens'
import { useTheme } from '@/components/theme/useTheme'

// Each family is one font file. With a bold weight, Android would look for a
// `_bold` file and fall back to the system font.
const FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.semiBold, fontWeight: '600' },
  bold: { fontFamily: fontFamilies.semiBold, fontWeight: '600' },
  heavy: { fontFamily: fontFamilies.semiBold, fontWeight: '600' },
}

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme()

  return useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [isDark, colors]
  )
}
