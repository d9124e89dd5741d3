import type { ReactElement } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { StatusBar, StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { sizes, spacing } from '@/components/theme/tokens'
import { useTheme } from '@/components/theme/useTheme'
import { StopButton } from '@/screens/shared/StopButton'
import { useCallPhase } from '@/screens/shared/useCallPhase'

/** Replaces the navigator, so it cannot use navigation hooks. */
export function ErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation()
  const { isDark } = useTheme()
  const isInCall = useCallPhase() === 'joined'

  return (
    <Screen variant="full" contentStyle={styles.content}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon="life-buoy"
        title={t('settings.errorScreen.title')}
        message={t('settings.errorScreen.message')}
      />
      {isInCall && (
        <Notice
          tone="success"
          icon="phone-call"
          message={t('settings.errorScreen.stillInCall')}
        />
      )}
      <View style={styles.actions}>
        <StopButton size={sizes.largeControl} />
        <Button
          label={t('common.backToTalk')}
          onPress={() => resetErrorBoundary()}
          style={styles.returnButton}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  returnButton: { flex: 1 },
})
