import { NativeModules, Platform } from 'react-native'
import {
  clearAudioSubscriptions,
  emitAudioEvent,
  nativeAudioApi,
} from '@dev/native-mocks/nativeAudioApi'
import {
  nativeSession,
  resetNativeSession,
} from '@dev/native-mocks/nativeCallAudio'
import {
  disk,
  listDiskPaths,
  resetDisk,
} from '@dev/native-mocks/nativeFileSystem'
import {
  emitMicrophoneInput,
  nativeRecorder,
  resetNativeRecorder,
} from '@dev/native-mocks/nativeRecorder'
import { createAudioSession } from '@/services/audio-output/createAudioSession'
import { loadAudioApi } from '@/services/audio-output/loadAudioApi'
import { StorageFullError } from '@/services/StorageFullError'
import { waitForDelay } from '@/utils/waitForDelay'
import { createDeviceMicrophoneRecorder } from './createDeviceMicrophoneRecorder'

const listener = { onProgress: jest.fn(), onInterruption: jest.fn() }
let audioSession
let recorder

function restartProcess() {
  clearAudioSubscriptions()
  resetNativeSession()
  resetNativeRecorder()
  audioSession = createAudioSession()
  recorder = createDeviceMicrophoneRecorder(audioSession)
}

async function recordAudio(durationSec) {
  await recorder.startRecording(listener)
  emitMicrophoneInput(durationSec)
  await waitForDelay(0)
}

/** Describes every file on the disk, such as `/audio/drafts/*.m4a: 2 s`. */
function describeFiles() {
  return listDiskPaths().map(
    (path) =>
      `${path.replace(/[0-9a-f-]{36}/, '*')}: ${nativeAudioApi.probeDuration(path)} s`
  )
}

beforeEach(() => {
  jest.clearAllMocks()
  resetDisk()
  restartProcess()
})
afterEach(() => jest.restoreAllMocks())

describe('recording', () => {
  it('encodes one mono m4a outside the cache directory', async () => {
    await recordAudio(1)
    const { FileDirectory, FileFormat } = loadAudioApi()
    expect(nativeRecorder.fileOptions).toMatchObject({
      directory: FileDirectory.Document,
      format: FileFormat.M4A,
      channelCount: 1,
      rotateIntervalBytes: 0,
    })
  })

  it('leaves only the m4a draft after a stop', async () => {
    await recordAudio(2)
    const clip = await recorder.stopRecording()
    expect(clip).toEqual({
      path: expect.stringMatching(/^drafts\/.{36}\.m4a$/),
      durationSec: 2,
    })
    expect(listDiskPaths()).toEqual([`/audio/${clip.path}`])
  })

  it('releases the session and the audio focus after a stop', async () => {
    await recordAudio(1)
    expect([
      nativeSession.mode,
      nativeAudioApi.isObservingInterruptions,
    ]).toEqual(['recording', true])
    await recorder.stopRecording()
    expect([
      nativeSession.mode,
      nativeAudioApi.isObservingInterruptions,
    ]).toEqual(['inactive', false])
  })

  it('reports progress ten times a second', async () => {
    await recordAudio(1)
    expect(listener.onProgress).toHaveBeenCalledTimes(10)
    expect(listener.onProgress.mock.lastCall[0].durationSec).toBe(1)
  })

  it.each([
    [0, 0],
    [0.0001, 0],
    [0.1, 0.667],
    [1.5, 1],
  ])('reports amplitude %d as level %d', async (amplitude, expectedLevel) => {
    await recorder.startRecording(listener)
    emitMicrophoneInput(1, amplitude)
    expect(listener.onProgress.mock.lastCall[0].level).toBeCloseTo(
      expectedLevel
    )
  })
})

describe('failure to start', () => {
  it('rejects when a call holds the microphone', async () => {
    nativeSession.canActivate = false
    await expect(recorder.startRecording(listener)).rejects.toThrow('session')
  })

  it('rejects an error result and releases the session', async () => {
    nativeRecorder.canStart = false
    await expect(recorder.startRecording(listener)).rejects.toThrow(
      'AudioRecorder failed'
    )
    expect(nativeSession.mode).toBe('inactive')
    expect(nativeAudioApi.isObservingInterruptions).toBe(false)
  })

  it.each(['ios', 'android'])('reports a full disk on %s', async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform)
    disk.isFull = true
    await expect(recorder.startRecording(listener)).rejects.toThrow(
      StorageFullError
    )
  })

  it('keeps the running recording when started twice', async () => {
    await recordAudio(2)
    await expect(recorder.startRecording(listener)).rejects.toThrow(
      'in progress'
    )
    expect(await recorder.stopRecording()).toMatchObject({ durationSec: 2 })
  })
})

describe('interruption', () => {
  it.each([
    ['interruption', { type: 'began' }],
    ['recorderError', { message: 'Disconnected' }],
  ])('reports repeated %s events once', async (name, event) => {
    await recordAudio(1)
    emitAudioEvent(name, event)
    emitAudioEvent(name, event)
    expect(listener.onInterruption).toHaveBeenCalledTimes(1)
  })

  it('yields the session to speech', async () => {
    await recordAudio(1)
    audioSession.beginPlayback('speech', 'local')
    await recorder.stopRecording()
    expect(listener.onInterruption).toHaveBeenCalledTimes(1)
    expect(nativeSession.mode).toBe('playback')
  })

  it('keeps the audio from before the disk filled', async () => {
    disk.directories.add('/audio/drafts')
    await recordAudio(2)
    disk.isFull = true
    emitMicrophoneInput(1)
    await waitForDelay(0)

    await recorder.stopRecording()

    expect(listener.onInterruption).toHaveBeenCalledTimes(1)
    expect(describeFiles()).toEqual(['/audio/drafts/*.wav: 2 s'])
  })

  it('prefers the journal to a truncated m4a', async () => {
    await recordAudio(4)
    nativeRecorder.encodedSec = 2
    await recorder.stopRecording()
    expect(describeFiles()).toEqual(['/audio/drafts/*.wav: 4 s'])
  })
})

describe('recovery', () => {
  it('restores all audio captured by a killed process', async () => {
    await recordAudio(3)
    restartProcess()
    await recorder.recoverInterruptedRecordings()
    expect(describeFiles()).toEqual(['/audio/drafts/*.wav: 3 s'])
  })

  it('skips the recording in progress', async () => {
    await recordAudio(2)
    await recorder.recoverInterruptedRecordings()
    await recorder.stopRecording()
    expect(describeFiles()).toEqual(['/audio/drafts/*.m4a: 2 s'])
  })

  it('deletes nothing while the decoder fails', async () => {
    await recordAudio(2)
    const expectedPaths = listDiskPaths()
    nativeAudioApi.probeDuration = () => null

    await expect(recorder.stopRecording()).rejects.toThrow('unavailable')
    await recorder.recoverInterruptedRecordings()

    expect(listDiskPaths()).toEqual(expectedPaths)
  })

  it.each(['stat', 'unlink', 'mkdir', 'moveFile'])(
    'restores one m4a after %s fails in a stop',
    async (method) => {
      await recordAudio(2)
      jest
        .spyOn(NativeModules.RNFSManager, method)
        .mockRejectedValueOnce(new Error('EIO'))
      await expect(recorder.stopRecording()).rejects.toThrow('EIO')

      await recorder.recoverInterruptedRecordings()

      expect(describeFiles()).toEqual(['/audio/drafts/*.m4a: 2 s'])
    }
  )

  it.each(['stat', 'write', 'unlink', 'mkdir', 'moveFile'])(
    'restores one journal after %s fails in a recovery',
    async (method) => {
      await recordAudio(2)
      restartProcess()
      jest
        .spyOn(NativeModules.RNFSManager, method)
        .mockRejectedValueOnce(new Error('EIO'))
      await recorder.recoverInterruptedRecordings()

      await recorder.recoverInterruptedRecordings()

      expect(describeFiles()).toEqual(['/audio/drafts/*.wav: 2 s'])
    }
  )

  it('removes the empty journal of a failed start', async () => {
    nativeRecorder.canStart = false
    await recorder.startRecording(listener).catch(() => undefined)
    await recorder.recoverInterruptedRecordings()
    expect(listDiskPaths()).toEqual([])
  })
})
