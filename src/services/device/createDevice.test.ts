import { NativeModules } from 'react-native'
import { validate as isUuid } from 'uuid'
import {
  disk,
  listDiskPaths,
  resetDisk,
  seedFile,
} from '@dev/native-mocks/nativeFileSystem'

const getLocales = jest.fn()
NativeModules.RNLocalize = { getLocales, uses24HourClock: () => true }
NativeModules.RNBootSplash = {}
const { createDevice } = jest.requireActual('./createDevice')

beforeEach(() => {
  resetDisk()
  getLocales.mockReturnValue([])
})

it('lists the language tags in order of preference', () => {
  getLocales.mockReturnValue([
    { languageTag: 'fr-CA' },
    { languageTag: 'en-GB' },
  ])
  expect(createDevice().languageTags).toEqual(['fr-CA', 'en-GB'])
})

it('follows a language change in a running process', () => {
  const device = createDevice()
  getLocales.mockReturnValue([{ languageTag: 'fr-FR' }])
  expect(device.languageTags).toEqual(['fr-FR'])
})

it('returns the same array while the languages are unchanged', () => {
  const device = createDevice()
  const firstTags = device.languageTags
  expect(device.languageTags).toBe(firstTags)
})

it('falls back to English when the system lists no locale', () => {
  expect(createDevice().languageTags).toEqual(['en'])
})

it('keeps the install id across launches, outside backups', async () => {
  const installId = await createDevice().getInstallId()
  expect(await createDevice().getInstallId()).toBe(installId)
  expect(listDiskPaths()).toEqual(['/no-backup/install-id'])
})

it('gives concurrent callers one install id', async () => {
  const device = createDevice()
  const [firstId, secondId] = await Promise.all([
    device.getInstallId(),
    device.getInstallId(),
  ])
  expect(firstId).toBe(secondId)
})

it('replaces a corrupt install id', async () => {
  seedFile('/no-backup/install-id', [0xff])
  expect(isUuid(await createDevice().getInstallId())).toBe(true)
})

it('retries after a failed write of the install id', async () => {
  const device = createDevice()
  disk.isFull = true
  await expect(device.getInstallId()).rejects.toThrow('writing')
  disk.isFull = false
  expect(isUuid(await device.getInstallId())).toBe(true)
})
