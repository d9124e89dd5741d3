import type { ReactElement } from 'react'
import { StyleSheet, type TextProps } from 'react-native'
import { spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'

export function SectionLabel({ style, ...textProps }: TextProps): ReactElement {
  return (
    <ThemedText
      role="heading"
      aria-level={2}
      variant="captionStrong"
      color="textMuted"
      style={[styles.label, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.sm },
})
