import { readFileSync } from 'node:fs'
import { config } from '@/config'
import NativeCloudStorage from '@modules/specs/NativeCloudStorage'
import { CloudSyncError } from './CloudSync'
import { createDeviceCloudSync } from './createDeviceCloudSync'

jest.mock('@modules/specs/NativeCloudStorage', () => ({
  verifyAccount: jest.fn(),
  readRecord: jest.fn(),
  writeRecord: jest.fn(),
}))

const cloudSync = createDeviceCloudSync()

function createRejection(code) {
  return Object.assign(new Error('CloudKit request failed'), { code })
}

beforeEach(() => {
  jest.resetAllMocks()
  jest.useFakeTimers()
  const records = new Map()
  NativeCloudStorage.readRecord.mockImplementation(
    async (_containerId, name) => records.get(name) ?? null
  )
  NativeCloudStorage.writeRecord.mockImplementation(
    async (_containerId, name, content, shouldOverwrite) => {
      if (shouldOverwrite || !records.has(name)) records.set(name, content)
    }
  )
})

it('uses a container that the entitlements list', () => {
  const entitlements = readFileSync('ios/Sayline/Sayline.entitlements', 'utf8')

  expect(entitlements).toContain(`<string>${config.iCloudContainerId}</string>`)
})

it('gives a second device the key of the first', async () => {
  await cloudSync.getOrCreateSyncKey('first')

  expect(await createDeviceCloudSync().getOrCreateSyncKey('second')).toBe(
    'first'
  )
})

it('gives one key to two devices that create one concurrently', async () => {
  const keys = await Promise.all([
    cloudSync.getOrCreateSyncKey('first'),
    createDeviceCloudSync().getOrCreateSyncKey('second'),
  ])

  expect(NativeCloudStorage.writeRecord).toHaveBeenCalledTimes(2)
  expect(keys).toEqual(['first', 'first'])
})

it('creates no key after a failed read', async () => {
  NativeCloudStorage.readRecord.mockRejectedValue(
    createRejection('unavailable')
  )

  await expect(cloudSync.getOrCreateSyncKey('first')).rejects.toThrow(
    CloudSyncError
  )
  expect(NativeCloudStorage.writeRecord).not.toHaveBeenCalled()
})

it('reads null before any settings are written', async () => {
  expect(await cloudSync.readSettingsDocument()).toBeNull()
})

it('reads the settings that were written last', async () => {
  await cloudSync.writeSettingsDocument('{"rate":1}')
  await cloudSync.writeSettingsDocument('{"rate":2}')

  expect(await cloudSync.readSettingsDocument()).toBe('{"rate":2}')
})

it.each([
  ['noAccount', 'noAccount'],
  ['quotaExceeded', 'quotaExceeded'],
  ['EUNSPECIFIED', 'unavailable'],
])(
  'converts the rejection code %s to the failure %s',
  async (code, failure) => {
    NativeCloudStorage.verifyAccount.mockRejectedValue(createRejection(code))

    await expect(cloudSync.requestAccess()).rejects.toMatchObject({
      name: 'CloudSyncError',
      failure,
    })
  }
)

it('is unavailable when CloudKit does not answer within 10 s', async () => {
  NativeCloudStorage.readRecord.mockReturnValue(new Promise(() => {}))
  const onError = jest.fn()

  cloudSync.readSettingsDocument().catch(onError)
  await jest.advanceTimersByTimeAsync(10_000)

  expect(onError).toHaveBeenCalledWith(new CloudSyncError('unavailable'))
})
