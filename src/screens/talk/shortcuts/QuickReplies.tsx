import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { PressableSurface } from '@/components/PressableSurface'
import { iconSizes, radii, sizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import type { QuickReply } from '@/features/composer/quickReplies'
import type { GreetingSlot } from '@/features/greetings/GreetingSlot'
import { useRuntime } from '@/runtime/RuntimeContext'

type ReplyName = QuickReply | GreetingSlot

const REPLIES: { name: ReplyName; icon: IconName }[] = [
  { name: 'greeting', icon: 'hand' },
  { name: 'yes', icon: 'check' },
  { name: 'no', icon: 'x' },
  { name: 'hold', icon: 'hourglass' },
  { name: 'goodbye', icon: 'door-open' },
]

interface QuickRepliesProps {
  /** `inline` has no icons, and fits the favourites strip. */
  variant: 'row' | 'inline'
}

export const QuickReplies = memo(function QuickReplies({
  variant,
}: QuickRepliesProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { composer, greetings, services } = useRuntime()
  const isInline = variant === 'inline'

  function selectReply(name: ReplyName): void {
    const isSlot = name === 'greeting' || name === 'goodbye'
    if (isSlot && !greetings.store.getState()[name]) {
      navigation.navigate('Greetings')
      return
    }
    if (isSlot) greetings.playSlot(name)
    else composer.speakQuickReply(name)
    services.haptics.triggerFeedback('send')
  }

  return (
    <View style={[styles.replies, isInline && styles.inlineReplies]}>
      {REPLIES.map(({ name, icon }) => (
        <PressableSurface
          key={name}
          aria-label={t(`talk.quickReplies.${name}`)}
          color="surface"
          onPress={() => selectReply(name)}
          style={[
            styles.reply,
            isInline ? styles.inlineReply : styles.rowReply,
          ]}
        >
          {!isInline && (
            <Icon name={icon} size={iconSizes.sm} color="accentText" />
          )}
          <ThemedText
            variant={isInline ? 'label' : 'small'}
            numberOfLines={1}
            adjustsFontSizeToFit={!isInline}
          >
            {t(`talk.quickReplies.${name}`)}
          </ThemedText>
        </PressableSurface>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  replies: { flexDirection: 'row', gap: spacing.xs },
  inlineReplies: { marginRight: spacing.xs },
  reply: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.minTouchTarget,
    borderRadius: radii.control,
  },
  rowReply: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    minHeight: sizes.largeControl,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  inlineReply: { minHeight: sizes.minTouchTarget, paddingHorizontal: 10 },
})
