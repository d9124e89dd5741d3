import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import type { ColorName } from './theme/themes'
import { radii } from './theme/tokens'
import { useTheme } from './theme/useTheme'

const ICON_SIZE_RATIO = 0.48

interface IconCircleProps {
  icon: IconName
  size?: number
  color?: ColorName
  backgroundColor?: ColorName
}

export function IconCircle({
  icon,
  size = 40,
  color = 'accentText',
  backgroundColor = 'accentTint',
}: IconCircleProps): ReactElement {
  const { colors } = useTheme()

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon
        name={icon}
        size={Math.ceil(size * ICON_SIZE_RATIO)}
        color={color}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
})
