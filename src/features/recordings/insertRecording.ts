import { getRecordingPath } from '@/features/library/itemProperties'
import type { Recording } from '@/features/library/LibraryItem'
import { canAddRecording, LimitExceededError } from '@/features/premium/limits'
import type { Draft } from './Draft'
import { isDurationAllowed } from './isDurationAllowed'
import { recordingInputSchema, type RecordingInput } from './recordingInput'
import type { RecordingsDependencies } from './RecordingsDependencies'

interface RecordingInsertion {
  draft: Draft
  input: RecordingInput
  source: Recording['source']
  /** Receives the draft at its new path, where it stays if the insert fails. */
  onFileMoved?: (draft: Draft) => void
}

/** Moves the audio into `recordings`, then writes its row. Deletes nothing. */
export async function insertRecording(
  { services: { fileStorage }, library, premium }: RecordingsDependencies,
  { draft, input, source, onFileMoved }: RecordingInsertion
): Promise<Recording> {
  const { id, audioFormat, durationSec } = draft
  const fields = recordingInputSchema.parse(input)
  const sha256 = await fileStorage.computeSha256(draft.path)

  const path = getRecordingPath(draft)
  if (draft.path !== path) {
    await fileStorage.moveFile(draft.path, path)
    onFileMoved?.({ ...draft, path })
  }

  return library.saveItem(({ recordings }) => {
    const { isPremium } = premium.store.getState()
    if (!canAddRecording(isPremium, recordings.length)) {
      throw new LimitExceededError('recordingCount')
    }
    if (!isDurationAllowed(isPremium, durationSec, source)) {
      throw new LimitExceededError('recordingDurationSec')
    }
    return {
      ...fields,
      type: 'recording',
      id,
      audioFormat,
      sha256,
      durationSec,
      source,
      mediaState: 'available',
    }
  })
}
