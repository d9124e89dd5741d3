import { createFakeServices } from '@dev/fakes/createFakeServices'
import type { FakeServices } from '@dev/fakes/FakeServices'
import {
  createSeededServices,
  type SeededServicesOptions,
} from '@dev/sample-data/createSeededServices'
import type { SeededLibrary } from '@dev/sample-data/seedLibrary'
import { createAppRuntime, type AppRuntime } from '@/runtime/createAppRuntime'
import { startAppRuntime } from '@/runtime/startAppRuntime'
import type { Unsubscribe } from '@/utils/subscriptions'

export interface TestRuntime extends AppRuntime {
  services: FakeServices
}

const stopFunctions: Unsubscribe[] = []

afterEach(() => {
  for (const stopRuntime of stopFunctions.splice(0)) stopRuntime()
})

/** Starts every feature without rendering, and waits for voices and library. */
export async function startTestRuntime(
  services = createFakeServices()
): Promise<TestRuntime> {
  const runtime = createAppRuntime(services)
  await new Promise<void>((resolve) => {
    stopFunctions.push(startAppRuntime(runtime, resolve))
  })
  await Promise.all([
    runtime.voices.refreshVoices(),
    runtime.library.loadItems(),
  ])
  return { ...runtime, services }
}

export async function startSeededRuntime(
  options?: SeededServicesOptions
): Promise<TestRuntime & { seededLibrary: SeededLibrary }> {
  const { services, ...seededLibrary } = await createSeededServices(options)
  return { ...(await startTestRuntime(services)), seededLibrary }
}
