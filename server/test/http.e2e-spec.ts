import supertest from 'supertest'
import { describe, expect, it } from 'vitest'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp()

describe('HTTP behaviour', () => {
  it('answers the health check without credentials', async () => {
    const response = await supertest(context.client.url)
      .get('/health')
      .expect(200)

    expect(response.body).toEqual({ status: 'ok' })
  })

  it('forbids caching of responses', async () => {
    const response = await context.client.pullChanges()

    expect(response.get('Cache-Control')).toBe('no-store')
  })

  it('sets security headers', async () => {
    const response = await context.client.pullChanges()

    expect(response.get('X-Content-Type-Options')).toBe('nosniff')
  })

  it.each([
    ['/private-text', 'route_not_found'],
    ['/media/private-text', 'invalid_request'],
    ['/media/private-text%E0%A4%A', 'invalid_request'],
    ['/sync?since=private-text', 'invalid_request'],
  ])(
    'answers %s with %s and does not quote the URL',
    async (path, expectedCode) => {
      const response = await context.client.sendRequest('get', path)

      expect(response.body.code).toBe(expectedCode)
      expect(response.text).not.toContain('private-text')
    }
  )
})
