import { StorageFullError } from '@/services/StorageFullError'
import type { StoragePath } from './FileStorage'
import { isStorageFull } from './isStorageFull'
import { loadFileSystem } from './loadFileSystem'
import { getParentDirectory, toAbsolutePath } from './storagePaths'

/** Rethrows `error`, as a `StorageFullError` when the disk is full. */
export async function rethrowWriteError(error: unknown): Promise<never> {
  throw (await isStorageFull(error)) ? new StorageFullError() : error
}

/** Creates the directory of `destination`. Rejects when the file exists. */
export async function moveIntoStorage(
  absoluteSourcePath: string,
  destination: StoragePath
): Promise<void> {
  const fileSystem = loadFileSystem()
  const destinationPath = toAbsolutePath(destination)
  // Android would overwrite it.
  if (await fileSystem.exists(destinationPath)) {
    throw new Error(`Move failed: destination=${destination} exists`)
  }
  try {
    await fileSystem.mkdir(getParentDirectory(destinationPath))
    await fileSystem.moveFile(absoluteSourcePath, destinationPath)
  } catch (error) {
    await rethrowWriteError(error)
  }
}

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(absolutePath: string): Promise<void> {
  const fileSystem = loadFileSystem()
  try {
    await fileSystem.unlink(absolutePath)
  } catch (error) {
    // Android reports an absent file with no error code.
    if (await fileSystem.exists(absolutePath)) throw error
  }
}

/** Returns no names for a directory that does not exist. */
export async function listFileNames(
  absoluteDirectory: string
): Promise<string[]> {
  const fileSystem = loadFileSystem()
  if (!(await fileSystem.exists(absoluteDirectory))) return []
  const entries = await fileSystem.readDir(absoluteDirectory)
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name)
}
