import {
  createFakeCloudAccount,
  type FakeCloudAccount,
} from '@dev/fakes/createFakeCloudSync'
import type { SeededServicesOptions } from '@dev/sample-data/createSeededServices'
import {
  createInMemoryServer,
  type InMemoryServer,
} from '@dev/sync-server/createInMemoryServer'
import type {
  ServerAccount,
  ServerLimits,
} from '@dev/sync-server/ServerAccount'
import { startSeededRuntime, type TestRuntime } from '../startTestRuntime'

type Interceptor = (
  forwardRequest: () => Promise<Response>,
  init: RequestInit
) => Response | Promise<Response>

/** One user's cloud account and the in-memory server. */
interface SyncNetwork {
  server: InMemoryServer
  cloudAccount: FakeCloudAccount
  /** The options of a premium device on this network, with sync on. */
  createDeviceOptions: (
    overrides?: SeededServicesOptions
  ) => SeededServicesOptions
  /** Resolves after the device's first cycle. */
  startDevice: (overrides?: SeededServicesOptions) => Promise<TestRuntime>
  getServerAccount: (account?: FakeCloudAccount) => ServerAccount | undefined
  /** Handles the next `count` requests whose method and path start with `route`. */
  interceptRequests: (
    route: string,
    interceptor: Interceptor,
    count?: number
  ) => void
}

export function createSyncNetwork(limits?: Partial<ServerLimits>): SyncNetwork {
  const server = createInMemoryServer(limits)
  const cloudAccount = createFakeCloudAccount()
  const rules: { route: string; interceptor: Interceptor; count: number }[] = []

  async function dispatchRequest(
    url: string,
    init: RequestInit
  ): Promise<Response> {
    const requestLine = `${init.method} ${new URL(url).pathname}`
    const rule = rules.find(
      ({ route, count }) => count > 0 && requestLine.startsWith(route)
    )
    if (!rule) return server.fetch(url, init)
    rule.count -= 1
    return rule.interceptor(() => server.fetch(url, init), init)
  }

  function createDeviceOptions(
    overrides: SeededServicesOptions = {}
  ): SeededServicesOptions {
    const settings = { syncEnabled: true, ...overrides.settings }
    return {
      isPremium: true,
      cloudAccount,
      fetch: dispatchRequest,
      ...overrides,
      settings,
    }
  }

  return {
    server,
    cloudAccount,
    createDeviceOptions,
    startDevice: async (overrides) => {
      const device = await startSeededRuntime(createDeviceOptions(overrides))
      await waitForFirstCycle(device)
      return device
    },
    getServerAccount: (account = cloudAccount) =>
      server.accounts.get(account.getState().syncKey ?? ''),
    interceptRequests: (route, interceptor, count = 1) => {
      rules.push({ route, interceptor, count })
    },
  }
}

function waitForFirstCycle({ sync }: TestRuntime): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfIdle = (): void => {
      if (!sync.store.getState().isFirstCyclePending) resolve()
    }
    sync.store.subscribe(resolveIfIdle)
    resolveIfIdle()
  })
}
