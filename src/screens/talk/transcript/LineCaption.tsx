import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import type { ColorName } from '@/components/theme/themes'
import { iconSizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import type { Line } from '@/features/playback/Line'
import { formatClockTime } from '@/i18n/formatDate'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatClipDuration } from '@/screens/shared/library/formatRecording'

interface Caption {
  text: string
  icon: IconName
  color?: ColorName
}

function useCaption(line: Line): Caption {
  const { t, i18n } = useTranslation()
  const { uses24HourClock } = useRuntime().services.device

  function getSpokenCaption({ content, createdAt }: Line): Caption {
    if (content.kind === 'recording') {
      const duration = formatClipDuration(content.durationSec)
      return { text: t('talk.line.recording', { duration }), icon: 'mic' }
    }
    const time = formatClockTime(createdAt, i18n.language, uses24HourClock)
    return {
      text: content.rateMultiplier ? t('talk.line.slower', { time }) : time,
      icon: 'check',
    }
  }

  switch (line.status) {
    case 'queued':
      return { text: t('talk.line.queued'), icon: 'clock' }
    case 'speaking':
      return {
        text: t('talk.line.speaking'),
        icon: 'audio-lines',
        color: 'accentText',
      }
    case 'spoken':
      return getSpokenCaption(line)
    case 'stopped':
      return { text: t('talk.line.stopped'), icon: 'circle-stop' }
    case 'failed':
      return {
        text: t('talk.line.failed', {
          cause: t(`playback.failures.${line.failure}`),
        }),
        icon: 'circle-alert',
        color: 'danger',
      }
  }
}

export function LineCaption({ line }: { line: Line }): ReactElement {
  const { text, icon, color = 'textMuted' } = useCaption(line)

  return (
    <View style={styles.caption}>
      <Icon name={icon} size={iconSizes.xs} color={color} />
      <ThemedText variant="caption" color={color} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  )
}

export function LineStatusIcon({ line }: { line: Line }): ReactElement {
  const { text, icon, color = 'textMuted' } = useCaption(line)

  return (
    <View accessible role="img" aria-label={text}>
      <Icon name={icon} size={iconSizes.sm} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
})
