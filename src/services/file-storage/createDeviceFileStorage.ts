import { toByteArray } from 'base64-js'
import {
  deleteIfExists,
  listFileNames,
  moveIntoStorage,
} from './fileOperations'
import type { FileStorage, StoragePath } from './FileStorage'
import { loadFileSystem } from './loadFileSystem'
import { toAbsolutePath } from './storagePaths'

export function createDeviceFileStorage(): FileStorage {
  return {
    hasFile: async (path) => loadFileSystem().exists(toAbsolutePath(path)),
    listFiles: async (directory) => {
      const names = await listFileNames(toAbsolutePath(directory))
      return names.map((name): StoragePath => `${directory}/${name}`)
    },
    getSizeBytes,
    readBytes,
    computeSha256: async (path) =>
      loadFileSystem().hash(toAbsolutePath(path), 'sha256'),
    moveFile: async (source, destination) =>
      moveIntoStorage(toAbsolutePath(source), destination),
    deleteFile: async (path) => deleteIfExists(toAbsolutePath(path)),
  }
}

async function getSizeBytes(path: StoragePath): Promise<number> {
  const { size } = await loadFileSystem().stat(toAbsolutePath(path))
  return size
}

async function readBytes(
  path: StoragePath,
  offset: number,
  byteCount: number
): Promise<Uint8Array> {
  const length = Math.min(byteCount, (await getSizeBytes(path)) - offset)
  // Android rejects a read at the end; iOS takes length 0 as the whole file.
  if (length <= 0) return new Uint8Array()
  return toByteArray(
    await loadFileSystem().read(toAbsolutePath(path), length, offset, 'base64')
  )
}
