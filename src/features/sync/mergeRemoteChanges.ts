import type { PushRequest } from '@/api/generated'
import {
  createDiscardStatement,
  createEnqueueStatement,
  createRequeueStatement,
} from '@/database/syncOutbox'
import type { Library } from '@/features/library/createLibrary'
import type { SqlStatement } from '@/services/database/Database'
import { decodeRecords } from './convertRecords'
import {
  isItem,
  isRecording,
  readLocalRecords,
  type LocalRecord,
} from './localRecords'
import { resolveConflict } from './resolveConflict'

function createOutboxStatements(
  remoteRecords: LocalRecord[],
  acceptedRecords: LocalRecord[]
): SqlStatement[] {
  // If the edit raced with a deletion, this device may hold the only copy of the
  // audio. Pushing the record checks that the server has it too.
  const recordingsToCheck = acceptedRecords
    .filter(isRecording)
    .filter(({ mediaState }) => mediaState === 'available')
  const hasFreedSpace = !remoteRecords.every(isItem)
  return [
    createDiscardStatement(acceptedRecords.map(({ id }) => id)),
    ...recordingsToCheck.map(createEnqueueStatement),
    ...(hasFreedSpace ? [createRequeueStatement('accountFull')] : []),
  ]
}

/** Commits the server's versions that win, in one transaction with `statements`. */
export function mergeRemoteChanges(
  library: Library,
  changes: PushRequest,
  statements: SqlStatement[]
): Promise<void> {
  const remoteRecords = decodeRecords(changes)
  return library.runWrite(async ({ database, commitChange }) => {
    const ids = remoteRecords.map(({ id }) => id)
    const localRecords = await readLocalRecords(library, database, ids)
    const acceptedRecords = remoteRecords.flatMap(
      (record) => resolveConflict(record, localRecords.get(record.id)) ?? []
    )
    await commitChange({
      savedItems: acceptedRecords.filter(isItem),
      tombstones: acceptedRecords.filter((record) => !isItem(record)),
      statements: [
        ...statements,
        ...createOutboxStatements(remoteRecords, acceptedRecords),
      ],
    })
  })
}
