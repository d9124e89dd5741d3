import { createHash, randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp()
const MEDIA_PATH = '/media/6f1c2a54-8f0e-4c0b-9d57-3a1b2c3d4e5f'

describe('authentication', () => {
  it.each([
    ['get', '/sync'],
    ['post', '/sync'],
    ['delete', '/sync'],
    ['put', MEDIA_PATH],
    ['head', MEDIA_PATH],
    ['get', MEDIA_PATH],
  ] as const)('rejects %s %s without a sync key', async (method, path) => {
    const response = await context.client
      .sendRequest(method, path)
      .unset('Authorization')

    expect(response.status).toBe(401)
  })

  it.each([
    ['Authorization', `Bearer ${'a'.repeat(63)}`],
    ['Authorization', `Bearer ${'g'.repeat(64)}`],
    ['Authorization', `Basic ${'a'.repeat(64)}`],
    ['X-Install-Id', 'phone-1'],
    ['X-Install-Id', ''],
  ])('names the header when %s is "%s"', async (header, value) => {
    const response = await context.client.pullChanges().set(header, value)

    expect(response.body).toEqual({
      statusCode: 401,
      code: 'unauthorized',
      message: expect.stringContaining(header),
    })
  })

  it('treats upper-case credentials as the same account', async () => {
    const { syncAccountId } = await context.client.pullPage()

    const response = await context
      .createClient(context.client.syncKey.toUpperCase())
      .pullChanges()
      .set('X-Install-Id', randomUUID().toUpperCase())

    expect(response.body.syncAccountId).toBe(syncAccountId)
  })

  it('stores the SHA-256 of the sync key', async () => {
    await context.client.pullPage()

    const rows = await context.database.dataSource.query(
      'SELECT key_hash FROM sync_account'
    )

    const expectedHash = createHash('sha256')
      .update(context.client.syncKey, 'hex')
      .digest()
    expect(rows).toEqual([{ key_hash: expectedHash }])
  })
})
