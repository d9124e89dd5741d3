import { v4 as createUuid } from 'uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type {
  AudioClip,
  MicrophoneRecorder,
  RecorderListener,
} from '@/services/microphone-recorder/MicrophoneRecorder'
import {
  simulatedMicrophone,
  type AudioCapture,
} from './audio/simulatedMicrophone'
import { createFakeFileStorage } from './createFakeFileStorage'
import { createFaultInjector, type FaultControls } from './createFaultInjector'
import { createFakeDisk } from './storage/createFakeDisk'

const PROGRESS_INTERVAL_MS = 100

export interface MicrophoneRecorderState {
  isRecording: boolean
  /** Added to the clip's duration, as when the native recorder stops late. */
  overshootSec: number
}

export interface FakeMicrophoneRecorder
  extends
    MicrophoneRecorder,
    StoreApi<MicrophoneRecorderState>,
    FaultControls<keyof MicrophoneRecorder> {
  emitInterruption: () => void
  /** Ends capture as a killed process does, leaving the audio to be recovered. */
  abortRecording: () => void
}

interface CapturedAudio {
  bytes: Uint8Array<ArrayBuffer>
  durationSec: number
}

interface RecordingSession {
  listener: RecorderListener
  /** Repeated calls return the result of the first. */
  endCapture: (overshootSec?: number) => Promise<CapturedAudio>
}

function startSession(
  capture: AudioCapture,
  listener: RecorderListener
): RecordingSession {
  const startTimeMs = Date.now()
  const getElapsedSec = (): number => (Date.now() - startTimeMs) / 1000
  const timer = setInterval(() => {
    const durationSec = getElapsedSec()
    listener.onProgress({ durationSec, level: capture.getLevel(durationSec) })
  }, PROGRESS_INTERVAL_MS)
  let result: Promise<CapturedAudio> | undefined

  return {
    listener,
    endCapture: (overshootSec = 0) => {
      clearInterval(timer)
      const durationSec = getElapsedSec() + overshootSec
      result ??= capture
        .stopCapture(durationSec)
        .then((bytes) => ({ bytes, durationSec }))
      return result
    },
  }
}

export function createFakeMicrophoneRecorder({
  disk = createFakeDisk(),
  fileStorage = createFakeFileStorage(disk),
  microphone = simulatedMicrophone,
} = {}): FakeMicrophoneRecorder {
  const { faultControls, runOperation } =
    createFaultInjector<keyof MicrophoneRecorder>()
  const store = createStore<MicrophoneRecorderState>(() => ({
    isRecording: false,
    overshootSec: 0,
  }))
  const unsavedSessions = new Set<RecordingSession>()
  let activeSession: RecordingSession | null = null

  function detachSession(session: RecordingSession): void {
    void session.endCapture(store.getState().overshootSec)
    unsavedSessions.add(session)
    activeSession = null
    store.setState({ isRecording: false })
  }

  async function saveDraft(session: RecordingSession): Promise<AudioClip> {
    const { bytes, durationSec } = await session.endCapture()
    const path = `drafts/${createUuid()}.m4a` as const
    fileStorage.writeFile(path, bytes)
    unsavedSessions.delete(session)
    return { path, durationSec }
  }

  return {
    ...store,
    ...faultControls,
    startRecording: (listener) =>
      runOperation('startRecording', async () => {
        if (activeSession) throw new Error('A recording is already in progress')
        disk.assertWritable()
        activeSession = startSession(await microphone.startCapture(), listener)
        store.setState({ isRecording: true })
      }),
    stopRecording: () =>
      runOperation('stopRecording', () => {
        const session = activeSession
        if (!session) throw new Error('No recording is in progress')
        detachSession(session)
        return saveDraft(session)
      }),
    recoverInterruptedRecordings: () =>
      runOperation('recoverInterruptedRecordings', async () => {
        for (const session of unsavedSessions) await saveDraft(session)
      }),
    emitInterruption: () => {
      void activeSession?.endCapture()
      activeSession?.listener.onInterruption()
    },
    abortRecording: () => {
      if (activeSession) detachSession(activeSession)
    },
  }
}
