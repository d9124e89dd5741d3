import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { UsageMeter } from '@/components/UsageMeter'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { FREE_LIMITS } from '@/features/premium/limits'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PlanHeader } from './PlanHeader'

const MIN_METER_WIDTH = 120

interface ItemMeterProps {
  itemType: LibraryItem['type']
  itemCount: number
}

function ItemMeter({ itemType, itemCount }: ItemMeterProps): ReactElement {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const limit = FREE_LIMITS[`${itemType}Count`]

  return (
    <UsageMeter
      label={t(`settings.plan.${itemType}Usage`, { itemCount, limit })}
      count={itemCount}
      limit={limit}
      style={{ flexGrow: 1, flexBasis: MIN_METER_WIDTH * fontScale }}
    />
  )
}

export function FreePlanCard(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { store, loadItems } = useRuntime().library
  const status = useStore(store, (state) => state.status)
  const phraseCount = useStore(store, (state) => state.phrases.length)
  const recordingCount = useStore(store, (state) => state.recordings.length)
  const isOverLimit =
    phraseCount > FREE_LIMITS.phraseCount ||
    recordingCount > FREE_LIMITS.recordingCount

  return (
    <Card>
      <PlanHeader
        title={t('settings.plan.free')}
        caption={t('settings.plan.freeCaption')}
      >
        <Button
          size="compact"
          label={t('common.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
          style={styles.upgradeButton}
        />
      </PlanHeader>
      {status === 'ready' && (
        <View style={styles.meters}>
          <ItemMeter itemType="phrase" itemCount={phraseCount} />
          <ItemMeter itemType="recording" itemCount={recordingCount} />
        </View>
      )}
      <View>
        {status !== 'ready' && (
          <ThemedText variant="caption" color="textMuted">
            {t('settings.plan.countLimits', { ...FREE_LIMITS })}
          </ThemedText>
        )}
        <ThemedText variant="caption" color="textMuted">
          {t('settings.plan.lengthLimits', { ...FREE_LIMITS })}
        </ThemedText>
      </View>
      {isOverLimit && (
        <Notice tone="warning" message={t('settings.plan.overLimit')} />
      )}
      {status === 'error' && (
        <Notice
          tone="danger"
          message={t('settings.plan.loadFailure')}
          action={{ label: t('common.retry'), onPress: () => void loadItems() }}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  upgradeButton: { flexGrow: 1 },
  meters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.md,
  },
})
