import { setTimeout } from 'node:timers/promises'
import { expect } from 'vitest'
import { createPhrases, createRecordings } from './factories.js'
import type { TestClient } from './test-client.js'

const WRITER_COUNT = 8
const RETRY_DELAY_MS = 20

/** Pushes new records from 8 concurrent writers, spread over `clients`, until stopped. */
export function startWriteLoad(clients: TestClient[]) {
  const acknowledgedIds: string[] = []
  const errorCodes = new Set<string>()
  let isRunning = true

  async function runWriter(client: TestClient) {
    while (isRunning) {
      const phrases = createPhrases(3)
      const recordings = createRecordings(2)
      const response = await client
        .pushChanges({ phrases, recordings })
        .catch(() => undefined)
      if (response?.ok) {
        acknowledgedIds.push(...[...phrases, ...recordings].map(({ id }) => id))
      } else {
        errorCodes.add(response?.body.code ?? 'network_error')
        await setTimeout(RETRY_DELAY_MS)
      }
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, (_, index) =>
    runWriter(clients[index % clients.length])
  )

  return {
    acknowledgedIds,
    errorCodes,
    async waitForMoreRecords(recordCount: number) {
      const expectedCount = acknowledgedIds.length + recordCount
      await expect
        .poll(() => acknowledgedIds.length)
        .toBeGreaterThanOrEqual(expectedCount)
    },
    async stopWriters() {
      isRunning = false
      await Promise.all(writers)
    },
    findMissingIds(pulledIds: string[]) {
      const pulledIdSet = new Set(pulledIds)
      return acknowledgedIds.filter((id) => !pulledIdSet.has(id))
    },
  }
}
