import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { FieldError } from './FieldError'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii, sizes, spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput'

interface TextFieldProps extends ThemedTextInputProps {
  label: string
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean
  error?: string
  /** A row below the input, for an action or a character count. */
  accessory?: ReactNode
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  accessory,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <ThemedText
          aria-hidden
          variant="captionStrong"
          color="textMuted"
          style={styles.label}
        >
          {label}
        </ThemedText>
      )}
      <ThemedTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xxs },
  input: {
    minHeight: sizes.largeControl,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  multiline: { minHeight: 130, maxHeight: 260, textAlignVertical: 'top' },
  // An outline thickens the border without moving the text.
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  accessory: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}))
