import { ApiError } from '@/api/ApiError'
import type { PushResponse } from '@/api/generated'
import { createAcknowledgeStatement } from '@/database/syncOutbox'
import type { Library } from '@/features/library/createLibrary'
import { AccountChangedError } from './checkAccount'
import { getRejectionCode, isRejection } from './classifyErrors'
import { encodeRecords } from './convertRecords'
import { mergeRemoteChanges } from './mergeRemoteChanges'
import { rejectChanges, type PendingChange } from './pendingChanges'
import type { LinkedConnection } from './SyncContext'

export function acknowledgeChanges(
  library: Library,
  changes: readonly PendingChange[],
  { conflicts }: PushResponse
): Promise<void> {
  const statements = changes.map(({ entry }) =>
    createAcknowledgeStatement(entry)
  )
  return mergeRemoteChanges(library, conflicts, statements)
}

async function isolateRejectedChanges(
  connection: LinkedConnection,
  changes: readonly PendingChange[],
  error: ApiError
): Promise<void> {
  const isRejected = ({ entry }: PendingChange): boolean =>
    changes.length === 1 || error.recordIds.includes(entry.id)
  const rejectedChanges = changes.filter(isRejected)
  if (rejectedChanges.length > 0) {
    await rejectChanges(
      connection.library,
      rejectedChanges,
      getRejectionCode(error)
    )
    await pushBatch(
      connection,
      changes.filter((change) => !isRejected(change))
    )
    return
  }
  // The error names no record, as when a proxy limits the body size.
  const middleIndex = Math.ceil(changes.length / 2)
  await pushBatch(connection, changes.slice(0, middleIndex))
  await pushBatch(connection, changes.slice(middleIndex))
}

/** Pushes changes that have no audio. A rejected one does not block the others. */
export async function pushBatch(
  connection: LinkedConnection,
  changes: readonly PendingChange[]
): Promise<void> {
  if (changes.length === 0) return
  const { api, keyPrefix, library, syncAccountId } = connection
  try {
    const request = encodeRecords(changes.map(({ record }) => record))
    const response = await api.pushChanges(syncAccountId, request)
    await acknowledgeChanges(library, changes, response)
  } catch (error) {
    if (error instanceof ApiError && error.code === 'account_deleted') {
      throw new AccountChangedError('syncedCopyDeleted', keyPrefix)
    }
    if (!isRejection(error)) throw error
    await isolateRejectedChanges(connection, changes, error)
  }
}
