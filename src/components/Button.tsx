import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, type IconName } from './Icon'
import { PressableSurface, type ControlProps } from './PressableSurface'
import { Spinner } from './Spinner'
import { getControlColors, type ControlVariant } from './theme/getControlColors'
import { iconSizes, radii, sizes, spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'

export interface ButtonProps extends ControlProps {
  label: string
  variant?: ControlVariant
  size?: 'large' | 'compact'
  icon?: IconName
  trailingIcon?: IconName
  /** Replaces `icon` with a spinner and ignores presses. */
  isLoading?: boolean
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  style,
  ...controlProps
}: ButtonProps): ReactElement {
  const { background, pressed, content } = getControlColors(variant, disabled)

  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      color={background}
      pressedColor={pressed}
      style={[
        styles.button,
        styles[size],
        background === 'transparent' && styles.transparent,
        style,
      ]}
      {...controlProps}
    >
      {isLoading && <Spinner color={content} />}
      {icon && !isLoading && (
        <Icon name={icon} size={iconSizes.sm} color={content} />
      )}
      <ThemedText
        variant={size === 'large' ? 'bodyStrong' : 'label'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </ThemedText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSizes.sm} color={content} />
      )}
    </PressableSurface>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.minTouchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.largeControl },
  compact: { minHeight: sizes.minTouchTarget },
  transparent: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
})
