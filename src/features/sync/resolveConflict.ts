import { shallow } from 'zustand/vanilla/shallow'
import { isItem, isRecording, type LocalRecord } from './localRecords'

/** Returns the version to store, or null when `localRecord` stays as it is. */
export function resolveConflict(
  remoteRecord: LocalRecord,
  localRecord: LocalRecord | undefined
): LocalRecord | null {
  if (!localRecord) return remoteRecord

  // A deletion erases the server's audio, so a later edit can undo it only from
  // a device that has the file.
  const isAudioUnavailable =
    isRecording(localRecord) && localRecord.mediaState !== 'available'
  if (isAudioUnavailable && !isItem(remoteRecord)) return remoteRecord

  if (localRecord.updatedAt > remoteRecord.updatedAt) return null

  // The audio of a recording never changes, so an edit keeps the local file.
  const mergedRecord =
    isRecording(remoteRecord) && isRecording(localRecord)
      ? { ...remoteRecord, mediaState: localRecord.mediaState }
      : remoteRecord
  return shallow(mergedRecord, localRecord) ? null : mergedRecord
}
