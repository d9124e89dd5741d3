import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/components/theme/tokens'

export function SlotActions({
  children,
}: {
  children: ReactNode
}): ReactElement {
  return <View style={styles.actions}>{children}</View>
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    gap: spacing.xxs,
  },
})
