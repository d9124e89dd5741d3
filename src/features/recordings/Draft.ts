import { AUDIO_FORMATS, type AudioFormat } from '@/features/library/LibraryItem'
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

const AUDIO_PATH = /\/([^/]+)\.(\w+)$/

/** Returns null unless the file is named `<id>.<audioFormat>`. */
export function parseAudioPath(path: StoragePath): AudioFile | null {
  const [, id, extension] = AUDIO_PATH.exec(path) ?? []
  const audioFormat = AUDIO_FORMATS.find((format) => format === extension)
  return id && audioFormat ? { id, audioFormat, path } : null
}
