import { emitAudioEvent, nativeAudioApi } from './nativeAudioApi'
import { disk, seedFile } from './nativeFileSystem'

// The native recorder and decoder. An m4a is one byte, which holds its duration
// in seconds once the encoder has closed it, and 0 until then.

interface NativeRecorderState {
  fileOptions: { subDirectory?: string }
  bufferOptions: { sampleRate: number; bufferLength: number }
  encodedPath: string
  encodedSec: number
  canStart: boolean
}

const INITIAL_STATE: NativeRecorderState = {
  fileOptions: {},
  bufferOptions: { sampleRate: 0, bufferLength: 0 },
  encodedPath: '',
  encodedSec: 0,
  canStart: true,
}
const SUCCESS = { status: 'success' }
const FAILURE = { status: 'error', message: 'Native recorder error' }

export const nativeRecorder = { ...INITIAL_STATE }

export function resetNativeRecorder(): void {
  Object.assign(nativeRecorder, INITIAL_STATE)
  nativeAudioApi.createRecorder = createRecorder
  nativeAudioApi.probeDuration = probeDuration
}

export function emitMicrophoneInput(
  durationSec: number,
  amplitude = 0.1
): void {
  const { sampleRate, bufferLength } = nativeRecorder.bufferOptions
  const samples = new Float32Array(bufferLength).fill(amplitude)
  const bufferCount = (durationSec * sampleRate) / bufferLength
  nativeRecorder.encodedSec += durationSec
  for (let index = 0; index < bufferCount; index++) {
    emitAudioEvent('audioReady', {
      buffer: { getChannelData: () => samples },
      numFrames: bufferLength,
    })
  }
}

function probeDuration(path: string): number | null {
  const bytes = disk.files.get(path)
  if (bytes === undefined) return null
  if (path.endsWith('.m4a')) return bytes[0] || null
  const view = new DataView(bytes.buffer)
  return view.getUint32(40, true) / view.getUint32(28, true)
}

function createRecorder(): object {
  return {
    enableFileOutput: (options: NativeRecorderState['fileOptions']) => {
      nativeRecorder.fileOptions = options
      return SUCCESS
    },
    setOnAudioReady: (options: NativeRecorderState['bufferOptions']) => {
      nativeRecorder.bufferOptions = options
      return SUCCESS
    },
    start: (fileName: string) => {
      if (!nativeRecorder.canStart) return Promise.resolve(FAILURE)
      const { subDirectory } = nativeRecorder.fileOptions
      nativeRecorder.encodedPath = `/documents/${subDirectory}/${fileName}.m4a`
      nativeRecorder.encodedSec = 0
      seedFile(nativeRecorder.encodedPath, [0])
      return Promise.resolve(SUCCESS)
    },
    stop: () => {
      if (disk.isFull) return Promise.resolve(FAILURE)
      seedFile(nativeRecorder.encodedPath, [nativeRecorder.encodedSec])
      return Promise.resolve(SUCCESS)
    },
    setOnError: () => undefined,
    clearOnError: () => undefined,
    clearOnAudioReady: () => undefined,
  }
}
