import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { createThemedStyles } from './theme/createThemedStyles'
import { iconSizes, radii, sizes, spacing } from './theme/tokens'
import { ThemedTextInput } from './ThemedTextInput'

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" size={iconSizes.sm} color="textMuted" />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="circle-x"
          iconSize={iconSizes.sm}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1, minHeight: sizes.minTouchTarget, padding: spacing.sm },
}))
