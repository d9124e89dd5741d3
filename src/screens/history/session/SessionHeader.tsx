import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { sizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import type { SessionSummary } from '@/features/history/HistorySession'
import { formatClockTime } from '@/i18n/formatDate'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatDay, formatSessionTotals } from '../formatSession'
import { useIsSessionOpen } from '../useIsSessionOpen'

interface SessionHeaderProps {
  session: SessionSummary
  onDelete: () => void
}

export function SessionHeader({
  session,
  onDelete,
}: SessionHeaderProps): ReactElement {
  const { t, i18n } = useTranslation()
  const { uses24HourClock } = useRuntime().services.device
  const isOpen = useIsSessionOpen(session.id)
  const time = formatClockTime(
    session.startedAt,
    i18n.language,
    uses24HourClock
  )

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <ThemedText role="heading" aria-level={2} variant="title">
          {formatDay(session.startedAt, i18n)}
        </ThemedText>
        <ThemedText variant="callout" color="textMuted">
          {`${time} · ${formatSessionTotals(session, isOpen, t)}`}
        </ThemedText>
      </View>
      <IconButton
        icon="trash-2"
        variant="dangerText"
        label={t('history.deleteOne.button')}
        onPress={onDelete}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xxs,
    paddingRight: sizes.cardPadding,
    paddingBottom: spacing.lg,
  },
  text: { flex: 1, gap: 2 },
})
