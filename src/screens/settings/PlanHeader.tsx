import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Logo } from '@/components/Logo'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'

/** Below this width of the text, `children` wraps under it. */
const MIN_TEXT_WIDTH = 96

interface PlanHeaderProps {
  title: string
  caption: string
  children?: ReactNode
}

export function PlanHeader({
  title,
  caption,
  children,
}: PlanHeaderProps): ReactElement {
  const { fontScale } = useWindowDimensions()

  return (
    <View style={styles.header}>
      <Logo size={40} />
      <View
        accessible
        style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        <ThemedText variant="bodyStrong">{title}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {caption}
        </ThemedText>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  // Takes the free space from `children`, which grow only once they wrap.
  text: { flexGrow: 100, flexShrink: 1 },
})
