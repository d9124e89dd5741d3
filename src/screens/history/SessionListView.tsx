import { useScrollToTop } from '@react-navigation/native'
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list'
import { isSameDay } from 'date-fns/isSameDay'
import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Notice } from '@/components/Notice'
import { spacing } from '@/components/theme/tokens'
import type { SessionSummary } from '@/features/history/HistorySession'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useSetting } from '@/screens/shared/useSetting'
import { SessionRow } from './SessionRow'
import type { DeletionTarget } from './useDeletion'

// With the default, the newest call would be inserted above the visible area.
const CONTENT_POSITION = { disabled: true }

interface SessionListViewProps {
  sessions: SessionSummary[]
  onEndReached: () => void
  onDelete: (target: DeletionTarget) => void
}

function isDayBoundary(
  session: SessionSummary,
  adjacentSession: SessionSummary | undefined
): boolean {
  return (
    !adjacentSession || !isSameDay(session.startedAt, adjacentSession.startedAt)
  )
}

function HistoryOffNotice(): ReactElement {
  const { t } = useTranslation()
  const { settings } = useRuntime()

  return (
    <Notice
      tone="info"
      icon="circle-pause"
      title={`${t('history.off.title')}.`}
      message={t('history.off.message')}
      action={{
        label: t('history.off.action'),
        onPress: () => settings.updateSettings({ keepHistory: true }),
      }}
    />
  )
}

export function SessionListView({
  sessions,
  onEndReached,
  onDelete,
}: SessionListViewProps): ReactElement {
  const keepHistory = useSetting('keepHistory')
  const listRef = useRef<FlashListRef<SessionSummary>>(null)
  useScrollToTop(listRef)

  function renderRow({
    item,
    index,
  }: ListRenderItemInfo<SessionSummary>): ReactElement {
    return (
      <SessionRow
        session={item}
        isFirstInDay={isDayBoundary(item, sessions[index - 1])}
        isLastInDay={isDayBoundary(item, sessions[index + 1])}
        onDelete={onDelete}
      />
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={sessions}
      renderItem={renderRow}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={keepHistory ? null : HistoryOffNotice}
      ListHeaderComponentStyle={styles.bottomPadding}
      maintainVisibleContentPosition={CONTENT_POSITION}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.bottomPadding}
    />
  )
}

const styles = StyleSheet.create({
  bottomPadding: { paddingBottom: spacing.sm },
})
