import type { ReactElement } from 'react'
import { SkeletonRows } from '@/components/SkeletonRows'
import { useRuntime } from '@/runtime/RuntimeContext'
import { HistoryLayout } from './HistoryLayout'
import { LockedState } from './LockedState'
import { useDeletion } from './useDeletion'
import { useHistoryQuery } from './useHistoryQuery'

/** Without Premium, saved calls cannot be read but can still be deleted. */
export function LockedHistory(): ReactElement {
  const { history } = useRuntime()
  const { data: hasSessions, failure } = useHistoryQuery(history.hasSessions)
  const deletion = useDeletion()

  return (
    <HistoryLayout
      deletion={deletion}
      canDeleteAll={hasSessions ?? failure !== undefined}
    >
      {hasSessions === undefined && !failure ? (
        <SkeletonRows />
      ) : (
        <LockedState hasSessions={hasSessions ?? false} />
      )}
    </HistoryLayout>
  )
}
