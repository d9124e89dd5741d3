import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, type IconName } from './Icon'
import { PressableSurface, type ControlProps } from './PressableSurface'
import { getControlColors, type ControlVariant } from './theme/getControlColors'
import type { ColorName } from './theme/themes'
import { radii, sizes } from './theme/tokens'

export interface IconButtonProps extends ControlProps {
  icon: IconName
  /** The accessible name. */
  label: string
  variant?: ControlVariant
  shape?: 'square' | 'round'
  size?: number
  iconSize?: number
  /** Overrides the icon color of `variant` while the button is enabled. */
  iconColor?: ColorName
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  shape = 'square',
  size = sizes.minTouchTarget,
  iconSize,
  iconColor,
  disabled = false,
  style,
  ...controlProps
}: IconButtonProps): ReactElement {
  const { background, pressed, content } = getControlColors(variant, disabled)

  return (
    <PressableSurface
      aria-label={label}
      disabled={disabled}
      color={background}
      pressedColor={pressed}
      style={[
        styles.button,
        styles[shape],
        { width: size, height: size },
        style,
      ]}
      {...controlProps}
    >
      <Icon
        name={icon}
        size={iconSize}
        color={iconColor && !disabled ? iconColor : content}
      />
    </PressableSurface>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: radii.control },
  round: { borderRadius: radii.full },
})
