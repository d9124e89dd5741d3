import { Children, Fragment, isValidElement, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { Separator } from './Separator'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii, sizes } from './theme/tokens'

interface RowGroupProps extends ViewProps {
  /** `plain` has no background and aligns row content with its parent's. */
  variant?: 'card' | 'plain'
}

/** Puts a separator between its direct children. */
export function RowGroup({
  variant = 'card',
  style,
  children,
  ...viewProps
}: RowGroupProps): ReactElement {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)

  return (
    <View style={[styles[variant], style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  plain: { marginHorizontal: -sizes.cardPadding },
}))
