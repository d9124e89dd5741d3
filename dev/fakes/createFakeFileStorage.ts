import { sha256 } from '@noble/hashes/sha2'
import { bytesToHex } from '@noble/hashes/utils'
import type {
  FileStorage,
  StoragePath,
} from '@/services/file-storage/FileStorage'
import { createEmitter, type Emitter } from '@/utils/subscriptions'
import { createFaultInjector, type FaultControls } from './createFaultInjector'
import { createFakeDisk } from './storage/createFakeDisk'

export interface FakeFileStorage
  extends FileStorage, FaultControls<keyof FileStorage> {
  /** Direct access to the files, which bypasses faults. */
  readonly files: Map<StoragePath, Uint8Array<ArrayBuffer>>
  /** Throws when the file is absent. */
  readFile: (path: StoragePath) => Uint8Array<ArrayBuffer>
  /** Throws a `StorageFullError` when the disk is full. */
  writeFile: (path: StoragePath, bytes: Uint8Array<ArrayBuffer>) => void
  /** Reports the path of each file that is written or deleted. */
  subscribeToChanges: Emitter<StoragePath>['subscribe']
}

export function createFakeFileStorage(
  disk = createFakeDisk()
): FakeFileStorage {
  const files = new Map<StoragePath, Uint8Array<ArrayBuffer>>()
  const changes = createEmitter<StoragePath>()
  const { faultControls, runOperation } =
    createFaultInjector<keyof FileStorage>()

  function readFile(path: StoragePath): Uint8Array<ArrayBuffer> {
    const bytes = files.get(path)
    if (!bytes) throw new Error(`No file at path=${path}`)
    return bytes
  }

  function setFile(path: StoragePath, bytes: Uint8Array<ArrayBuffer>): void {
    files.set(path, bytes)
    changes.emit(path)
  }

  function removeFile(path: StoragePath): void {
    files.delete(path)
    changes.emit(path)
  }

  return {
    ...faultControls,
    files,
    readFile,
    writeFile: (path, bytes) => {
      disk.assertWritable()
      setFile(path, bytes)
    },
    subscribeToChanges: changes.subscribe,
    hasFile: (path) => runOperation('hasFile', () => files.has(path)),
    listFiles: (directory) =>
      runOperation('listFiles', () =>
        [...files.keys()].filter((path) => path.startsWith(`${directory}/`))
      ),
    getSizeBytes: (path) =>
      runOperation('getSizeBytes', () => readFile(path).length),
    readBytes: (path, offset, byteCount) =>
      runOperation('readBytes', () =>
        readFile(path).slice(offset, offset + byteCount)
      ),
    computeSha256: (path) =>
      runOperation('computeSha256', () => bytesToHex(sha256(readFile(path)))),
    moveFile: (source, destination) =>
      runOperation('moveFile', () => {
        if (files.has(destination)) {
          throw new Error(`File exists at destination=${destination}`)
        }
        setFile(destination, readFile(source))
        removeFile(source)
      }),
    deleteFile: (path) => runOperation('deleteFile', () => removeFile(path)),
  }
}
