import type {
  OutputFailure,
  OutputListener,
} from '@/services/audio-output/AudioOutput'
import type { AudioSession } from '@/services/audio-output/createAudioSession'
import { readDurationSec } from '@/services/audio-output/readDurationSec'
import { loadFileSystem } from '@/services/file-storage/loadFileSystem'
import { toAbsolutePath } from '@/services/file-storage/storagePaths'
import { createMutex } from '@/utils/createMutex'
import type { AudioPlayer, FilePlayback } from './AudioPlayer'
import { createPlaybackEngine } from './createPlaybackEngine'
import { type FileStream, startFileStream } from './startFileStream'

interface PlaybackRequest {
  playback: FilePlayback
  listener: OutputListener
  stream: FileStream | null
}

export function createDeviceAudioPlayer(
  audioSession: AudioSession
): AudioPlayer {
  const engine = createPlaybackEngine()
  const runExclusive = createMutex()
  let activeRequest: PlaybackRequest | null = null

  async function startStream(
    request: PlaybackRequest
  ): Promise<OutputFailure | null> {
    const { path, delivery } = request.playback
    const hasFile = await loadFileSystem().exists(toAbsolutePath(path))
    if (!hasFile) return 'fileMissing'
    if (activeRequest !== request) return null
    if (!audioSession.beginPlayback('file', delivery)) return 'audioUnavailable'

    const context = await engine.resumeContext()
    if (context === null) return 'audioUnavailable'
    if (activeRequest !== request) return null
    request.stream = startFileStream(context, request.playback)
    if (request.stream === null) return 'fileUnreadable'
    request.listener.onStart()
    return null
  }

  async function runRequest(request: PlaybackRequest): Promise<void> {
    const failure = await runExclusive(() => startStream(request)).catch(
      (): OutputFailure => 'audioUnavailable'
    )
    await request.stream?.ended
    if (activeRequest === request) {
      clearActiveRequest()
      if (failure === null) request.listener.onFinish()
      else request.listener.onError(failure)
    }
    await runExclusive(async () => {
      if (activeRequest === null) await engine.suspendContext()
    })
  }

  function clearActiveRequest(): void {
    activeRequest = null
    audioSession.endPlayback('file')
  }

  function stopFile(): void {
    activeRequest?.stream?.stopStream()
    clearActiveRequest()
  }

  return {
    playFile: (playback, listener) => {
      stopFile()
      activeRequest = { playback, listener, stream: null }
      void runRequest(activeRequest)
    },
    stopFile,
    getDurationSec: async (path) => readDurationSec(toAbsolutePath(path)),
  }
}
