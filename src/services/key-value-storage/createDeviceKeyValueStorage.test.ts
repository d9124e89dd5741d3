import { NativeModules } from 'react-native'
import '@dev/native-mocks/nativeFileSystem'
import { StorageFullError } from '@/services/StorageFullError'
import { waitForDelay } from '@/utils/waitForDelay'

const values = new Map()
const waitBeforeWrite = jest.fn()

NativeModules.RNAsyncStorage = {
  getKeys: async () => [...values.keys()],
  getValues: async (_name, keys) =>
    keys.map((key) => ({ key, value: values.get(key) })),
  setValues: async (databaseName, [{ key, value }]) => {
    await waitBeforeWrite(databaseName)
    values.set(key, value)
  },
}
const storage = jest
  .requireActual('./createDeviceKeyValueStorage')
  .createDeviceKeyValueStorage()

beforeEach(() => values.clear())

it('uses the database that the backup rules name', async () => {
  await storage.setItem('rate', '1')
  expect(waitBeforeWrite).toHaveBeenLastCalledWith('sayline')
})

it('applies overlapping writes in call order', async () => {
  waitBeforeWrite.mockImplementationOnce(() => waitForDelay(0))
  await Promise.all([
    storage.setItem('rate', '1'),
    storage.setItem('rate', '2'),
  ])
  expect(await storage.getItem('rate')).toBe('2')
})

it('reads after a pending write', async () => {
  waitBeforeWrite.mockImplementationOnce(() => waitForDelay(0))
  storage.setItem('rate', '1')
  expect(
    await Promise.all([storage.getItem('rate'), storage.getAllKeys()])
  ).toEqual(['1', ['rate']])
})

it('continues after a failed write', async () => {
  waitBeforeWrite.mockRejectedValueOnce(new Error('EIO'))
  await expect(storage.setItem('rate', '1')).rejects.toThrow('EIO')
  expect(await storage.getItem('rate')).toBeNull()
})

it('reports a full disk', async () => {
  waitBeforeWrite.mockRejectedValueOnce(new Error('ENOSPC'))
  await expect(storage.setItem('rate', '1')).rejects.toThrow(StorageFullError)
})
