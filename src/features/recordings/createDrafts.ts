import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Recording } from '@/features/library/LibraryItem'
import type { AudioClip } from '@/services/microphone-recorder/MicrophoneRecorder'
import { createMutex } from '@/utils/createMutex'
import type { Unsubscribe } from '@/utils/subscriptions'
import { parseAudioPath, type AudioFile, type Draft } from './Draft'
import { insertRecording } from './insertRecording'
import type { RecordingInput } from './recordingInput'
import type { RecordingsDependencies } from './RecordingsDependencies'

export interface DraftsState {
  drafts: readonly Draft[]
}

/** Unsaved audio. Only `discardDraft` deletes any of it. */
export interface Drafts {
  store: StoreApi<DraftsState>
  findDraft: (draftId: string | undefined) => Draft | undefined
  addClip: (clip: AudioClip) => Draft
  addFiles: (files: AudioFile[]) => Promise<void>
  /**
   * Completes interrupted recordings, then adds every file in `drafts`. Never
   * rejects: audio that cannot be recovered now is kept for the next call.
   */
  recoverDrafts: () => Promise<void>
  /**
   * Rejects with a `LimitExceededError` when the plan does not allow the save.
   * After any rejection the draft is still listed, possibly at another path.
   */
  saveDraft: (draftId: string, input: RecordingInput) => Promise<Recording>
  discardDraft: (draftId: string) => Promise<void>
  start: () => Unsubscribe
}

/** The recorder writes m4a or wav; any other draft was left by an import. */
function getDraftSource({ audioFormat }: Draft): Recording['source'] {
  return audioFormat === 'm4a' || audioFormat === 'wav'
    ? 'recorded'
    : 'imported'
}

export function createDrafts(dependencies: RecordingsDependencies): Drafts {
  const { services, library } = dependencies
  const { audioPlayer, fileStorage, microphoneRecorder } = services
  const store = createStore<DraftsState>(() => ({ drafts: [] }))
  const runExclusive = createMutex()

  function findDraft(draftId: string | undefined): Draft | undefined {
    return store.getState().drafts.find(({ id }) => id === draftId)
  }

  function getOtherDrafts(draftId: string): Draft[] {
    return store.getState().drafts.filter(({ id }) => id !== draftId)
  }

  function putDraft(draft: Draft): Draft {
    store.setState({ drafts: [draft, ...getOtherDrafts(draft.id)] })
    return draft
  }

  function removeDraft(draftId: string): void {
    store.setState({ drafts: getOtherDrafts(draftId) })
  }

  // Sync can restore the row of a draft, whose file must then not be discarded.
  function removeSavedDrafts(): void {
    const { itemsById } = library.store.getState()
    for (const { id } of store.getState().drafts) {
      if (itemsById.has(id)) removeDraft(id)
    }
  }

  async function addFiles(files: AudioFile[]): Promise<void> {
    for (const file of files) {
      const durationSec = await audioPlayer
        .getDurationSec(file.path)
        .catch(() => 0)
      // A listed duration of 0 is replaced: the decoder may have failed once.
      if (findDraft(file.id)?.durationSec) continue
      putDraft({ ...file, durationSec })
      removeSavedDrafts()
    }
  }

  return {
    store,
    findDraft,
    addClip: ({ path, durationSec }) => {
      const file = parseAudioPath(path)
      if (!file) throw new Error(`Clip has no audio extension: path=${path}`)
      return putDraft({ ...file, durationSec })
    },
    addFiles: (files) => runExclusive(() => addFiles(files)),
    recoverDrafts: async () => {
      await microphoneRecorder
        .recoverInterruptedRecordings()
        .catch(() => undefined)
      await runExclusive(async () => {
        const paths = await fileStorage.listFiles('drafts').catch(() => [])
        await addFiles(paths.flatMap((path) => parseAudioPath(path) ?? []))
      })
    },
    saveDraft: (draftId, input) =>
      runExclusive(async () => {
        const draft = findDraft(draftId)
        if (!draft) throw new Error(`No draft has draftId=${draftId}`)
        const recording = await insertRecording(dependencies, {
          draft,
          input,
          source: getDraftSource(draft),
          onFileMoved: putDraft,
        })
        removeDraft(draftId)
        return recording
      }),
    discardDraft: (draftId) =>
      runExclusive(async () => {
        const draft = findDraft(draftId)
        if (!draft) return
        await fileStorage.deleteFile(draft.path)
        removeDraft(draftId)
      }),
    start: () => library.store.subscribe(removeSavedDrafts),
  }
}
