import { createInMemoryServer } from '@dev/sync-server/createInMemoryServer'
import type { ErrorCode } from '@/api/generated'
import { zErrorResponse } from '@/api/generated/zod.gen'
import {
  createContractClient,
  type ContractClient,
} from './createContractClient'
import { expect, test as syncTest } from './syncFixtures'

const LIMITS = {
  maxMediaBytes: 1000,
  maxAccountMediaBytes: 1500,
  maxAccountRecords: 501,
}

interface ContractFixtures {
  createClient: () => ContractClient
  client: ContractClient
}

const realServerTest = syncTest.extend<ContractFixtures>({
  serverLimits: [LIMITS, { scope: 'worker' }],
  createClient: ({ serverUrl }, use) =>
    use(() => createContractClient(fetch, serverUrl)),
  client: ({ createClient }, use) => use(createClient()),
})

const inMemoryServerTest = realServerTest.extend({
  createClient: ({ serverLimits }, use) => {
    const server = createInMemoryServer({ ...serverLimits })
    return use(() => createContractClient(server.fetch, 'http://sync.test'))
  },
})

export const TESTS_BY_SERVER = {
  'in-memory server': inMemoryServerTest,
  'real server': realServerTest,
}

export async function expectError(
  request: Promise<Response>,
  statusCode: number,
  code: ErrorCode,
  recordIds?: string[]
): Promise<void> {
  const response = await request
  const body = zErrorResponse.parse(await response.json())
  expect([response.status, body.code, body.recordIds]).toEqual([
    statusCode,
    code,
    recordIds,
  ])
}

export async function getMediaStatus(
  client: ContractClient,
  id: string
): Promise<number> {
  return (await client.sendRequest('HEAD', `/media/${id}`)).status
}

export { expect }
