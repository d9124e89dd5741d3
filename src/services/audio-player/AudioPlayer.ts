import type {
  AudioDelivery,
  OutputListener,
} from '@/services/audio-output/AudioOutput'
import type { StoragePath } from '@/services/file-storage/FileStorage'

export interface FilePlayback {
  path: StoragePath
  /** From 0 to 1. */
  volume: number
  delivery: AudioDelivery
}

/** The extension of a path selects the decoder. */
export interface AudioPlayer {
  /** Streams the file. The caller stops the previous one, or waits for it. */
  playFile: (playback: FilePlayback, listener: OutputListener) => void
  stopFile: () => void
  /** Rejects when the file cannot be decoded. May resolve to 0. */
  getDurationSec: (path: StoragePath) => Promise<number>
}
