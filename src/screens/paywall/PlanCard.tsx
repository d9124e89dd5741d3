import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { PressableSurface } from '@/components/PressableSurface'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/components/theme/tokens'
import type { Plan } from '@/services/billing/Billing'

/** Below this width of the period, the price wraps under it. */
const MIN_PERIOD_WIDTH = 120

interface PlanCardProps {
  plan: Plan
  isSelected: boolean
  disabled: boolean
  onPress: () => void
}

export function PlanCard({
  plan,
  isSelected,
  disabled,
  onPress,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()

  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      color={isSelected ? 'accentTint' : 'background'}
      pressedColor={isSelected ? 'accentTintPressed' : 'surfacePressed'}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        name={isSelected ? 'circle-check' : 'circle'}
        color={isSelected ? 'accentText' : 'textMuted'}
      />
      <View style={styles.body}>
        <View
          style={[styles.period, { flexBasis: MIN_PERIOD_WIDTH * fontScale }]}
        >
          <AppText variant="bodyStrong">
            {t(`paywall.plans.${plan.period}.title`)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t(`paywall.plans.${plan.period}.renewal`)}
          </AppText>
        </View>
        <AppText variant="title">{plan.displayPrice}</AppText>
      </View>
    </PressableSurface>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedCard: { borderColor: colors.accent },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  period: { flexGrow: 1, flexShrink: 1 },
}))
