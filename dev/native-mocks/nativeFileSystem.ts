import { fromByteArray, toByteArray } from 'base64-js'
import { NativeModules, Platform } from 'react-native'

// The native half of react-native-fs, in memory. Import it before the code
// under test.

export const disk = {
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  isFull: false,
}

export function resetDisk(): void {
  disk.files.clear()
  disk.directories = new Set(['/audio', '/cache', '/documents', '/no-backup'])
  disk.isFull = false
}

export function seedFile(path: string, bytes: ArrayLike<number>): void {
  disk.directories.add(getDirectory(path))
  disk.files.set(path, Uint8Array.from(bytes))
}

export function listDiskPaths(): string[] {
  return [...disk.files.keys()].sort()
}

function getDirectory(path: string): string {
  return path.replace(/\/[^/]*$/, '')
}

function createNativeError(message: string, code = 'EUNSPECIFIED'): Error {
  return Object.assign(new Error(message), { code })
}

function readFile(path: string): Uint8Array {
  const bytes = disk.files.get(path)
  if (bytes === undefined) throw createNativeError('File does not exist')
  return bytes
}

function assertFreeSpace(): void {
  if (!disk.isFull) return
  throw Platform.OS === 'ios'
    ? createNativeError('ENOENT: error writing file', 'ENOENT')
    : createNativeError('write failed: ENOSPC (No space left on device)')
}

function storeFile(path: string, bytes: Uint8Array): void {
  if (!disk.directories.has(getDirectory(path))) {
    throw createNativeError('ENOENT: no such file or directory', 'ENOENT')
  }
  disk.files.set(path, bytes)
}

const OPERATIONS = {
  exists: (path: string) => disk.files.has(path) || disk.directories.has(path),
  stat: (path: string) => ({ size: readFile(path).length }),
  getFSInfo: () => ({ freeSpace: disk.isFull ? 0 : 2 ** 30 }),
  mkdir: (path: string) => {
    if (!disk.directories.has(path)) assertFreeSpace()
    disk.directories.add(path)
  },
  readDir: (directory: string) => {
    if (!disk.directories.has(directory)) {
      throw createNativeError('Folder does not exist')
    }
    return [...disk.files.keys(), ...disk.directories]
      .filter((path) => getDirectory(path) === directory)
      .map((path) => ({
        path,
        name: path.slice(directory.length + 1),
        type: disk.files.has(path) ? 0 : 1,
      }))
  },
  readFile: (path: string) => fromByteArray(readFile(path)),
  read: (path: string, length: number, position: number) => {
    const bytes = readFile(path)
    if (Platform.OS === 'android' && position >= bytes.length) {
      throw createNativeError('length=-1')
    }
    const readsToEnd = Platform.OS === 'ios' && length <= 0
    return fromByteArray(
      bytes.slice(position, readsToEnd ? undefined : position + length)
    )
  },
  writeFile: (path: string, base64: string) => {
    assertFreeSpace()
    storeFile(path, toByteArray(base64))
  },
  write: (path: string, base64: string, position: number) => {
    const previousBytes = disk.files.get(path) ?? new Uint8Array()
    const chunk = toByteArray(base64)
    const offset = position < 0 ? previousBytes.length : position
    const size = Math.max(previousBytes.length, offset + chunk.length)
    if (size > previousBytes.length) assertFreeSpace()
    const bytes = new Uint8Array(size)
    bytes.set(previousBytes)
    bytes.set(chunk, offset)
    storeFile(path, bytes)
  },
  moveFile: (source: string, destination: string) => {
    if (Platform.OS === 'ios' && disk.files.has(destination)) {
      throw createNativeError('Item exists', 'ENSCOCOAERRORDOMAIN516')
    }
    storeFile(destination, readFile(source))
    disk.files.delete(source)
  },
  unlink: (path: string) => {
    if (!disk.files.delete(path) && !disk.directories.delete(path)) {
      throw createNativeError('File does not exist')
    }
    for (const filePath of listDiskPaths()) {
      if (filePath.startsWith(`${path}/`)) disk.files.delete(filePath)
    }
  },
}

NativeModules.RNFSManager = {
  RNFSFileTypeRegular: 0,
  RNFSFileTypeDirectory: 1,
  RNFSCachesDirectoryPath: '/cache',
  RNFSDocumentDirectoryPath: '/documents',
  addListener: () => undefined,
  removeListeners: () => undefined,
  ...Object.fromEntries(
    Object.entries<(...args: never[]) => unknown>(OPERATIONS).map(
      ([name, operation]) => [
        name,
        (...args: never[]) => Promise.resolve().then(() => operation(...args)),
      ]
    )
  ),
}

NativeModules.NativeAppDirectories = {
  getAudioDirectory: () => '/audio',
  getNoBackupDirectory: () => '/no-backup',
}
