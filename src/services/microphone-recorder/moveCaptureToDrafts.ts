import { readDurationSec } from '@/services/audio-output/readDurationSec'
import {
  deleteIfExists,
  moveIntoStorage,
  rethrowWriteError,
} from '@/services/file-storage/fileOperations'
import { completeJournal, getJournalDurationSec } from './audioJournal'
import { getEncodedPath, getJournalPath } from './captureFiles'
import type { AudioClip } from './MicrophoneRecorder'

/** The encoder and the journal buffer different amounts of audio. */
const DURATION_TOLERANCE_SEC = 1

/**
 * Keeps the m4a if it holds the whole capture, and otherwise the journal.
 * Resolves to null when neither has audio.
 *
 * The other file is deleted after the kept one has been opened by the decoder,
 * and before the move, so a failure at any step leaves exactly one draft to be
 * recovered.
 */
export async function moveCaptureToDrafts(
  captureId: string
): Promise<AudioClip | null> {
  const encodedPath = getEncodedPath(captureId)
  const encodedSec = await readDurationSec(encodedPath).catch(() => 0)
  const journalSec = await getJournalDurationSec(captureId)

  if (encodedSec > 0 && encodedSec >= journalSec - DURATION_TOLERANCE_SEC) {
    const path = `drafts/${captureId}.m4a` as const
    await deleteIfExists(getJournalPath(captureId))
    await moveIntoStorage(encodedPath, path)
    return { path, durationSec: encodedSec }
  }
  if (journalSec > 0) return moveJournalToDrafts(captureId)

  // An m4a stays: the decoder may have failed for a reason outside the file.
  await deleteIfExists(getJournalPath(captureId))
  return null
}

async function moveJournalToDrafts(captureId: string): Promise<AudioClip> {
  const journalPath = getJournalPath(captureId)
  await completeJournal(captureId).catch(rethrowWriteError)
  const durationSec = await readDurationSec(journalPath)
  if (durationSec <= 0) {
    throw new Error(`Journal of captureId=${captureId} has no readable audio`)
  }
  const path = `drafts/${captureId}.wav` as const
  await deleteIfExists(getEncodedPath(captureId))
  await moveIntoStorage(journalPath, path)
  return { path, durationSec }
}
