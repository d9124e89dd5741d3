import type { StoragePath } from '@/services/file-storage/FileStorage'

/** A provider may omit any metadata, and may ignore the audio filter. */
export interface PickedFile {
  uri: string
  name: string | null
  sizeBytes: number | null
  mimeType: string | null
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickAudioFile: () => Promise<PickedFile | null>
  copyPickedFile: (file: PickedFile, destination: StoragePath) => Promise<void>
}
