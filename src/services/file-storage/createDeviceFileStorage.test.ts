import { createHash } from 'node:crypto'
import { NativeModules, Platform } from 'react-native'
import {
  disk,
  listDiskPaths,
  resetDisk,
  seedFile,
} from '@dev/native-mocks/nativeFileSystem'
import { StorageFullError } from '@/services/StorageFullError'
import { createDeviceFileStorage } from './createDeviceFileStorage'

const storage = createDeviceFileStorage()

beforeEach(() => {
  resetDisk()
  seedFile('/no-backup/temporary/a.mp3', [0, 128, 255])
})
afterEach(() => jest.restoreAllMocks())

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform)
  })

  it('moves a file into a directory that does not exist yet', async () => {
    await storage.moveFile('temporary/a.mp3', 'recordings/a.mp3')
    expect(listDiskPaths()).toEqual(['/audio/recordings/a.mp3'])
  })

  it('never overwrites the destination', async () => {
    seedFile('/audio/recordings/a.mp3', [7])
    await expect(
      storage.moveFile('temporary/a.mp3', 'recordings/a.mp3')
    ).rejects.toThrow('exists')
    expect(await storage.getSizeBytes('recordings/a.mp3')).toBe(1)
  })

  it('reports a full disk and keeps the source', async () => {
    disk.isFull = true
    await expect(
      storage.moveFile('temporary/a.mp3', 'drafts/a.mp3')
    ).rejects.toThrow(StorageFullError)
    expect(await storage.hasFile('temporary/a.mp3')).toBe(true)
  })

  it.each([
    [1, 1, [128]],
    [1, 9, [128, 255]],
    [3, 1, []],
    [0, 0, []],
  ])(
    'reads offset %d with byteCount %d as %j',
    async (offset, byteCount, expectedBytes) => {
      const bytes = await storage.readBytes(
        'temporary/a.mp3',
        offset,
        byteCount
      )
      expect([...bytes]).toEqual(expectedBytes)
    }
  )
})

it('recognizes the iOS out-of-space code while some space remains', async () => {
  jest
    .spyOn(NativeModules.RNFSManager, 'moveFile')
    .mockRejectedValue({ code: 'ENSCOCOAERRORDOMAIN640' })
  await expect(
    storage.moveFile('temporary/a.mp3', 'drafts/a.mp3')
  ).rejects.toThrow(StorageFullError)
})

it('lists files by relative path', async () => {
  expect(await storage.listFiles('temporary')).toEqual(['temporary/a.mp3'])
})

it('lists no files in an absent directory', async () => {
  expect(await storage.listFiles('drafts')).toEqual([])
})

it('resolves when deleting an absent file', async () => {
  await expect(storage.deleteFile('drafts/a.m4a')).resolves.toBeUndefined()
})

it('rejects when a file survives its deletion', async () => {
  jest
    .spyOn(NativeModules.RNFSManager, 'unlink')
    .mockRejectedValue(new Error('EACCES'))
  await expect(storage.deleteFile('temporary/a.mp3')).rejects.toThrow('EACCES')
})

it('hashes a file with SHA-256', async () => {
  seedFile('/audio/recordings/b.wav', Buffer.from('abc'))
  NativeModules.RNFSManager.hash = async (path, algorithm) =>
    createHash(algorithm).update(disk.files.get(path)).digest('hex')
  expect(await storage.computeSha256('recordings/b.wav')).toMatch(
    /^ba7816bf[0-9a-f]{56}$/
  )
})
