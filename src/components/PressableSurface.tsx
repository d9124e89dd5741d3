import type { ReactElement, ReactNode } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import type { ColorName } from './theme/themes'
import { useTheme } from './theme/useTheme'

export interface ControlProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'style'
> {
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

interface PressableSurfaceProps extends ControlProps {
  color?: ColorName
  pressedColor?: ColorName
  children: ReactNode
}

/** A button whose background changes from `color` to `pressedColor`. */
export function PressableSurface({
  color = 'transparent',
  pressedColor = 'surfacePressed',
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const { colors } = useTheme()

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        { backgroundColor: colors[pressed ? pressedColor : color] },
      ]}
      {...pressableProps}
    />
  )
}
