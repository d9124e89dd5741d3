import {
  createRejectStatement,
  readPendingEntries,
  type RecordVersion,
  type RejectionCode,
} from '@/database/syncOutbox'
import type { Library } from '@/features/library/createLibrary'
import { readLocalRecords, type LocalRecord } from './localRecords'

/** An outbox entry and its record, read at the same moment. */
export interface PendingChange {
  entry: RecordVersion
  record: LocalRecord
}

export function readPendingChanges(
  library: Library,
  afterId: string,
  limit: number
): Promise<PendingChange[]> {
  return library.runWrite(async ({ database }) => {
    const entries = await readPendingEntries(database, afterId, limit)
    const ids = entries.map(({ id }) => id)
    const records = await readLocalRecords(library, database, ids)
    return entries.flatMap((entry) => {
      const record = records.get(entry.id)
      return record ? { entry, record } : []
    })
  })
}

export function rejectChanges(
  library: Library,
  changes: readonly PendingChange[],
  rejectionCode: RejectionCode
): Promise<void> {
  return library.runWrite(({ database }) =>
    database.executeBatch(
      changes.map(({ entry }) => createRejectStatement(entry, rejectionCode))
    )
  )
}
