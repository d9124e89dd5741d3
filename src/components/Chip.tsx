import type { ReactElement } from 'react'
import { Icon, type IconName } from './Icon'
import { PressableSurface, type ControlProps } from './PressableSurface'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii, sizes, spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'

const ICON_SIZE = 16

interface ChipProps extends ControlProps {
  label: string
  icon?: IconName
  variant?: 'solid' | 'dashed'
}

export function Chip({
  label,
  icon,
  variant = 'solid',
  style,
  ...controlProps
}: ChipProps): ReactElement {
  const styles = useStyles()
  const contentColor =
    variant === 'dashed' || controlProps.disabled ? 'textMuted' : 'text'

  return (
    <PressableSurface
      aria-label={label}
      style={[styles.chip, styles[variant], style]}
      {...controlProps}
    >
      {icon && <Icon name={icon} size={ICON_SIZE} color={contentColor} />}
      <ThemedText
        variant="label"
        color={contentColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </PressableSurface>
  )
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.minTouchTarget,
    maxWidth: 260,
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: sizes.cardPadding,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  solid: { borderColor: colors.border },
  dashed: { borderColor: colors.controlBorder, borderStyle: 'dashed' },
  label: { flexShrink: 1 },
}))
