import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Switch, View } from 'react-native'
import { useIsLargeFontScale } from '@/components/useFontScale'
import type { IconName } from './Icon'
import { PremiumBadge } from './PremiumBadge'
import { PressableSurface } from './PressableSurface'
import { RowContent } from './RowContent'
import { sizes, spacing } from './theme/tokens'
import { useTheme } from './theme/useTheme'

/** The widest platform switch is that of iOS 26. */
const MAX_SWITCH_WIDTH = 63

interface SwitchRowProps {
  title: string
  value: boolean
  onValueChange: (value: boolean) => void
  icon?: IconName
  caption?: string
  /** Shows the Premium badge. `onValueChange` is still called. */
  isLocked?: boolean
  disabled?: boolean
}

/** The switch is the only accessible element; the row extends its target. */
export function SwitchRow({
  title,
  value,
  onValueChange,
  icon,
  caption,
  isLocked = false,
  disabled = false,
}: SwitchRowProps): ReactElement {
  const { t } = useTranslation()
  const isLargeFontScale = useIsLargeFontScale()
  const { colors } = useTheme()
  const switchColors = {
    trackColor: { false: colors.controlBorder, true: colors.accent },
    ios_backgroundColor: colors.controlBorder,
    thumbColor: colors.controlThumb,
    activeThumbColor: colors.controlThumb,
  }

  return (
    <View style={styles.row}>
      <PressableSurface
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={styles.body}
      >
        <RowContent
          title={title}
          icon={isLargeFontScale ? undefined : icon}
          caption={caption}
          color={disabled ? 'textMuted' : undefined}
          badge={isLocked && <PremiumBadge />}
        />
      </PressableSurface>
      <View style={styles.control}>
        <Switch
          // The native Switch does not map `aria-label`.
          accessibilityLabel={
            isLocked ? `${title}, ${t('common.premium')}` : title
          }
          accessibilityHint={caption}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          {...switchColors}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  body: {
    paddingLeft: sizes.cardPadding,
    paddingRight: sizes.cardPadding + MAX_SWITCH_WIDTH + spacing.xxs,
  },
  control: { position: 'absolute', right: sizes.cardPadding },
})
