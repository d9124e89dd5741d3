import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { PressableSurface } from '@/components/PressableSurface'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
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
          <ThemedText variant="bodyStrong">
            {t(`paywall.plans.${plan.period}.title`)}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {t(`paywall.plans.${plan.period}.renewal`)}
          </ThemedText>
        </View>
        <ThemedText variant="title">{plan.displayPrice}</ThemedText>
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
