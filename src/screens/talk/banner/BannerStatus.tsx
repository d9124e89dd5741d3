import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { IconCircle } from '@/components/IconCircle'
import type { ColorName } from '@/components/theme/themes'
import { iconSizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useIsLargeFontScale } from '@/components/useFontScale'

const MIN_WINDOW_WIDTH_FOR_ICON = 375

interface BannerStatusProps {
  iconProps: ComponentProps<typeof IconCircle>
  title: string
  titleColor?: ColorName
  titleIcon?: IconName
  caption: string
  captionColor?: ColorName
  hasCaption: boolean
}

export function BannerStatus({
  iconProps,
  title,
  titleColor,
  titleIcon,
  caption,
  captionColor = titleColor,
  hasCaption,
}: BannerStatusProps): ReactElement {
  const { width } = useWindowDimensions()
  const hasIcon = !useIsLargeFontScale() && width >= MIN_WINDOW_WIDTH_FOR_ICON

  return (
    <View style={[styles.status, hasCaption && styles.captionedStatus]}>
      {hasIcon && <IconCircle {...iconProps} size={hasCaption ? 40 : 32} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <ThemedText
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </ThemedText>
          {titleIcon && (
            <Icon name={titleIcon} size={iconSizes.sm} color={titleColor} />
          )}
        </View>
        {hasCaption && (
          <ThemedText variant="caption" color={captionColor}>
            {caption}
          </ThemedText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: spacing.xxs,
  },
  captionedStatus: { paddingVertical: spacing.sm },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1, fontVariant: ['tabular-nums'] },
})
