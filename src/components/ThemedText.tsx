import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'
import type { ColorName } from './theme/themes'
import { MAX_FONT_SCALE, typography, type TextVariant } from './theme/tokens'
import { useTheme } from './theme/useTheme'

interface ThemedTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  align?: 'center' | 'right'
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors } = useTheme()

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  )
}
