import { createFakeKeyValueStorage } from '@dev/fakes/createFakeKeyValueStorage'
import { waitForDelay } from '@/utils/waitForDelay'
import { createSettings } from './createSettings'
import { FALLBACK_SETTINGS } from './settingsSchema'

async function loadSettings(storage = createFakeKeyValueStorage()) {
  const settings = createSettings(storage)
  await settings.loadSettings()
  return { ...settings, storage, getState: settings.store.getState }
}

const createEntries = (values, updatedAt) =>
  new Map(
    Object.entries(values).map(([key, value]) => [key, { value, updatedAt }])
  )

describe('storage', () => {
  it('restores a setting after a restart', async () => {
    const settings = await loadSettings()
    settings.updateSettings({ rate: 1.5 })
    await settings.flushChanges()

    expect((await loadSettings(settings.storage)).getState().rate).toBe(1.5)
  })

  it.each([
    '{"value":',
    'null',
    '{"value":9,"updatedAt":"2027-01-08T10:00:00.000Z"}',
    '{"updatedAt":"2027-01-08T10:00:00.000Z"}',
  ])('resets only the setting stored as %s', async (storedValue) => {
    const settings = await loadSettings()
    settings.updateSettings({ rate: 1.5, pitch: 0.5 })
    await settings.flushChanges()
    settings.storage.items.set('setting:rate', storedValue)

    expect((await loadSettings(settings.storage)).getState()).toMatchObject({
      rate: 1,
      pitch: 0.5,
    })
  })

  it('uses the fallback values when storage cannot be read', async () => {
    const storage = createFakeKeyValueStorage()
    storage.failAllCalls()

    expect((await loadSettings(storage)).getState()).toMatchObject(
      FALLBACK_SETTINGS
    )
  })

  it.each(['getAllKeys', 'getItem'])(
    'reads again on the next edit after %s failed',
    async (method) => {
      const { storage, updateSettings, flushChanges } = await loadSettings()
      updateSettings({ keepHistory: false })
      await flushChanges()
      storage.failNextCall(method)
      const settings = await loadSettings(storage)

      settings.updateSettings({ onboardingDone: true })
      await waitForDelay(0)

      expect(settings.getState().keepHistory).toBe(false)
    }
  )

  it('keeps a change in effect and reports it when it cannot be stored', async () => {
    const settings = await loadSettings()
    settings.storage.failAllCalls('setItem')

    settings.updateSettings({ rate: 2 })
    await settings.flushChanges()

    expect(settings.getState()).toMatchObject({
      rate: 2,
      saveFailure: 'unknown',
    })
  })

  it('stores a failed change once storage works again', async () => {
    const settings = await loadSettings()
    settings.storage.failAllCalls('setItem')
    settings.updateSettings({ rate: 2 })
    await settings.flushChanges()

    settings.storage.clearFaults()
    await settings.flushChanges()

    expect((await loadSettings(settings.storage)).getState().rate).toBe(2)
  })
})

describe('pronunciations', () => {
  it('replaces the entry for the same word in another case', async () => {
    const settings = await loadSettings()
    settings.savePronunciation({ word: 'zoë', spokenText: 'Zoh' })

    settings.savePronunciation({ word: 'Zoë', spokenText: 'Zo-ee' })

    expect(settings.getState().pronunciations).toEqual([
      { word: 'Zoë', spokenText: 'Zo-ee' },
    ])
  })

  it('removes a deleted word from storage', async () => {
    const settings = await loadSettings()
    settings.savePronunciation({ word: 'Riluzole', spokenText: 'Ril-you-zole' })
    await settings.flushChanges()

    settings.deletePronunciation('Riluzole')
    await settings.flushChanges()

    expect(JSON.stringify([...settings.storage.items])).not.toMatch(/riluzole/i)
  })

  it('carries a deletion to another device', async () => {
    const [first, second] = [await loadSettings(), await loadSettings()]
    first.savePronunciation({ word: 'Zoë', spokenText: 'Zo-ee' })
    second.mergeSyncedEntries(first.getSyncedEntries())

    first.deletePronunciation('Zoë')
    second.mergeSyncedEntries(first.getSyncedEntries())

    expect(second.getState().pronunciations).toEqual([])
  })
})

describe('synced entries', () => {
  it('contain neither defaults nor device settings', async () => {
    const settings = await loadSettings()

    settings.updateSettings({
      pitch: 2,
      syncEnabled: true,
      onboardingDone: true,
      keepHistory: false,
    })

    expect([...settings.getSyncedEntries().keys()]).toEqual(['pitch'])
  })

  it('merge separately, by the later timestamp', async () => {
    const settings = await loadSettings()
    settings.updateSettings({ rate: 2 })

    settings.mergeSyncedEntries(
      createEntries({ rate: 0.5, pitch: 0.5 }, '2020-01-01T00:00:00.000Z')
    )

    expect(settings.getState()).toMatchObject({ rate: 2, pitch: 0.5 })
  })

  it('cannot change a device setting', async () => {
    const settings = await loadSettings()

    settings.mergeSyncedEntries(
      createEntries({ keepHistory: false }, '2099-01-01T00:00:00.000Z')
    )

    expect(settings.getState().keepHistory).toBe(true)
  })
})
