import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { rethrowWriteError } from '@/services/file-storage/fileOperations'
import { createMutex } from '@/utils/createMutex'
import type { KeyValueStorage } from './KeyValueStorage'

export function createDeviceKeyValueStorage(): KeyValueStorage {
  // ios/Sayline/SettingsBackup.swift names this database too.
  const storage = createAsyncStorage('sayline')
  // Each native call is a separate task, so overlapping calls can reorder.
  const runExclusive = createMutex()
  const waitForWrites = (): Promise<void> =>
    runExclusive(() => Promise.resolve())

  return {
    getItem: (key) => waitForWrites().then(() => storage.getItem(key)),
    setItem: (key, value) =>
      runExclusive(() => storage.setItem(key, value)).catch(rethrowWriteError),
    getAllKeys: () => waitForWrites().then(() => storage.getAllKeys()),
  }
}
