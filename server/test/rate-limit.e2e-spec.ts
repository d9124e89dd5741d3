import { describe, expect, it } from 'vitest'
import { setUpTestApp } from './support/test-app.js'

describe('the request rate of an install', () => {
  const context = setUpTestApp({ INSTALL_REQUESTS_PER_MINUTE: '1' })

  it('is limited across routes', async () => {
    await context.client.pullPage()

    const response = await context.client.pushChanges({})

    expect(response.body).toEqual({
      statusCode: 429,
      code: 'rate_limit_exceeded',
      message: 'Rate exceeds INSTALL_REQUESTS_PER_MINUTE (1)',
    })
  })

  it('is refused with the seconds to wait', async () => {
    await context.client.pullPage()

    const response = await context.client.pullChanges()

    const retryAfterSeconds = Number(response.get('Retry-After'))
    expect(retryAfterSeconds).toBeGreaterThan(0)
    expect(retryAfterSeconds).toBeLessThanOrEqual(60)
  })

  it('does not affect another install of the account', async () => {
    await context.client.pullPage()

    const response = await context
      .createClient(context.client.syncKey)
      .pullChanges()

    expect(response.status).toBe(200)
  })

  it('does not apply to the health check', async () => {
    await context.client.pullPage()

    const response = await context.client.sendRequest('get', '/health')

    expect(response.status).toBe(200)
  })
})

describe('the request rate of an address, with no trusted proxy', () => {
  const context = setUpTestApp({ ADDRESS_REQUESTS_PER_MINUTE: '1' })

  it('ignores X-Forwarded-For', async () => {
    await context.client.pullPage()

    const response = await context
      .createClient()
      .pullChanges()
      .set('X-Forwarded-For', '192.0.2.1')

    expect(response.status).toBe(429)
  })
})

describe('the request rate of an address, behind one trusted proxy', () => {
  const context = setUpTestApp({
    ADDRESS_REQUESTS_PER_MINUTE: '1',
    TRUSTED_PROXY_COUNT: '1',
  })

  it.each([
    ['counts each forwarded address separately', '192.0.2.1', '192.0.2.2', 200],
    [
      'ignores an address that the client prepends',
      '192.0.2.1',
      '192.0.2.2, 192.0.2.1',
      429,
    ],
    ['counts an IPv6 /64 as one address', '2001:db8::1', '2001:db8::2', 429],
  ])('%s', async (_description, firstHeader, secondHeader, expectedStatus) => {
    await context.client.pullChanges().set('X-Forwarded-For', firstHeader)

    const response = await context.client
      .pullChanges()
      .set('X-Forwarded-For', secondHeader)

    expect(response.status).toBe(expectedStatus)
  })
})

describe('the rate of new accounts', () => {
  const context = setUpTestApp({ ADDRESS_NEW_ACCOUNTS_PER_HOUR: '1' })

  it('creates no account above the limit', async () => {
    await context.client.pullPage()

    await context.createClient().pullChanges().expect(429)

    expect(await context.database.countRows('sync_account')).toBe(1)
  })

  it('does not affect an existing account', async () => {
    await context.client.pullPage()

    const response = await context.client.pullChanges()

    expect(response.status).toBe(200)
  })
})
