import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { sizes, spacing } from './theme/tokens'

/** Centers its children within the maximum content width and screen margins. */
export function ContentColumn({
  style,
  ...viewProps
}: ViewProps): ReactElement {
  return <View style={[styles.column, style]} {...viewProps} />
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
  },
})
