import { randomBytes, randomUUID } from 'node:crypto'
import {
  expect,
  expectError,
  getMediaStatus,
  TESTS_BY_SERVER,
} from './support/contractFixtures'
import {
  createPhraseRecord,
  createRecordingRecord,
} from './support/recordFactories'

const ACCOUNT_ID_HEADER = 'X-Sync-Account-Id'

const WRITE_REQUESTS = {
  'a push': (client, id) =>
    client.sendPush({ phrases: [createPhraseRecord({ id })] }),
  'an upload': (client, id) => client.uploadMedia(id, randomBytes(10)),
}

/** Replaces the account, and makes the client expect the deleted one. */
async function recreateAccount(client) {
  const { syncAccountId } = await client.pullChanges()
  await client.sendRequest('DELETE', '/sync')
  await client.pullChanges()
  client.headers[ACCOUNT_ID_HEADER] = syncAccountId
}

for (const [serverName, test] of Object.entries(TESTS_BY_SERVER)) {
  test.describe(serverName, () => {
    for (const header of ['Authorization', 'X-Install-Id']) {
      test(`refuses a malformed ${header}`, async ({ client }) => {
        const init = { headers: { [header]: 'Bearer 1' } }
        await expectError(
          client.sendRequest('GET', '/sync', init),
          401,
          'unauthorized'
        )
      })
    }

    test('hides records and audio from another key', async ({
      client,
      createClient,
    }) => {
      const recording = createRecordingRecord()
      await client.uploadMedia(recording.id, randomBytes(10))
      await client.pushChanges({ recordings: [recording] })
      const otherClient = createClient()

      expect((await otherClient.pullChanges()).recordings).toEqual([])
      expect(await getMediaStatus(otherClient, recording.id)).toBe(404)
      expect(await getMediaStatus(client, recording.id)).toBe(200)
    })

    test('starts an empty account with a new id after a deletion', async ({
      client,
    }) => {
      const id = randomUUID()
      await client.uploadMedia(id, randomBytes(10))
      await client.pushChanges({ phrases: [createPhraseRecord()] })
      const { syncAccountId } = await client.pullChanges()

      expect((await client.sendRequest('DELETE', '/sync')).status).toBe(204)

      const page = await client.pullChanges()
      expect(page.syncAccountId).not.toBe(syncAccountId)
      expect(page.phrases).toEqual([])
      expect(await getMediaStatus(client, id)).toBe(404)
    })

    test(`refuses a malformed ${ACCOUNT_ID_HEADER}`, async ({ client }) => {
      client.headers[ACCOUNT_ID_HEADER] = '1'

      await expectError(client.sendPush({}), 400, 'invalid_request')
    })

    for (const [name, sendWrite] of Object.entries(WRITE_REQUESTS)) {
      test(`accepts ${name} for the current account id`, async ({ client }) => {
        const { syncAccountId } = await client.pullChanges()
        client.headers[ACCOUNT_ID_HEADER] = syncAccountId

        expect((await sendWrite(client, randomUUID())).ok).toBe(true)
      })

      test(`stores nothing from ${name} for a deleted account id`, async ({
        client,
      }) => {
        const id = randomUUID()
        await recreateAccount(client)

        await expectError(sendWrite(client, id), 409, 'account_deleted')

        delete client.headers[ACCOUNT_ID_HEADER]
        expect((await client.pullChanges()).phrases).toEqual([])
        expect(await getMediaStatus(client, id)).toBe(404)
      })
    }
  })
}
