import type { Recording } from '@/features/library/LibraryItem'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import { createDrafts, type Drafts } from './createDrafts'
import { importAudioFile, type ImportResult } from './import/importAudioFile'
import { recordingInputSchema, type RecordingInput } from './recordingInput'
import type { RecordingsDependencies } from './RecordingsDependencies'
import { startAudioRecovery } from './startAudioRecovery'

export interface Recordings {
  drafts: Drafts
  /** Never rejects. `defaultTitle` is for a file that has no usable name. */
  importRecording: (defaultTitle: string) => Promise<ImportResult>
  /** No plan limit applies: a saved recording always stays editable. */
  updateRecording: (
    recordingId: string,
    input: RecordingInput
  ) => Promise<Recording>
  start: () => Unsubscribe
}

export function createRecordings(
  dependencies: RecordingsDependencies
): Recordings {
  const drafts = createDrafts(dependencies)

  return {
    drafts,
    importRecording: (defaultTitle) =>
      importAudioFile(dependencies, defaultTitle),
    updateRecording: (recordingId, input) =>
      dependencies.library.saveItem(({ itemsById }) => {
        const recording = itemsById.get(recordingId)
        if (recording?.type !== 'recording') {
          throw new Error(`No recording has recordingId=${recordingId}`)
        }
        return { ...recording, ...recordingInputSchema.parse(input) }
      }),
    start: () =>
      combineSubscriptions(
        drafts.start(),
        startAudioRecovery(dependencies, drafts)
      ),
  }
}
