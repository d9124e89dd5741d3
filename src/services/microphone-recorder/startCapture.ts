import type { AudioRecorder, Result } from 'react-native-audio-api'
import { loadAudioApi } from '@/services/audio-output/loadAudioApi'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import { appendToJournal, createJournal } from './audioJournal'
import { CAPTURE_SUBDIRECTORY } from './captureFiles'
import { computeInputLevel } from './computeInputLevel'
import type { RecorderListener } from './MicrophoneRecorder'
import { WAV_SAMPLE_RATE } from './wavEncoding'

const BUFFERS_PER_SEC = 10

export interface Capture {
  id: string
  /** Closes the microphone and the capture's files. */
  stopCapture: () => Promise<void>
}

/** Writes the microphone to an m4a file and to its journal. */
export async function startCapture(
  id: string,
  listener: RecorderListener
): Promise<Capture> {
  const recorder = createNativeRecorder()
  await createJournal(id)
  const unsubscribe = combineSubscriptions(
    subscribeToSamples(recorder, id, listener),
    subscribeToInterruptions(recorder, listener)
  )
  try {
    assertSuccess(await recorder.start({ fileNameOverride: id }))
  } catch (error) {
    unsubscribe()
    throw error
  }
  return {
    id,
    stopCapture: async () => {
      // The files are inspected instead of the result, which is an error after
      // a stream failure even though audio was written.
      await recorder.stop().finally(unsubscribe)
    },
  }
}

function createNativeRecorder(): AudioRecorder {
  const audioApi = loadAudioApi()
  const recorder = new audioApi.AudioRecorder()
  assertSuccess(
    recorder.enableFileOutput({
      directory: audioApi.FileDirectory.Document,
      subDirectory: CAPTURE_SUBDIRECTORY,
      format: audioApi.FileFormat.M4A,
      preset: audioApi.FilePreset.Medium,
      channelCount: 1,
    })
  )
  return recorder
}

function subscribeToSamples(
  recorder: AudioRecorder,
  captureId: string,
  listener: RecorderListener
): Unsubscribe {
  const options = {
    sampleRate: WAV_SAMPLE_RATE,
    bufferLength: WAV_SAMPLE_RATE / BUFFERS_PER_SEC,
    channelCount: 1,
  }
  let sampleCount = 0
  assertSuccess(
    recorder.onAudioReady(options, ({ buffer, numFrames }) => {
      const samples = buffer.getChannelData(0).subarray(0, numFrames)
      sampleCount += samples.length
      appendToJournal(captureId, samples).catch(listener.onInterruption)
      listener.onProgress({
        durationSec: sampleCount / WAV_SAMPLE_RATE,
        level: computeInputLevel(samples),
      })
    })
  )
  return () => recorder.clearOnAudioReady()
}

function subscribeToInterruptions(
  recorder: AudioRecorder,
  listener: RecorderListener
): Unsubscribe {
  const { AudioManager } = loadAudioApi()
  recorder.onError(listener.onInterruption)
  const subscription = AudioManager.addSystemEventListener(
    'interruption',
    ({ type }) => {
      if (type === 'began') listener.onInterruption()
    }
  )
  // On Android this takes audio focus, which also silences notifications.
  AudioManager.observeAudioInterruptions('gainTransientExclusive')
  return () => {
    AudioManager.observeAudioInterruptions(false)
    subscription.remove()
    recorder.clearOnError()
  }
}

function assertSuccess(result: Result<unknown>): void {
  if (result.status === 'error') {
    throw new Error(`AudioRecorder failed: ${result.message}`)
  }
}
