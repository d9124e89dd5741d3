import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import type { IconName } from './Icon'
import { IconCircle } from './IconCircle'
import { spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  isError?: boolean
  /** The next actions, as compact buttons. */
  children?: ReactNode
}

/** Centered in the available space, and scrollable when it does not fit. */
export function EmptyState({
  icon,
  title,
  message,
  isError = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <IconCircle
        icon={icon}
        size={72}
        color={isError ? 'danger' : 'accentText'}
        backgroundColor={isError ? 'dangerTint' : 'accentTint'}
      />
      <View role={isError ? 'alert' : undefined} style={styles.text}>
        <ThemedText
          role="heading"
          aria-level={2}
          variant="title"
          align="center"
        >
          {title}
        </ThemedText>
        {message ? (
          <ThemedText color="textMuted" align="center">
            {message}
          </ThemedText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 320 },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
})
