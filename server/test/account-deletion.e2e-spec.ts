import { randomBytes, randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { CHUNK_BYTES } from '../src/media/upload.service.js'
import { createPhrase, createRecording } from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp()

describe('DELETE /sync', () => {
  it.each([
    'sync_account',
    'phrase',
    'recording',
    'media_upload',
    'media_chunk',
  ])('removes the rows in %s', async (table) => {
    const { client, database } = context
    const recording = createRecording()
    await client.uploadMedia(recording.id, randomBytes(10)).expect(204)
    await client
      .pushChanges({ phrases: [createPhrase()], recordings: [recording] })
      .expect(200)

    await client.deleteAccount().expect(204)

    expect(await database.countRows(table)).toBe(0)
  })

  it('succeeds when the account does not exist', async () => {
    expect((await context.client.deleteAccount()).status).toBe(204)
  })

  it('changes the syncAccountId of the next pull', async () => {
    const { syncAccountId } = await context.client.pullPage()

    await context.client.deleteAccount()

    expect((await context.client.pullPage()).syncAccountId).not.toBe(
      syncAccountId
    )
  })

  it.each([0, 10])(
    'fails an upload that has %i bytes left to send',
    async (remainingBytes) => {
      const { client, database } = context
      const upload = client.startUpload(randomUUID(), randomBytes(CHUNK_BYTES))
      await expect.poll(() => database.countRows('media_chunk')).toBe(1)

      await client.deleteAccount()
      upload.request.end(randomBytes(remainingBytes))

      expect(await upload.statusCode).toBe(409)
    }
  )
})

describe.each([
  ['GET /sync', () => context.client.pullChanges()],
  [
    'POST /sync',
    () => context.client.pushChanges({ phrases: [createPhrase()] }),
  ],
  [
    'PUT /media',
    () => context.client.uploadMedia(randomUUID(), randomBytes(10)),
  ],
])('X-Sync-Account-Id on %s', (_route, sendRequest) => {
  it('accepts the current id, in any letter case', async () => {
    const { syncAccountId } = await context.client.pullPage()

    const response = await sendRequest().set(
      'X-Sync-Account-Id',
      syncAccountId.toUpperCase()
    )

    expect(response.ok).toBe(true)
  })

  it('creates no account after a deletion', async () => {
    const { syncAccountId } = await context.client.pullPage()
    await context.client.deleteAccount()

    await sendRequest().set('X-Sync-Account-Id', syncAccountId).expect(409)

    expect(await context.database.countRows('sync_account')).toBe(0)
  })
})
