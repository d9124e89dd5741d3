import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Separator } from '@/components/Separator'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import type { AccountChange } from '@/features/sync/SyncState'
import { useRuntime } from '@/runtime/RuntimeContext'
import { usePendingAction } from '@/screens/shared/usePendingAction'

export function ConsentQuestion({
  change,
}: {
  change: AccountChange
}): ReactElement {
  const { t } = useTranslation()
  const { settings, sync } = useRuntime()
  const acceptance = usePendingAction(sync.acceptAccountChange)

  return (
    <>
      <Separator inset={0} />
      <View style={styles.group}>
        <ThemedText role="heading" aria-level={2} variant="title">
          {t(`sync.consent.${change}.title`)}
        </ThemedText>
        <ThemedText color="textMuted">
          {t(`sync.consent.${change}.message`)}
        </ThemedText>
      </View>
      <View style={styles.group}>
        <Button
          label={t(`sync.consent.${change}.confirm`)}
          isLoading={acceptance.isPending}
          onPress={acceptance.runAction}
        />
        <Button
          variant="raised"
          label={t('sync.consent.decline')}
          onPress={() => settings.updateSettings({ syncEnabled: false })}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
})
