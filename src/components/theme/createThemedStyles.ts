import { StyleSheet } from 'react-native'
import { darkTheme, lightTheme, type Colors } from './themes'
import { useTheme } from './useTheme'

/** Builds one style sheet per theme and returns a hook for the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  createStyles: (
    colors: Colors
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(createStyles(lightTheme.colors))
  const darkStyles = StyleSheet.create<Styles>(createStyles(darkTheme.colors))

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
