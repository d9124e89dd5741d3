import type { FakeServices } from '@dev/fakes/FakeServices'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { writeCachedEntitlement } from '@/features/premium/entitlementCache'
import { createSettings } from '@/features/settings/createSettings'
import type {
  Pronunciation,
  SettingValues,
} from '@/features/settings/settingsSchema'
import { seedHistory, type SessionSeed } from './seedHistory'
import {
  seedLibrary,
  type PhraseSeed,
  type RecordingSeed,
  type SeededLibrary,
} from './seedLibrary'

/** What an earlier run of the app left on the device. JSON-serializable. */
export interface AppData {
  /** Subscribes in the store and caches the entitlement. */
  isPremium?: boolean
  settings?: Partial<SettingValues>
  pronunciations?: Pronunciation[]
  phrases?: PhraseSeed[]
  recordings?: RecordingSeed[]
  history?: SessionSeed[]
}

/** As in the app, the first Greeting and the first Goodbye become active. */
function getGreetingSettings(items: LibraryItem[]): Partial<SettingValues> {
  const values: Partial<SettingValues> = {}
  for (const category of ['greeting', 'goodbye'] as const) {
    const item = items.find((candidate) => candidate.category === category)
    if (item) values[`${category}Ref`] = { type: item.type, id: item.id }
  }
  return values
}

/** Call it while no `App` is mounted. `onboardingDone` defaults to true. */
export async function seedAppData(
  services: FakeServices,
  data: AppData
): Promise<SeededLibrary> {
  const { billing, keyValueStorage } = services
  if (data.isPremium) {
    billing.grantPremium()
    await writeCachedEntitlement(
      keyValueStorage,
      await billing.getEntitlement()
    )
  }

  const library = await seedLibrary(services, data.phrases, data.recordings)
  await seedHistory(services, data.history)

  const settings = createSettings(keyValueStorage)
  settings.updateSettings({
    onboardingDone: true,
    ...getGreetingSettings([...library.phrases, ...library.recordings]),
    ...data.settings,
  })
  data.pronunciations?.forEach(settings.savePronunciation)
  await settings.flushChanges()
  return library
}
