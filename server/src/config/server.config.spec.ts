import { describe, expect, it } from 'vitest'
import { parseConfig } from './server.config.js'

const DATABASE_URL = 'postgres://sayline@127.0.0.1/sayline'

describe('parseConfig', () => {
  it('defaults to 100 MiB a file, and 2 GiB and 50,000 records an account', () => {
    expect(parseConfig({ DATABASE_URL })).toMatchObject({
      MAX_MEDIA_BYTES: 104_857_600,
      MAX_ACCOUNT_MEDIA_BYTES: 2_147_483_648,
      MAX_ACCOUNT_RECORDS: 50_000,
    })
  })

  it('uses the default for an empty variable', () => {
    expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(3000)
  })

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://127.0.0.1/sayline'],
    ['PORT', '65536'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['INSTALL_REQUESTS_PER_MINUTE', '0'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(
      `Set ${name} `
    )
  })
})
