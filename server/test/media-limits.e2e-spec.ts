import { randomBytes, randomUUID } from 'node:crypto'
import { finished } from 'node:stream/promises'
import { describe, expect, it } from 'vitest'
import { CHUNK_BYTES } from '../src/media/upload.service.js'
import { createTombstone } from './support/factories.js'
import { setUpTestApp } from './support/test-app.js'

const id = randomUUID()

describe('MAX_MEDIA_BYTES', () => {
  const limit = 2 * CHUNK_BYTES
  const context = setUpTestApp({ MAX_MEDIA_BYTES: String(limit) })

  it('admits a file of exactly that size', async () => {
    const response = await context.client.uploadMedia(id, randomBytes(limit))

    expect(response.status).toBe(204)
  })

  it.each([limit + 1, 20 * limit])(
    'rejects a Content-Length of %i',
    async (byteLength) => {
      const response = await context.client.uploadMedia(
        id,
        Buffer.alloc(byteLength)
      )

      expect(response.body).toEqual({
        statusCode: 413,
        code: 'media_too_large',
        message: `Media size ${byteLength} exceeds MAX_MEDIA_BYTES (${limit})`,
      })
    }
  )

  it('rejects and discards a larger body of undeclared length', async () => {
    const upload = context.client.startUpload(id, Buffer.alloc(20 * limit))

    await finished(upload.request.end())

    expect(await upload.statusCode).toBe(413)
    expect(await context.database.countRows('media_chunk')).toBe(0)
  })
})

describe('MAX_ACCOUNT_MEDIA_BYTES', () => {
  const context = setUpTestApp({ MAX_ACCOUNT_MEDIA_BYTES: '100' })
  const audio = randomBytes(60)

  it('rejects the file that exceeds it', async () => {
    await context.client.uploadMedia(id, audio)

    const response = await context.client.uploadMedia(randomUUID(), audio)

    expect(response.body).toEqual({
      statusCode: 413,
      code: 'storage_limit_exceeded',
      message: 'Total media size 120 exceeds MAX_ACCOUNT_MEDIA_BYTES (100)',
    })
  })

  it('counts a repeated upload once', async () => {
    await context.client.uploadMedia(id, audio)

    expect((await context.client.uploadMedia(id, audio)).status).toBe(204)
  })

  it('does not count deleted recordings', async () => {
    await context.client.uploadMedia(id, audio)
    await context.client.pushChanges({ recordings: [createTombstone(id)] })

    expect((await context.client.uploadMedia(randomUUID(), audio)).status).toBe(
      204
    )
  })

  it('holds for overlapping uploads', async () => {
    const upload = context.client.startUpload(id, audio)
    await expect.poll(() => context.database.countRows('media_upload')).toBe(1)

    await context.client.uploadMedia(randomUUID(), audio).expect(204)
    upload.request.end()

    expect(await upload.statusCode).toBe(413)
  })
})
