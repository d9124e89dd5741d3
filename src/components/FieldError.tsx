import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { iconSizes, spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'
import { useAnnouncement } from './useAnnouncement'

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message)

  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="circle-alert" size={iconSizes.sm} color="danger" />
      <ThemedText variant="captionStrong" color="danger" style={styles.message}>
        {message}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  message: { flex: 1 },
})
