import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme/tokens'
import type { StackScreenProps } from '@/navigation/types'
import { useIsPremium } from '@/screens/shared/useIsPremium'
import { LockedState } from '../LockedState'
import { SessionDetails } from './SessionDetails'

export function HistorySessionScreen({
  route,
}: StackScreenProps<'HistorySession'>): ReactElement {
  const isPremium = useIsPremium()

  return (
    <Screen variant="stack" contentStyle={styles.content}>
      {isPremium ? (
        <SessionDetails sessionId={route.params.sessionId} />
      ) : (
        <LockedState hasSessions />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
})
