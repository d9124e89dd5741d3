import type { ReactElement } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii, spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'

interface UsageMeterProps {
  /** States both numbers, since screen readers skip the bar. */
  label: string
  count: number
  limit: number
  style?: StyleProp<ViewStyle>
}

export function UsageMeter({
  label,
  count,
  limit,
  style,
}: UsageMeterProps): ReactElement {
  const styles = useStyles()
  const usedPercent = Math.min(count / limit, 1) * 100

  return (
    <View style={[styles.meter, style]}>
      <ThemedText variant="caption" color="textMuted">
        {label}
      </ThemedText>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            count >= limit && styles.limitReached,
            { width: `${usedPercent}%` },
          ]}
        />
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  meter: { justifyContent: 'space-between', gap: spacing.xs },
  track: { borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.accent },
  limitReached: { backgroundColor: colors.warning },
}))
