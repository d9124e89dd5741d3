import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii, sizes, spacing } from './theme/tokens'

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles()

  return <View style={[styles.card, style]} {...viewProps} />
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: sizes.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}))
