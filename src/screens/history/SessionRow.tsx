import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconCircle } from '@/components/IconCircle'
import { ListRow } from '@/components/ListRow'
import { RowGroupItem } from '@/components/RowGroupItem'
import { SectionLabel } from '@/components/SectionLabel'
import { SwipeToDelete } from '@/components/SwipeToDelete'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { spacing } from '@/components/theme/tokens'
import type { SessionSummary } from '@/features/history/HistorySession'
import { formatClockTime } from '@/i18n/formatDate'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatDay, formatSessionTotals } from './formatSession'
import type { DeletionTarget } from './useDeletion'
import { useIsSessionOpen } from './useIsSessionOpen'

const OPEN_ICON = (
  <IconCircle icon="phone-call" color="success" backgroundColor="successTint" />
)

interface SessionRowProps {
  session: SessionSummary
  /** The first row of a day also shows the day's heading. */
  isFirstInDay: boolean
  isLastInDay: boolean
  onDelete: (target: DeletionTarget) => void
}

export const SessionRow = memo(function SessionRow({
  session,
  isFirstInDay,
  isLastInDay,
  onDelete,
}: SessionRowProps): ReactElement {
  const { t, i18n } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const { device, haptics } = useRuntime().services
  const { id: sessionId, startedAt, excerpt } = session
  const isOpen = useIsSessionOpen(sessionId)
  const requestDeletion = (): void => onDelete({ sessionId })

  return (
    <View style={isLastInDay && styles.lastInDay}>
      {isFirstInDay && (
        <SectionLabel style={styles.heading}>
          {formatDay(startedAt, i18n)}
        </SectionLabel>
      )}
      <RowGroupItem isFirst={isFirstInDay} isLast={isLastInDay}>
        <SwipeToDelete
          itemId={sessionId}
          onDelete={requestDeletion}
          onThresholdReached={() => haptics.triggerFeedback('selection')}
        >
          <ListRow
            icon={isOpen ? OPEN_ICON : <IconCircle icon="phone" />}
            title={formatClockTime(
              startedAt,
              i18n.language,
              device.uses24HourClock
            )}
            value={formatSessionTotals(session, isOpen, t)}
            caption={excerpt?.replace(/\s+/g, ' ') ?? t('history.noLines')}
            numberOfLines={1}
            hasChevron
            onPress={() => navigation.navigate('HistorySession', { sessionId })}
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={requestDeletion}
            style={styles.row}
          />
        </SwipeToDelete>
      </RowGroupItem>
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingTop: spacing.sm },
  lastInDay: { paddingBottom: spacing.sm },
  row: { paddingVertical: 2, backgroundColor: colors.surface },
}))
