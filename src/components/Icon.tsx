import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import type { ColorName } from './theme/themes'
import { iconSizes } from './theme/tokens'
import { useTheme } from './theme/useTheme'

/** The Lucide font has outlines only. These paths use its 24-unit grid. */
const FILLED_ICON_PATHS = {
  'play-filled': 'M7 4.5 20 12 7 19.5Z',
  'stop-filled':
    'M6 4.5h12A1.5 1.5 0 0 1 19.5 6v12a1.5 1.5 0 0 1-1.5 1.5H6A1.5 1.5 0 0 1 4.5 18V6A1.5 1.5 0 0 1 6 4.5Z',
  'star-filled':
    'm12 2.5 3 6.1 6.5 1-4.7 4.6 1.1 6.5-5.9-3.1-5.9 3.1 1.1-6.5-4.7-4.6 6.5-1Z',
}

type FilledIconName = keyof typeof FILLED_ICON_PATHS

export type IconName = LucideIconName | FilledIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

function isFilledIconName(name: IconName): name is FilledIconName {
  return name in FILLED_ICON_PATHS
}

/** Hidden from screen readers: the enclosing control or text has the name. */
export function Icon({
  name,
  size = iconSizes.md,
  color = 'text',
}: IconProps): ReactElement {
  const colorValue = useTheme().colors[color]

  if (isFilledIconName(name)) {
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={FILLED_ICON_PATHS[name]}
            fill={colorValue}
            stroke={colorValue}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    )
  }
  return (
    <Lucide
      aria-hidden
      name={name}
      size={size}
      color={colorValue}
      style={{ minWidth: size, lineHeight: size }}
    />
  )
}
