import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii, sizes, spacing } from './theme/tokens'

export function SkeletonRows({
  rowCount = 5,
}: {
  rowCount?: number
}): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { opacity: 1 - index / rowCount }]}
        >
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, styles.caption]} />
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  circle: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { borderRadius: radii.full, backgroundColor: colors.border },
  title: { width: '45%', height: 14 },
  caption: { width: '75%', height: 10 },
}))
