import { v4 as createUuid } from 'uuid'
import type { AudioSession } from '@/services/audio-output/createAudioSession'
import { rethrowWriteError } from '@/services/file-storage/fileOperations'
import { createMutex } from '@/utils/createMutex'
import { listCaptureIds } from './captureFiles'
import type {
  AudioClip,
  MicrophoneRecorder,
  RecorderListener,
} from './MicrophoneRecorder'
import { moveCaptureToDrafts } from './moveCaptureToDrafts'
import { type Capture, startCapture } from './startCapture'

export function createDeviceMicrophoneRecorder(
  audioSession: AudioSession
): MicrophoneRecorder {
  const runExclusive = createMutex()
  let activeCapture: Capture | null = null
  /** Null after a stop or the first interruption. */
  let activeListener: RecorderListener | null = null

  function reportInterruption(): void {
    const listener = activeListener
    activeListener = null
    listener?.onInterruption()
  }

  async function startRecording(listener: RecorderListener): Promise<void> {
    if (activeCapture !== null) throw new Error('A recording is in progress')
    if (!audioSession.beginRecording(reportInterruption)) {
      throw new Error('The recording audio session could not be activated')
    }
    activeListener = listener
    try {
      activeCapture = await startCapture(createUuid(), {
        onProgress: (progress) => activeListener?.onProgress(progress),
        onInterruption: reportInterruption,
      })
    } catch (error) {
      audioSession.endRecording()
      await rethrowWriteError(error)
    }
  }

  async function stopRecording(): Promise<AudioClip> {
    if (activeCapture === null) throw new Error('No recording is in progress')
    const { id, stopCapture } = activeCapture
    activeCapture = null
    activeListener = null
    await stopCapture().finally(audioSession.endRecording)
    const clip = await moveCaptureToDrafts(id)
    if (clip === null) throw new Error(`No audio in captureId=${id}`)
    return clip
  }

  async function recoverInterruptedRecordings(): Promise<void> {
    const captureIds = await listCaptureIds()
    // A capture that fails keeps its files for the next call.
    await Promise.allSettled(
      captureIds
        .filter((id) => id !== activeCapture?.id)
        .map(moveCaptureToDrafts)
    )
  }

  return {
    startRecording: (listener) => runExclusive(() => startRecording(listener)),
    stopRecording: () => runExclusive(stopRecording),
    recoverInterruptedRecordings: () =>
      runExclusive(recoverInterruptedRecordings),
  }
}
