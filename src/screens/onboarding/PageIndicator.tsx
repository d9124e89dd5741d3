import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { radii, spacing } from '@/components/theme/tokens'

interface PageIndicatorProps {
  pageIndex: number
  pageCount: number
}

export function PageIndicator({
  pageIndex,
  pageCount,
}: PageIndicatorProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', {
        position: pageIndex + 1,
        total: pageCount,
      })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.activeDot]}
        />
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: spacing.xs },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  activeDot: { width: 24, backgroundColor: colors.accent },
}))
