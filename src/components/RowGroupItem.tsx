import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Separator } from './Separator'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii } from './theme/tokens'

interface RowGroupItemProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** Gives consecutive items of a virtualized list the look of a `RowGroup`. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: RowGroupItemProps): ReactElement {
  const styles = useStyles()

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}))
