import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ContentColumn } from '@/components/ContentColumn'
import { spacing } from '@/components/theme/tokens'
import { PendingGreeting } from '@/screens/shared/PendingGreeting'

/**
 * Keeps the Greeting cancellable when Auto-Join stays on a screen with unsaved
 * work. As an overlay, it moves no control that the user is about to tap.
 */
export function PendingGreetingOverlay(): ReactElement {
  return (
    <View style={styles.overlay}>
      <ContentColumn>
        <PendingGreeting />
      </ContentColumn>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: spacing.xxs, left: 0, right: 0 },
})
