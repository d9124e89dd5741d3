import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { PressableSurface } from './PressableSurface'
import type { ControlColors } from './theme/getControlColors'
import { iconSizes, radii, sizes, spacing } from './theme/tokens'
import { useTheme } from './theme/useTheme'
import { ThemedText } from './ThemedText'

/** Below this width, the action wraps under the message. */
const MIN_MESSAGE_WIDTH = 170

const TONES = {
  info: {
    icon: 'info',
    content: 'accentText',
    background: 'accentTint',
    pressed: 'accentTintPressed',
  },
  success: {
    icon: 'circle-check',
    content: 'success',
    background: 'successTint',
    pressed: 'successTintPressed',
  },
  warning: {
    icon: 'triangle-alert',
    content: 'warning',
    background: 'warningTint',
    pressed: 'warningTintPressed',
  },
  danger: {
    icon: 'circle-alert',
    content: 'danger',
    background: 'dangerTint',
    pressed: 'dangerTintPressed',
  },
} satisfies Record<string, ControlColors & { icon: IconName }>

type NoticeTone = keyof typeof TONES

/** A pressable notice cannot contain other controls. */
type NoticeControls =
  | { onPress: () => void; action?: never; onDismiss?: never }
  | {
      onPress?: never
      action?: { label: string; onPress: () => void }
      onDismiss?: () => void
    }

type NoticeProps = NoticeControls & {
  tone: NoticeTone
  message: string
  /** A bold sentence before `message`. */
  title?: string
  icon?: IconName
}

export function Notice({
  tone,
  message,
  title,
  icon,
  onPress,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const { content, background, pressed, icon: defaultIcon } = TONES[tone]

  const iconElement = (
    <View style={styles.icon}>
      <Icon name={icon ?? defaultIcon} size={20} color={content} />
    </View>
  )
  const textElement = (
    <ThemedText
      variant="callout"
      color={content}
      style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
    >
      {title ? (
        <ThemedText variant="label" color={content}>{`${title} `}</ThemedText>
      ) : null}
      {message}
    </ThemedText>
  )

  if (onPress) {
    return (
      <PressableSurface
        color={background}
        pressedColor={pressed}
        onPress={onPress}
        style={styles.notice}
      >
        {iconElement}
        {textElement}
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={iconSizes.sm} color={content} />
        </View>
      </PressableSurface>
    )
  }
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {iconElement}
      <View style={styles.body}>
        {textElement}
        {action && (
          <PressableSurface
            pressedColor={pressed}
            onPress={action.onPress}
            style={styles.control}
          >
            <ThemedText variant="label" color={content}>
              {action.label}
            </ThemedText>
          </PressableSurface>
        )}
      </View>
      {onDismiss && (
        <PressableSurface
          aria-label={t('common.dismiss')}
          pressedColor={pressed}
          onPress={onDismiss}
          style={styles.control}
        >
          <Icon name="x" size={iconSizes.sm} color={content} />
        </PressableSurface>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radii.control,
  },
  icon: { paddingLeft: spacing.md, paddingVertical: spacing.md },
  chevron: { alignSelf: 'center', paddingRight: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.md,
  },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.minTouchTarget,
    maxWidth: '100%',
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: 10,
    borderRadius: radii.control,
  },
})
