import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { spacing } from '@/components/theme/tokens'
import { UsageMeter } from '@/components/UsageMeter'
import { useFontScale } from '@/components/useFontScale'
import { FREE_LIMITS } from '@/features/premium/limits'
import type { LibraryFilter } from '@/screens/shared/library/useLibraryFilter'
import { useIsPremium } from '@/screens/shared/useIsPremium'

const MIN_METER_WIDTH = 140

interface UsageCardProps {
  filter: LibraryFilter
}

export function UsageCard({
  filter: { status, itemType, itemCount },
}: UsageCardProps): ReactElement | null {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const navigation = useNavigation()
  const isPremium = useIsPremium()
  if (isPremium || status !== 'ready' || itemCount === 0) return null

  const limit = FREE_LIMITS[`${itemType}Count`]
  return (
    <Card style={styles.card}>
      <UsageMeter
        label={t(`library.${itemType}.usage`, { itemCount, limit })}
        count={itemCount}
        limit={limit}
        style={[styles.meter, { flexBasis: MIN_METER_WIDTH * fontScale }]}
      />
      <Button
        size="compact"
        variant="text"
        label={t('library.getUnlimited')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xxs,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  meter: { flexGrow: 1, flexShrink: 1 },
})
