import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useCallback, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { RepeatedTapBlocker } from '@/components/RepeatedTapBlocker'
import { SkeletonRows } from '@/components/SkeletonRows'
import type { SpokenLine } from '@/features/history/HistorySession'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'
import { useCallPhase } from '@/screens/shared/useCallPhase'
import { DeletionDialog } from '../DeletionDialog'
import { ReadFailureState } from '../ReadFailureState'
import { useDeletion } from '../useDeletion'
import { useHistoryQuery } from '../useHistoryQuery'
import { SessionHeader } from './SessionHeader'
import { SpokenLineRow } from './SpokenLineRow'

interface SessionDetailsProps {
  sessionId: string
}

function renderLine({ item }: { item: SpokenLine }): ReactElement {
  return <SpokenLineRow line={item} />
}

function NoLinesState(): ReactElement {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon="message-square-dashed"
      title={t('history.noLines')}
      message={t('history.noLinesMessage')}
    />
  )
}

export function SessionDetails({
  sessionId,
}: SessionDetailsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { history } = useRuntime()
  const isInCall = useCallPhase() !== 'idle'
  const deletion = useDeletion(closeScreen)
  const {
    data: session,
    failure,
    refreshData,
  } = useHistoryQuery(
    useCallback(() => history.readSession(sessionId), [history, sessionId])
  )

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack()
  }

  if (failure)
    return <ReadFailureState failure={failure} onRetry={refreshData} />
  if (session === undefined) return <SkeletonRows />
  if (session === null) {
    return (
      <EmptyState icon="trash-2" title={t('history.missing.title')}>
        <Button
          size="compact"
          variant="tinted"
          label={t('history.missing.action')}
          onPress={closeScreen}
        />
      </EmptyState>
    )
  }
  return (
    <>
      {deletion.failureNotice}
      <PlaybackFailureNotice />
      {isInCall && session.lines.length > 0 && (
        <Notice
          tone="success"
          icon="phone-call"
          message={t('history.replayInCall')}
        />
      )}
      <FlashList
        data={session.lines}
        renderItem={renderLine}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <SessionHeader
            session={session}
            onDelete={() => deletion.dialog.open({ sessionId })}
          />
        }
        ListEmptyComponent={NoLinesState}
        contentContainerStyle={styles.content}
      />
      {/* A repeated tap on the session's row must not replay a line aloud. */}
      <RepeatedTapBlocker />
      <DeletionDialog deletion={deletion} />
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
})
