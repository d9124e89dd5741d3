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
  /** Returns the drafts that were not listed before. */
  addFiles: (files: AudioFile[]) => Promise<Draft[]>
  /** Completes interrupted recordings, then adds every file in `drafts`. */
  recoverDrafts: () => Promise<Draft[]>
  /**
   * Rejects with a `LimitExceededError` when the plan does not allow the save.
   * After any rejection the draft is still listed, possibly at another path.
   */
  saveDraft: (draftId: string, input: RecordingInput) => Promise<Recording>
  discardDraft: (draftId: string) => Promise<void>
  start: () => Unsubscribe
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

  async function addFiles(files: AudioFile[]): Promise<Draft[]> {
    const addedDrafts: Draft[] = []
    for (const file of files) {
      const durationSec = await audioPlayer
        .getDurationSec(file.path)
        .catch(() => 0)
      if (findDraft(file.id)) continue
      addedDrafts.push(putDraft({ ...file, durationSec }))
      removeSavedDrafts()
    }
    return addedDrafts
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
      // Audio that cannot be completed now is kept for the next attempt.
      await microphoneRecorder
        .recoverInterruptedRecordings()
        .catch(() => undefined)
      return runExclusive(async () => {
        const paths = await fileStorage.listFiles('drafts')
        return addFiles(paths.flatMap((path) => parseAudioPath(path) ?? []))
      })
    },
    saveDraft: (draftId, input) =>
      runExclusive(async () => {
        const draft = findDraft(draftId)
        if (!draft) throw new Error(`No draft has draftId=${draftId}`)
        const recording = await insertRecording(dependencies, {
          draft,
          input,
          // The recorder writes only m4a; any other draft was left by an import.
          source: draft.audioFormat === 'm4a' ? 'recorded' : 'imported',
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
