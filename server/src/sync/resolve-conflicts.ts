import type { RecordVersion } from '../records/record.entity.js'
import type { RecordChange } from '../records/record.schemas.js'

export interface Resolution<Change> {
  acceptedChanges: Change[]
  /** Changes that are not later than the stored version. */
  conflictIds: string[]
  /** Accepted records that are new or replace a tombstone. */
  addedIds: string[]
  /** Accepted tombstones that replace a record. */
  removedIds: string[]
}

/** The later `updatedAt` wins, and the stored version wins a tie. */
export function resolveConflicts<Change extends RecordChange>(
  changes: Change[],
  storedVersions: RecordVersion[]
): Resolution<Change> {
  const versionsById = new Map(
    storedVersions.map((version) => [version.id, version])
  )
  const resolution: Resolution<Change> = {
    acceptedChanges: [],
    conflictIds: [],
    addedIds: [],
    removedIds: [],
  }

  for (const change of changes) {
    const stored = versionsById.get(change.id)
    if (stored && stored.updatedAt.getTime() >= Date.parse(change.updatedAt)) {
      resolution.conflictIds.push(change.id)
      continue
    }
    resolution.acceptedChanges.push(change)
    const replacesRecord = stored !== undefined && !stored.deleted
    if (change.deleted && replacesRecord) {
      resolution.removedIds.push(change.id)
    } else if (!change.deleted && !replacesRecord) {
      resolution.addedIds.push(change.id)
    }
  }
  return resolution
}
