import type { AudioFormat } from '@/features/library/LibraryItem'
import type { StoragePath } from '@/services/file-storage/FileStorage'

export interface AudioFile {
  /** The file's base name, which becomes the id of its recording. */
  id: string
  audioFormat: AudioFormat
  path: StoragePath
}

/** Audio that has no row in the library. */
export interface Draft extends AudioFile {
  /** 0 when the file is empty or cannot be decoded. */
  durationSec: number
}

const AUDIO_PATH = /\/([^/]+)\.(m4a|mp3|wav|aac)$/

/** Returns null unless the file is named `<id>.<audioFormat>`. */
export function parseAudioPath(path: StoragePath): AudioFile | null {
  const [, id, audioFormat] = AUDIO_PATH.exec(path) ?? []
  return id ? { id, audioFormat: audioFormat as AudioFormat, path } : null
}
