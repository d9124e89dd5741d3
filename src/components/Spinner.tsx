import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import type { ColorName } from './theme/themes'
import { useTheme } from './theme/useTheme'

/** Hidden from screen readers: pair it with text or `aria-busy`. */
export function Spinner({
  color = 'accentText',
}: {
  color?: ColorName
}): ReactElement {
  const { colors } = useTheme()

  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  )
}
