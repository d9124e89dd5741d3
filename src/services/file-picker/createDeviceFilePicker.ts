import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker'
import { v4 as createUuid } from 'uuid'
import {
  moveIntoStorage,
  rethrowWriteError,
} from '@/services/file-storage/fileOperations'
import type { StoragePath } from '@/services/file-storage/FileStorage'
import { loadFileSystem } from '@/services/file-storage/loadFileSystem'
import { getParentDirectory } from '@/services/file-storage/storagePaths'
import type { FilePicker, PickedFile } from './FilePicker'

export function createDeviceFilePicker(): FilePicker {
  return { pickAudioFile, copyPickedFile }
}

async function pickAudioFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size, type }] = await pick({ type: types.audio })
    return {
      uri,
      name: name ?? null,
      sizeBytes: size ?? null,
      mimeType: type ?? null,
    }
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null
    }
    throw error
  }
}

/** A failure to clean the cache is ignored, because the system purges it. */
async function copyPickedFile(
  file: PickedFile,
  destination: StoragePath
): Promise<void> {
  const fileName = createUuid()
  const cachedPath = await copyToCache(file.uri, fileName).catch(
    async (error: unknown) => {
      await deletePartialCopy(fileName).catch(() => undefined)
      throw error
    }
  )
  try {
    await moveIntoStorage(cachedPath, destination)
  } finally {
    await loadFileSystem()
      .unlink(getParentDirectory(cachedPath))
      .catch(() => undefined)
  }
}

/** Returns the path of the copy, which is alone in a new directory. */
async function copyToCache(uri: string, fileName: string): Promise<string> {
  const [result] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  }).catch(rethrowWriteError)
  if (result.status === 'success') {
    return decodeURIComponent(result.localUri.replace(/^file:\/\//, ''))
  }
  // The rest of the message can contain the user's file name.
  const errno = /\bENOSPC\b/.exec(result.copyError)?.[0] ?? 'unknown'
  return rethrowWriteError(new Error(`keepLocalCopy failed: errno=${errno}`))
}

/** A failed copy does not report which directory it created. */
async function deletePartialCopy(fileName: string): Promise<void> {
  const fileSystem = loadFileSystem()
  const entries = await fileSystem.readDir(fileSystem.CachesDirectoryPath)
  for (const { path } of entries) {
    if (await fileSystem.exists(`${path}/${fileName}`)) {
      await fileSystem.unlink(path)
    }
  }
}
