import type { AudioContext } from 'react-native-audio-api'
import { loadAudioApi } from '@/services/audio-output/loadAudioApi'
import { toAbsolutePath } from '@/services/file-storage/storagePaths'
import type { FilePlayback } from './AudioPlayer'

const STOP_TIMEOUT_MS = 500

export interface FileStream {
  /** Resolves when the file has played to its end or has stopped. */
  ended: Promise<void>
  stopStream: () => void
}

/** Returns null when the file cannot be decoded. */
export function startFileStream(
  context: AudioContext,
  { path, volume }: FilePlayback
): FileStream | null {
  // The streaming decoder behind `<Audio>`. It takes a path, not a URI.
  const node = context.context.createFileSource({
    source: toAbsolutePath(path),
    volume,
  })
  // A source that failed to open has duration 0 and never ends.
  if (!node || node.duration <= 0) return null

  const { AudioScheduledSourceNode } = loadAudioApi()
  const source = new AudioScheduledSourceNode(context, node)
  let stopTimer: ReturnType<typeof setTimeout> | undefined
  let markEnded = (): void => undefined
  const ended = new Promise<void>((resolve) => {
    markEnded = resolve
  }).then(() => {
    clearTimeout(stopTimer)
    source.onEnded = null
    source.disconnect()
  })

  source.onEnded = () => markEnded()
  source.connect(context.destination)
  source.start()
  return {
    ended,
    stopStream: () => {
      // The decoder thread exits only if the connected source renders its stop.
      source.stop()
      // An interrupted engine renders nothing, and so reports no end.
      stopTimer = setTimeout(markEnded, STOP_TIMEOUT_MS)
    },
  }
}
