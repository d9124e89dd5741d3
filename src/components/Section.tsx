import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SectionLabel } from './SectionLabel'
import { spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'

interface SectionProps {
  title: string
  footnote?: string
  children: ReactNode
}

export function Section({
  title,
  footnote,
  children,
}: SectionProps): ReactElement {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.content}>
        {children}
        {footnote ? (
          <ThemedText
            variant="caption"
            color="textMuted"
            style={styles.footnote}
          >
            {footnote}
          </ThemedText>
        ) : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xxs },
})
