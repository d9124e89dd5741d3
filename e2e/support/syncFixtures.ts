import type { ServerLimits } from '@dev/sync-server/ServerAccount'
import { test as appTest } from './fixtures'
import { startRealServer } from './startRealServer'

/** Worker N listens on the preview's port + (N + 1) × this offset. */
const WORKER_PORT_OFFSET = 1000

interface SyncWorkerFixtures {
  /** Overrides of the real server's limits. */
  serverLimits: ServerLimits | null
  /** The address of the real server, which starts when a test first needs it. */
  serverUrl: string
}

function getServerEnvironment(
  limits: ServerLimits | null
): Record<string, string> {
  return {
    // Every test creates an account from the same address.
    ADDRESS_NEW_ACCOUNTS_PER_HOUR: '100000',
    ...(limits && {
      MAX_MEDIA_BYTES: String(limits.maxMediaBytes),
      MAX_ACCOUNT_MEDIA_BYTES: String(limits.maxAccountMediaBytes),
      MAX_ACCOUNT_RECORDS: String(limits.maxAccountRecords),
    }),
  }
}

/** The app fixtures, where `usesSyncServer` reaches this worker's own server. */
export const test = appTest.extend<object, SyncWorkerFixtures>({
  serverLimits: [null, { scope: 'worker', option: true }],
  serverUrl: [
    async ({ serverLimits }, use, { project, parallelIndex }) => {
      const previewPort = Number(new URL(project.use.baseURL ?? '').port)
      const server = await startRealServer(
        previewPort + (parallelIndex + 1) * WORKER_PORT_OFFSET,
        getServerEnvironment(serverLimits)
      )
      await use(server.url)
      await server.stopServer()
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  context: async ({ context, serverUrl }, use) => {
    // The preview's proxy has one target, and each worker has its own server.
    await context.route('/api/**', (route) =>
      route.continue({
        url: route
          .request()
          .url()
          .replace(/^.*?\/api/, serverUrl),
      })
    )
    await use(context)
  },
})

export { expect } from '@playwright/test'
