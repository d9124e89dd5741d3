import { applyFakeStates, omitFakeStates } from '@dev/fakes/applyFakeStates'
import {
  createFakeServices,
  type FakeServicesOptions,
} from '@dev/fakes/createFakeServices'
import type { FakeServices } from '@dev/fakes/FakeServices'
import { seedAppData, type AppData } from './seedAppData'
import type { SeededLibrary } from './seedLibrary'

export interface SeededServicesOptions extends FakeServicesOptions, AppData {
  /** An existing device to seed, instead of a new one. */
  services?: FakeServices
}

export interface SeededServices extends SeededLibrary {
  services: FakeServices
}

/** Fake states apply last, so that a full disk, say, does not fail seeding. */
export async function createSeededServices(
  options: SeededServicesOptions = {}
): Promise<SeededServices> {
  const services =
    options.services ?? createFakeServices(omitFakeStates(options))
  const library = await seedAppData(services, options)
  applyFakeStates(services, options)
  return { services, ...library }
}
