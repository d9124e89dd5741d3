import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from './theme/createThemedStyles'
import { sizes } from './theme/tokens'

export function Separator({
  inset = sizes.cardPadding,
}: {
  inset?: number
}): ReactElement {
  const styles = useStyles()

  return <View style={[styles.separator, { marginHorizontal: inset }]} />
}

const useStyles = createThemedStyles((colors) => ({
  separator: { height: 1, backgroundColor: colors.border },
}))
