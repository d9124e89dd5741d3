import { randomBytes, randomUUID } from 'node:crypto'
import { request as createHttpRequest } from 'node:http'
import supertest from 'supertest'
import type { PullResponse } from '../../src/sync/sync.schemas.js'

const BINARY_TYPE = 'application/octet-stream'

/** One device. Clients that share a `syncKey` belong to one account. */
export class TestClient {
  readonly headers: Record<string, string>

  constructor(
    readonly url: string,
    readonly syncKey = randomBytes(32).toString('hex')
  ) {
    this.headers = {
      Authorization: `Bearer ${syncKey}`,
      'X-Install-Id': randomUUID(),
    }
  }

  sendRequest(
    method: 'get' | 'head' | 'post' | 'put' | 'delete',
    path: string
  ) {
    return supertest(this.url)[method](path).set(this.headers)
  }

  pullChanges(since?: string) {
    return this.sendRequest('get', '/sync').query({ since })
  }

  async pullPage(since?: string): Promise<PullResponse> {
    const response = await this.pullChanges(since).expect(200)
    return response.body
  }

  /** Follows the cursor to the last page. */
  async pullAllIds(since?: string): Promise<{ ids: string[]; cursor: string }> {
    const { phrases, recordings, cursor, hasMore } = await this.pullPage(since)
    const ids = [...phrases, ...recordings].map(({ id }) => id)
    if (!hasMore) {
      return { ids, cursor }
    }
    const remainder = await this.pullAllIds(cursor)
    return { ids: [...ids, ...remainder.ids], cursor: remainder.cursor }
  }

  pushChanges(changes: { phrases?: unknown[]; recordings?: unknown[] }) {
    return this.sendRequest('post', '/sync').send({
      phrases: [],
      recordings: [],
      ...changes,
    })
  }

  deleteAccount() {
    return this.sendRequest('delete', '/sync')
  }

  uploadMedia(id: string, audio: Buffer) {
    return this.sendRequest('put', `/media/${id}`).type(BINARY_TYPE).send(audio)
  }

  /** Sends `firstBytes` with no Content-Length and leaves the request open. */
  startUpload(id: string, firstBytes: Buffer) {
    const request = createHttpRequest(`${this.url}/media/${id}`, {
      method: 'PUT',
      headers: { ...this.headers, 'Content-Type': BINARY_TYPE },
    })
    const statusCode = new Promise<number | undefined>((resolve) => {
      request.on('response', (response) =>
        resolve(response.resume().statusCode)
      )
      request.on('error', () => resolve(undefined))
    })
    request.write(firstBytes)
    return { request, statusCode }
  }

  checkMedia(id: string) {
    return this.sendRequest('head', `/media/${id}`)
  }

  downloadMedia(id: string) {
    return this.sendRequest('get', `/media/${id}`)
  }

  /** Compares with Buffer.equals, since toEqual takes seconds on megabytes. */
  async hasAudio(id: string, expectedAudio: Buffer) {
    const response = await this.downloadMedia(id).expect(200)
    return expectedAudio.equals(response.body)
  }
}
