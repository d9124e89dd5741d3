import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles } from './theme/createThemedStyles'

export interface ScreenContainerProps {
  /**
   * The tab bar covers the bottom inset of a `tab` screen, and the header
   * covers the top inset of a `stack` screen. A `full` screen has neither.
   */
  variant: 'tab' | 'stack' | 'full'
  children: ReactNode
}

export function ScreenContainer({
  variant,
  children,
}: ScreenContainerProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const safeAreaPadding = {
    paddingTop: variant === 'stack' ? 0 : insets.top,
    paddingBottom: variant === 'tab' ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }

  return <View style={[styles.container, safeAreaPadding]}>{children}</View>
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
}))
