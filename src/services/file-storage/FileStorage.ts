/**
 * - `recordings`: audio of saved recordings.
 * - `drafts`: recorded audio that is not saved yet. As durable as `recordings`.
 * - `temporary`: imports and downloads in progress. In no backup.
 */
export type StorageDirectory = 'recordings' | 'drafts' | 'temporary'

/** Relative, because the iOS container path changes between launches. */
export type StoragePath = `${StorageDirectory}/${string}`

/**
 * Every service that writes to a `StoragePath` creates its directory, and
 * rejects with a `StorageFullError` when the disk is full.
 */
export interface FileStorage {
  hasFile: (path: StoragePath) => Promise<boolean>
  listFiles: (directory: StorageDirectory) => Promise<StoragePath[]>
  getSizeBytes: (path: StoragePath) => Promise<number>
  /** Returns fewer bytes when the file ends before `offset + byteCount`. */
  readBytes: (
    path: StoragePath,
    offset: number,
    byteCount: number
  ) => Promise<Uint8Array>
  /** Returns 64 lower-case hex digits. */
  computeSha256: (path: StoragePath) => Promise<string>
  /** Rejects when `destination` exists. */
  moveFile: (source: StoragePath, destination: StoragePath) => Promise<void>
  /** Resolves when the file is already absent. */
  deleteFile: (path: StoragePath) => Promise<void>
}
