import { createHash, randomBytes, randomUUID } from 'node:crypto'
import { describe, expect, it, vi } from 'vitest'
import { ChunkRepository } from '../src/media/chunk.repository.js'
import { CHUNK_BYTES } from '../src/media/upload.service.js'
import { setUpTestApp } from './support/test-app.js'

const context = setUpTestApp()
const { countChunks } = context
const id = randomUUID()
const audio = randomBytes(2.5 * CHUNK_BYTES)

describe('PUT /media/:id', () => {
  it.each([1, CHUNK_BYTES, 3 * CHUNK_BYTES + 1])(
    'stores %i bytes unchanged, before their record exists',
    async (byteLength) => {
      const expectedAudio = randomBytes(byteLength)

      await context.client.uploadMedia(id, expectedAudio).expect(204)

      expect(await context.client.hasAudio(id, expectedAudio)).toBe(true)
    }
  )

  it('keeps one copy of a repeated upload', async () => {
    await context.client.uploadMedia(id, audio)

    await context.client.uploadMedia(id, audio).expect(204)

    expect(await countChunks()).toBe(3)
  })

  it('replaces the stored file with different audio', async () => {
    const replacement = randomBytes(10)
    await context.client.uploadMedia(id, audio)

    await context.client.uploadMedia(id, replacement)

    expect(await context.client.hasAudio(id, replacement)).toBe(true)
    expect(await countChunks()).toBe(1)
  })

  it('keeps one complete file of several concurrent uploads', async () => {
    const files = Array.from({ length: 4 }, () => randomBytes(audio.length))

    await Promise.all(
      files.map((file) => context.client.uploadMedia(id, file).expect(204))
    )

    const response = await context.client.downloadMedia(id)
    expect(files.some((file) => file.equals(response.body))).toBe(true)
    expect(await countChunks()).toBe(3)
  })

  it('discards an aborted upload and keeps the stored file', async () => {
    await context.client.uploadMedia(id, audio)
    const upload = context.client.startUpload(id, randomBytes(CHUNK_BYTES + 10))
    await expect.poll(countChunks).toBe(4)

    upload.request.destroy()

    await expect.poll(countChunks).toBe(3)
    expect(await context.client.hasAudio(id, audio)).toBe(true)
  })

  it('rejects an empty body', async () => {
    const response = await context.client.uploadMedia(id, Buffer.alloc(0))

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: 'The body is empty',
    })
  })

  it.each([
    ['Content-Type', 'multipart/form-data; boundary=a'],
    ['Content-Type', 'application/json'],
    ['Content-Encoding', 'gzip'],
  ])('rejects %s: %s', async (header, value) => {
    const response = await context.client
      .sendRequest('put', `/media/${id}`)
      .type('application/octet-stream')
      .set(header, value)
      .send('{}')

    expect(response.body).toMatchObject({
      statusCode: 415,
      code: 'unsupported_content_type',
    })
  })
})

describe('HEAD /media/:id', () => {
  it('returns the length and the SHA-256', async () => {
    await context.client.uploadMedia(id, audio)

    const response = await context.client.checkMedia(id).expect(200)

    expect(response.headers).toMatchObject({
      'content-length': String(audio.length),
      etag: `"${createHash('sha256').update(audio).digest('hex')}"`,
    })
  })

  it('reads no chunk', async () => {
    await context.client.uploadMedia(id, audio)
    const findChunkData = vi.spyOn(
      context.app.get(ChunkRepository),
      'findChunkData'
    )

    await context.client.checkMedia(id).expect(200)

    expect(findChunkData).not.toHaveBeenCalled()
  })

  it('does not find an upload in progress', async () => {
    const upload = context.client.startUpload(id, audio)
    await expect.poll(countChunks).toBe(2)

    const response = await context.client.checkMedia(id)
    upload.request.end()
    await upload.statusCode

    expect(response.status).toBe(404)
  })
})

describe('GET /media/:id', () => {
  // Larger than the socket buffers, so the server waits for the client part of the way through.
  const largeAudio = randomBytes(16 * CHUNK_BYTES)

  function startDownload() {
    const { url, headers } = context.client
    return fetch(`${url}/media/${id}`, { headers })
  }

  it('sends Content-Length', async () => {
    await context.client.uploadMedia(id, audio)

    const response = await context.client.downloadMedia(id)

    expect(response.get('Content-Length')).toBe(String(audio.length))
  })

  it('answers an unknown id with media_not_found', async () => {
    const response = await context.client.downloadMedia(id)

    expect(response.body).toMatchObject({
      statusCode: 404,
      code: 'media_not_found',
    })
  })

  it('completes while the same audio is uploaded again', async () => {
    await context.client.uploadMedia(id, largeAudio)
    const download = await startDownload()

    await context.client.uploadMedia(id, largeAudio).expect(204)

    expect(largeAudio.equals(Buffer.from(await download.arrayBuffer()))).toBe(
      true
    )
  })

  it('fails instead of mixing two files when the audio is replaced', async () => {
    await context.client.uploadMedia(id, largeAudio)
    const download = await startDownload()

    await context.client.uploadMedia(id, randomBytes(largeAudio.length))

    await expect(download.arrayBuffer()).rejects.toThrow('terminated')
  })
})
