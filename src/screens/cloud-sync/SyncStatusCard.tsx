import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconCircle } from '@/components/IconCircle'
import type { ColorName } from '@/components/theme/themes'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useIsLargeFontScale } from '@/components/useFontScale'
import type { SyncPhase } from '@/features/sync/getSyncPhase'
import { isAccountChange } from '@/features/sync/SyncState'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useCloudName } from '@/screens/shared/useCloudName'
import { ConsentQuestion } from './ConsentQuestion'
import { useSyncAction } from './useSyncAction'
import { useSyncSummary } from './useSyncSummary'

const PHASE_COLORS: Record<
  SyncPhase,
  { color: ColorName; backgroundColor: ColorName }
> = {
  off: { color: 'textMuted', backgroundColor: 'background' },
  paused: { color: 'warning', backgroundColor: 'warningTint' },
  syncing: { color: 'accentText', backgroundColor: 'accentTint' },
  incomplete: { color: 'warning', backgroundColor: 'warningTint' },
  synced: { color: 'success', backgroundColor: 'successTint' },
}

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation()
  const isLargeFontScale = useIsLargeFontScale()
  const { sync } = useRuntime()
  const pauseCause = useStore(sync.store, (state) => state.pauseCause)
  const cloudName = useCloudName()
  const { phase, icon, title, details } = useSyncSummary()
  const action = useSyncAction(pauseCause)

  return (
    <Card>
      <View accessible role="status" style={styles.header}>
        {!isLargeFontScale && (
          <IconCircle icon={icon} size={48} {...PHASE_COLORS[phase]} />
        )}
        <View style={styles.text}>
          <ThemedText variant="bodyStrong">{title}</ThemedText>
          {details ? (
            <ThemedText variant="caption" color="textMuted">
              {details}
            </ThemedText>
          ) : null}
        </View>
      </View>
      {pauseCause && (
        <ThemedText>{t(`sync.cause.${pauseCause}`, { cloudName })}</ThemedText>
      )}
      {isAccountChange(pauseCause) && <ConsentQuestion change={pauseCause} />}
      {phase !== 'off' && !isAccountChange(pauseCause) && (
        <Button
          variant="tinted"
          size="compact"
          label={action.label}
          isLoading={action.isPending}
          onPress={action.runAction}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})
