import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'

interface ScreenTitleProps {
  title: string
  /** Trailing actions. They wrap below the title when they do not fit. */
  children?: ReactNode
}

export function ScreenTitle({
  title,
  children,
}: ScreenTitleProps): ReactElement {
  return (
    <View style={[styles.wrappingRow, styles.header]}>
      <ThemedText
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </ThemedText>
      {children ? <View style={styles.wrappingRow}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  header: {
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.minTouchTarget,
  },
})
