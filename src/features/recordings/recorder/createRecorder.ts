import { createStore } from 'zustand/vanilla'
import { getLimits } from '@/features/premium/limits'
import type { RecorderProgress } from '@/services/microphone-recorder/MicrophoneRecorder'
import { StorageFullError } from '@/services/StorageFullError'
import { combineSubscriptions } from '@/utils/subscriptions'
import type { Draft } from '../Draft'
import { createRecorderMeter } from './createRecorderMeter'
import type {
  Recorder,
  RecorderDependencies,
  RecorderFailure,
  RecorderState,
  StopReason,
} from './Recorder'

function createFailure(
  operation: RecorderFailure['operation'],
  error: unknown
): RecorderFailure {
  return { operation, isStorageFull: error instanceof StorageFullError }
}

/** `draftId` opens an existing draft for review. */
export function createRecorder(
  dependencies: RecorderDependencies,
  draftId?: string
): Recorder {
  const { services, premium, drafts, isInCall } = dependencies
  const { appLifecycle, microphoneRecorder, permissions, wakeLock } = services
  const store = createStore<RecorderState>(() => ({
    phase: 'idle',
    draft: drafts.findDraft(draftId) ?? null,
    stopReason: null,
    failure: null,
    isMicrophoneDenied: false,
  }))
  const meter = createRecorderMeter()
  let pendingStopReason: StopReason | null = null
  /** The drafts that existed when the latest capture started. */
  let earlierDraftIds: string[] = []

  function setFailure(failure: RecorderFailure): void {
    meter.resetMeter()
    store.setState({ phase: 'idle', failure })
  }

  function handleProgress(progress: RecorderProgress): void {
    if (store.getState().phase !== 'recording') return
    meter.addProgress(progress)
    const { isPremium } = premium.store.getState()
    if (progress.durationSec >= getLimits(isPremium).recordingDurationSec) {
      void stopRecording('limit')
    }
  }

  async function startCapture(): Promise<void> {
    const permission = await permissions.requestMicrophonePermission()
    const isMicrophoneDenied = permission !== 'granted'
    // Android moves the app to the background while its prompt is shown.
    if (pendingStopReason === 'background' && appLifecycle.isInForeground()) {
      pendingStopReason = null
    }
    if (isMicrophoneDenied || pendingStopReason) {
      store.setState({ phase: 'idle', isMicrophoneDenied })
      return
    }
    dependencies.stopPlayback()
    earlierDraftIds = drafts.store.getState().drafts.map(({ id }) => id)
    await microphoneRecorder.startRecording({
      onProgress: handleProgress,
      onInterruption: () => void stopRecording('interruption'),
    })
    meter.resetMeter()
    if (pendingStopReason) {
      await finishCapture(pendingStopReason)
      return
    }
    // An automatic screen lock would background the app and end the recording.
    wakeLock.setKeepScreenOn(true)
    store.setState({ phase: 'recording', isMicrophoneDenied })
  }

  function showDraft(draft: Draft, stopReason: StopReason): void {
    meter.showOverview()
    store.setState({ phase: 'idle', draft, stopReason, failure: null })
  }

  /** The result may be incomplete, so it never replaces the previous draft. */
  async function recoverCapture(failure: RecorderFailure): Promise<void> {
    await drafts.recoverDrafts()
    const recoveredDraft = drafts.store
      .getState()
      .drafts.find(({ id }) => !earlierDraftIds.includes(id))
    if (recoveredDraft) showDraft(recoveredDraft, 'interruption')
    else setFailure(failure)
  }

  async function finishCapture(stopReason: StopReason): Promise<Draft | null> {
    const previousDraft = store.getState().draft
    store.setState({ phase: 'stopping' })
    try {
      const draft = drafts.addClip(await microphoneRecorder.stopRecording())
      showDraft(draft, stopReason)

      // After a clip that is empty or cut short, the Library offers both.
      const isComplete = stopReason === 'user' || stopReason === 'limit'
      if (previousDraft && isComplete && draft.durationSec > 0) {
        await drafts.discardDraft(previousDraft.id).catch(() => undefined)
      }
      return draft
    } catch (error) {
      await recoverCapture(createFailure('stop', error))
      return null
    }
  }

  async function stopRecording(reason: StopReason): Promise<Draft | null> {
    const { phase } = store.getState()
    if (phase === 'starting') pendingStopReason ??= reason
    if (phase !== 'recording') return null
    // Released synchronously, before joining a call can acquire it.
    wakeLock.setKeepScreenOn(false)
    return finishCapture(reason)
  }

  async function discardRecording(): Promise<void> {
    const state = store.getState()
    const draft =
      state.phase === 'idle' ? state.draft : await stopRecording('interruption')
    if (!draft) return
    await drafts.discardDraft(draft.id)
    meter.resetMeter()
    store.setState({ draft: null, stopReason: null })
  }

  async function refreshPermission(): Promise<void> {
    const permission = await permissions
      .getMicrophonePermission()
      .catch(() => 'undetermined')
    // Android reports a denial as undetermined, which must not clear it.
    if (permission === 'undetermined') return
    store.setState({ isMicrophoneDenied: permission === 'denied' })
  }

  // A failed save can leave the draft at another path.
  function refreshDraft(): void {
    const draft = drafts.findDraft(store.getState().draft?.id)
    if (draft) store.setState({ draft })
  }

  return {
    store,
    meterStore: meter.store,
    startRecording: async () => {
      if (store.getState().phase !== 'idle' || isInCall()) return
      pendingStopReason = null
      store.setState({ phase: 'starting', stopReason: null, failure: null })
      await startCapture().catch((error) =>
        setFailure(createFailure('start', error))
      )
    },
    stopRecording,
    discardRecording,
    retryStop: async () => {
      const { failure } = store.getState()
      if (failure?.operation !== 'stop') return
      store.setState({ phase: 'stopping', failure: null })
      await recoverCapture(failure)
    },
    start: () => {
      void refreshPermission()
      return combineSubscriptions(
        drafts.store.subscribe(refreshDraft),
        appLifecycle.subscribeToForeground(() => void refreshPermission()),
        appLifecycle.subscribeToBackground(
          () => void stopRecording('background')
        ),
        dependencies.subscribeToCallChanges(() => {
          if (isInCall()) void stopRecording('call')
        }),
        () => void stopRecording('interruption').then(drafts.recoverDrafts)
      )
    },
  }
}
