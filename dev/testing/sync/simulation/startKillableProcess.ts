import { createStore } from 'zustand/vanilla'
import type { FakeServices } from '@dev/fakes/FakeServices'
import { INITIAL_CALL_STATE } from '@/features/calls/CallState'
import { createLibrary, type Library } from '@/features/library/createLibrary'
import { createPremium } from '@/features/premium/createPremium'
import { createRecordings } from '@/features/recordings/createRecordings'
import {
  createSettings,
  type Settings,
} from '@/features/settings/createSettings'
import { createSync, type Sync } from '@/features/sync/createSync'
import type { Services } from '@/services/Services'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'

/** The features that take part in sync, as one run of the app. */
export interface KillableProcess {
  library: Library
  settings: Settings
  sync: Sync
  isAlive: () => boolean
  killProcess: () => void
  /** Each service call has two steps: before its effect and before its result. */
  setStepLimit: (stepCount: number) => void
}

type WaitForStep = () => Promise<void>

function instrumentService<Service extends object>(
  service: Service,
  waitForStep: WaitForStep
): Service {
  return new Proxy(service, {
    get: (target, name) => {
      const member: unknown = Reflect.get(target, name)
      if (typeof member !== 'function') return member
      return async (...parameters: unknown[]) => {
        await waitForStep()
        try {
          return (await Reflect.apply(member, target, parameters)) as unknown
        } finally {
          await waitForStep()
        }
      }
    },
  })
}

function instrumentServices(
  services: FakeServices,
  waitForStep: WaitForStep
): Services {
  return {
    ...services,
    cloudSync: instrumentService(services.cloudSync, waitForStep),
    fileStorage: instrumentService(services.fileStorage, waitForStep),
    httpTransport: instrumentService(services.httpTransport, waitForStep),
    keyValueStorage: instrumentService(services.keyValueStorage, waitForStep),
    databaseProvider: {
      ...services.databaseProvider,
      openDatabase: async (name) =>
        instrumentService(
          await services.databaseProvider.openDatabase(name),
          waitForStep
        ),
    },
  }
}

/** After the kill, no service call starts or settles, so no cleanup code runs. */
export async function startKillableProcess(
  fakeServices: FakeServices
): Promise<KillableProcess> {
  let remainingStepCount = Infinity
  let isAlive = true
  const subscriptions: Unsubscribe[] = []

  function killProcess(): void {
    isAlive = false
    combineSubscriptions(...subscriptions.splice(0))()
  }

  const services = instrumentServices(fakeServices, () => {
    remainingStepCount -= 1
    if (remainingStepCount < 0) killProcess()
    return isAlive ? Promise.resolve() : new Promise(() => undefined)
  })
  const settings = createSettings(services.keyValueStorage)
  const premium = createPremium(services)
  const library = createLibrary(services)
  const calls = { store: createStore(() => INITIAL_CALL_STATE) }
  const dependencies = { services, settings, premium, library, calls }
  const sync = createSync(dependencies)
  await Promise.all([
    settings.loadSettings(),
    premium.loadCachedEntitlement(),
    library.loadItems(),
  ])
  subscriptions.push(createRecordings(dependencies).start(), sync.start())

  return {
    library,
    settings,
    sync,
    isAlive: () => isAlive,
    killProcess,
    setStepLimit: (stepCount) => {
      remainingStepCount = stepCount
    },
  }
}
