import { useState, type ReactElement, type ReactNode } from 'react'
import {
  Pressable,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useFontScale, useIsLargeFontScale } from '@/components/useFontScale'
import { Icon } from './Icon'
import { RowContent, type RowContentProps } from './RowContent'
import { createThemedStyles } from './theme/createThemedStyles'
import { iconSizes, sizes, spacing } from './theme/tokens'

/** Below these widths of the body, `trailingControl` wraps under it. */
const MIN_BODY_WIDTH = 180
const MIN_BODY_WIDTH_AFTER_CONTROL = { regular: 120, large: 220 }

interface ListRowProps extends RowContentProps, AccessibilityProps {
  onPress?: () => void
  disabled?: boolean
  hasChevron?: boolean
  leadingControl?: ReactNode
  trailingControl?: ReactNode
  style?: StyleProp<ViewStyle>
}

/**
 * The controls are siblings of the pressable area, because a screen reader
 * cannot focus a control that is nested in another.
 */
export function ListRow({
  title,
  icon,
  badge,
  caption,
  value,
  accessory,
  color,
  numberOfLines,
  onPress,
  disabled = false,
  hasChevron = false,
  leadingControl,
  trailingControl,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles()
  const fontScale = useFontScale()
  const textSize = useIsLargeFontScale() ? 'large' : 'regular'
  const [isPressed, setIsPressed] = useState(false)
  const bodyStyle = [
    styles.body,
    leadingControl
      ? [
          styles.bodyAfterControl,
          { flexBasis: MIN_BODY_WIDTH_AFTER_CONTROL[textSize] },
        ]
      : { flexBasis: MIN_BODY_WIDTH * fontScale },
    trailingControl ? styles.bodyBeforeControl : null,
  ]
  const content = (
    <RowContent
      title={title}
      icon={icon}
      badge={badge}
      caption={caption}
      value={value}
      color={disabled ? 'textMuted' : color}
      numberOfLines={numberOfLines}
      accessory={
        <>
          {accessory}
          {hasChevron && (
            <Icon name="chevron-right" size={iconSizes.sm} color="textMuted" />
          )}
        </>
      }
    />
  )

  return (
    <View style={[styles.row, style, isPressed && styles.pressed]}>
      {leadingControl ? (
        <View style={styles.leading}>{leadingControl}</View>
      ) : null}
      {onPress ? (
        <Pressable
          role="button"
          disabled={disabled}
          onPress={onPress}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={bodyStyle}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={bodyStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {trailingControl ? (
        <View style={styles.trailing}>{trailingControl}</View>
      ) : null}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  pressed: { backgroundColor: colors.surfacePressed },
  body: { flexGrow: 1, flexShrink: 1, paddingHorizontal: sizes.cardPadding },
  bodyAfterControl: { paddingLeft: spacing.md },
  bodyBeforeControl: { paddingRight: spacing.xs },
  leading: { paddingLeft: sizes.cardPadding },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '90%',
    marginRight: sizes.cardPadding,
    paddingVertical: 10,
  },
}))
