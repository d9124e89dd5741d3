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

  function setFailure(
    operation: RecorderFailure['operation'],
    error: unknown
  ): void {
    const isStorageFull = error instanceof StorageFullError
    meter.resetMeter()
    store.setState({ phase: 'idle', failure: { operation, isStorageFull } })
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
    await microphoneRecorder.startRecording({
      onProgress: handleProgress,
      onInterruption: () => void stopRecording('interruption'),
    })
    meter.resetMeter()
    if (pendingStopReason) return finishCapture(pendingStopReason)
    // An automatic screen lock would background the app and end the recording.
    wakeLock.setKeepScreenOn(true)
    store.setState({ phase: 'recording', isMicrophoneDenied })
  }

  async function collectDraft(): Promise<Draft> {
    try {
      return drafts.addClip(await microphoneRecorder.stopRecording())
    } catch (error) {
      const [recoveredDraft] = await drafts.recoverDrafts()
      if (!recoveredDraft) throw error
      return recoveredDraft
    }
  }

  async function finishCapture(stopReason: StopReason): Promise<void> {
    const previousDraft = store.getState().draft
    store.setState({ phase: 'stopping', failure: null })
    try {
      const draft = await collectDraft()
      meter.showOverview()
      store.setState({ phase: 'idle', draft, stopReason })

      // After a clip that is empty or cut short, the Library offers both.
      const isComplete = stopReason === 'user' || stopReason === 'limit'
      if (previousDraft && isComplete && draft.durationSec > 0) {
        await drafts.discardDraft(previousDraft.id).catch(() => undefined)
      }
    } catch (error) {
      setFailure('stop', error)
    }
  }

  async function stopRecording(reason: StopReason): Promise<void> {
    const { phase } = store.getState()
    if (phase === 'starting') pendingStopReason ??= reason
    if (phase !== 'recording') return
    // Released synchronously, before joining a call can acquire it.
    wakeLock.setKeepScreenOn(false)
    await finishCapture(reason)
  }

  async function discardRecording(): Promise<void> {
    const { phase, draft: previousDraft } = store.getState()
    await stopRecording('interruption')
    const { draft } = store.getState()
    if (!draft || (phase !== 'idle' && draft === previousDraft)) return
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
      await startCapture().catch((error) => setFailure('start', error))
    },
    stopRecording,
    discardRecording,
    retryStop: async () => {
      if (store.getState().failure?.operation !== 'stop') return
      await finishCapture('interruption')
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
        () => void stopRecording('interruption')
      )
    },
  }
}
