import type { ReactElement, Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { MAX_FONT_SCALE, typography } from './theme/tokens'
import { useTheme } from './theme/useTheme'

export interface ThemedTextInputProps extends TextInputProps {
  variant?: 'body' | 'speech'
  ref?: Ref<TextInput>
}

/** A themed input with no border. The caller draws the focus indicator. */
export function ThemedTextInput({
  variant = 'body',
  style,
  ...inputProps
}: ThemedTextInputProps): ReactElement {
  const { colors } = useTheme()
  const { lineHeight, ...font } = typography[variant]

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      style={[
        styles.input,
        font,
        { color: colors.text },
        // On iOS a line height shifts the text of a single-line input down.
        inputProps.multiline && { lineHeight },
        style,
      ]}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  input: { minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
})
