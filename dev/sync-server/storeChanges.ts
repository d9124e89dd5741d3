import type {
  PhraseChange,
  PushRequest,
  PushResponse,
  RecordingChange,
} from '@/api/generated'
import type { RecordTable, ServerAccount } from './ServerAccount'
import { ServerError } from './ServerError'

type RecordChange = PhraseChange | RecordingChange

interface Resolution<Change> {
  acceptedChanges: Change[]
  conflicts: Change[]
  /** Accepted records that are new or replace a tombstone. */
  addedIds: string[]
  /** The number of records after the push, excluding tombstones. */
  recordCount: number
}

function resolveChanges<Change extends RecordChange>(
  table: RecordTable<Change>,
  changes: Change[]
): Resolution<Change> {
  const resolution: Resolution<Change> = {
    acceptedChanges: [],
    conflicts: [],
    addedIds: [],
    recordCount: [...table.values()].filter(({ change }) => !change.deleted)
      .length,
  }
  for (const change of changes) {
    const storedChange = table.get(change.id)?.change
    if (
      storedChange &&
      Date.parse(storedChange.updatedAt) >= Date.parse(change.updatedAt)
    ) {
      resolution.conflicts.push(storedChange)
      continue
    }
    const replacesRecord = storedChange?.deleted === false
    resolution.acceptedChanges.push(change)
    resolution.recordCount += Number(!change.deleted) - Number(replacesRecord)
    if (!change.deleted && !replacesRecord) resolution.addedIds.push(change.id)
  }
  return resolution
}

function writeChanges<Change extends RecordChange>(
  account: ServerAccount,
  table: RecordTable<Change>,
  changes: Change[]
): void {
  for (const change of changes) {
    account.serverUpdatedAtMs += 1
    table.set(change.id, {
      change,
      serverUpdatedAtMs: account.serverUpdatedAtMs,
    })
  }
}

/** Stores every change that wins, or throws and stores none. */
export function storeChanges(
  account: ServerAccount,
  request: PushRequest,
  maxRecordCount: number
): PushResponse {
  const phrases = resolveChanges(account.phrases, request.phrases)
  const recordings = resolveChanges(account.recordings, request.recordings)

  const addedIds = [...phrases.addedIds, ...recordings.addedIds]
  const excessCount =
    phrases.recordCount + recordings.recordCount - maxRecordCount
  if (excessCount > 0 && addedIds.length > 0) {
    throw new ServerError(
      413,
      'record_limit_exceeded',
      addedIds.slice(-excessCount)
    )
  }

  writeChanges(account, account.phrases, phrases.acceptedChanges)
  writeChanges(account, account.recordings, recordings.acceptedChanges)
  for (const { id, deleted } of recordings.acceptedChanges) {
    if (deleted) account.media.delete(id)
  }
  return {
    conflicts: { phrases: phrases.conflicts, recordings: recordings.conflicts },
  }
}
