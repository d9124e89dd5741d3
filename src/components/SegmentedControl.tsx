import type { ReactElement } from 'react'
import { Pressable, View, type DimensionValue } from 'react-native'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii, spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'

const TRACK_PADDING = 3

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onValueChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  // Segments have equal widths until a label needs more, and then they wrap.
  const minWidth: DimensionValue = `${Math.floor(100 / options.length) - 1}%`

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onValueChange(option.value)}
            style={[styles.target, { minWidth }]}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.segment,
                  isSelected && styles.selected,
                  pressed && styles.pressed,
                ]}
              >
                <ThemedText
                  variant="label"
                  color={isSelected ? 'text' : 'textMuted'}
                  align="center"
                >
                  {option.label}
                </ThemedText>
              </View>
            )}
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, maxWidth: '100%', padding: TRACK_PADDING },
  segment: {
    justifyContent: 'center',
    minHeight: 40,
    padding: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selected: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceSelected,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}))
