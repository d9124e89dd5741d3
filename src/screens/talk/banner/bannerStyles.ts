import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/components/theme/tokens'

const COMPACT_INSET = 2

export const useBannerStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.minTouchTarget + 2 * COMPACT_INSET,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  compact: {
    paddingVertical: COMPACT_INSET,
    paddingRight: COMPACT_INSET,
    borderRadius: radii.control + COMPACT_INSET,
  },
  idle: { backgroundColor: colors.surface },
  detected: { paddingRight: spacing.lg },
  joined: { backgroundColor: colors.successTint },
  warning: { backgroundColor: colors.warningTint },
  helpButton: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'stretch',
    borderRadius: radii.card,
  },
}))
