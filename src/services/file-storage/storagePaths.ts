import NativeAppDirectories from '@modules/specs/NativeAppDirectories'
import type { StorageDirectory, StoragePath } from './FileStorage'

export function toAbsolutePath(path: StoragePath | StorageDirectory): string {
  const rootDirectory = path.startsWith('temporary')
    ? NativeAppDirectories.getNoBackupDirectory()
    : NativeAppDirectories.getAudioDirectory()
  return `${rootDirectory}/${path}`
}

/** Not for react-native-fs, which does not percent-decode. */
export function toFileUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'))
}
