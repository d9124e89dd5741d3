import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii, spacing, typography } from './theme/tokens'
import { ThemedText } from './ThemedText'

interface BadgeProps {
  label: string
  icon?: IconName
  tone?: 'info' | 'warning'
}

export function Badge({
  label,
  icon,
  tone = 'info',
}: BadgeProps): ReactElement {
  const styles = useStyles()
  const color = tone === 'warning' ? 'warning' : 'accentText'

  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && (
        <Icon name={icon} size={typography.small.fontSize} color={color} />
      )}
      <ThemedText variant="small" color={color}>
        {label}
      </ThemedText>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
  info: { backgroundColor: colors.accentTint },
  warning: { backgroundColor: colors.warningTint },
}))
