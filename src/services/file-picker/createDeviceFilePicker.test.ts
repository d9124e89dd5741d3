import { NativeModules } from 'react-native'
import {
  disk,
  listDiskPaths,
  resetDisk,
  seedFile,
} from '@dev/native-mocks/nativeFileSystem'
import { StorageFullError } from '@/services/StorageFullError'

const PICKED_FILE = {
  uri: 'content://audio/1',
  name: 'Zoë 100%.m4a',
  sizeBytes: 1,
  mimeType: 'audio/mp4',
}
const COPY_DIRECTORY = '/cache/unique directory'

const nativePicker = { pick: jest.fn(), keepLocalCopy: jest.fn() }
NativeModules.RNDocumentPicker = nativePicker
const picker = jest
  .requireActual('./createDeviceFilePicker')
  .createDeviceFilePicker()

function copyFile(resultOverrides = {}) {
  nativePicker.keepLocalCopy.mockImplementation(async ({ files }) => {
    const path = `${COPY_DIRECTORY}/${files[0].fileName}`
    seedFile(path, [1])
    return [
      {
        status: 'success',
        localUri: `file://${encodeURI(path)}`,
        ...resultOverrides,
      },
    ]
  })
  return picker.copyPickedFile(PICKED_FILE, 'temporary/a.m4a')
}

beforeEach(resetDisk)

it('returns the metadata of the picked file', async () => {
  const { uri, name } = PICKED_FILE
  nativePicker.pick.mockResolvedValue([
    { uri, name, size: 1, type: 'audio/mp4' },
  ])
  expect(await picker.pickAudioFile()).toEqual(PICKED_FILE)
})

it('returns null for metadata that the provider omits', async () => {
  nativePicker.pick.mockResolvedValue([{ uri: 'content://audio/1' }])
  expect(await picker.pickAudioFile()).toMatchObject({
    name: null,
    sizeBytes: null,
    mimeType: null,
  })
})

it('resolves to null when the user cancels', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })
  expect(await picker.pickAudioFile()).toBeNull()
})

it('rejects when the picker cannot open', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' })
  await expect(picker.pickAudioFile()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  })
})

it('moves the copy to the destination and removes its directory', async () => {
  await copyFile()
  expect(listDiskPaths()).toEqual(['/no-backup/temporary/a.m4a'])
  expect(disk.directories).not.toContain(COPY_DIRECTORY)
})

it('rejects an error status without quoting the file name', async () => {
  await expect(
    copyFile({ status: 'error', copyError: `Cannot move ${PICKED_FILE.name}` })
  ).rejects.toThrow(/^keepLocalCopy failed: errno=unknown$/)
})

it('reports a full disk and removes the partial copy', async () => {
  await expect(
    copyFile({ status: 'error', copyError: 'write failed: ENOSPC' })
  ).rejects.toThrow(StorageFullError)
  expect(listDiskPaths()).toEqual([])
})
