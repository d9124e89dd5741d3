import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii, spacing, typography } from './theme/tokens'

interface BadgeProps {
  label: string
  icon?: IconName
}

export function Badge({ label, icon }: BadgeProps): ReactElement {
  const styles = useStyles()

  return (
    <View style={styles.badge}>
      {icon && (
        <Icon name={icon} size={typography.small.fontSize} color="accentText" />
      )}
      <AppText variant="small" color="accentText">
        {label}
      </AppText>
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
    backgroundColor: colors.accentTint,
  },
}))
