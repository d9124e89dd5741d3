import { randomBytes, randomUUID } from 'node:crypto'
import type { FetchFunction } from '@dev/fakes/createFetchTransport'
import type { PullResponse, PushRequest, PushResponse } from '@/api/generated'
import { zPullResponse, zPushResponse } from '@/api/generated/zod.gen'

/** A device with a new sync key. Parsed responses must match the API schemas. */
export interface ContractClient {
  /** Sent with every request. */
  headers: Record<string, string>
  sendRequest: (
    method: string,
    path: string,
    init?: RequestInit
  ) => Promise<Response>
  sendPush: (changes: Partial<PushRequest>) => Promise<Response>
  pushChanges: (changes: Partial<PushRequest>) => Promise<PushResponse>
  pullChanges: (cursor?: string) => Promise<PullResponse>
  uploadMedia: (id: string, body: Uint8Array<ArrayBuffer>) => Promise<Response>
}

export function createContractClient(
  fetch: FetchFunction,
  baseUrl: string
): ContractClient {
  const headers = {
    Authorization: `Bearer ${randomBytes(32).toString('hex')}`,
    'X-Install-Id': randomUUID(),
  }

  const sendRequest: ContractClient['sendRequest'] = (method, path, init) =>
    fetch(baseUrl + path, {
      ...init,
      method,
      headers: { ...headers, ...init?.headers },
    })

  const sendPush: ContractClient['sendPush'] = (changes) =>
    sendRequest('POST', '/sync', {
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ phrases: [], recordings: [], ...changes }),
    })

  return {
    headers,
    sendRequest,
    sendPush,
    pushChanges: async (changes) =>
      zPushResponse.parse(await (await sendPush(changes)).json()),
    pullChanges: async (cursor) => {
      const response = await sendRequest(
        'GET',
        cursor ? `/sync?since=${cursor}` : '/sync'
      )
      return zPullResponse.parse(await response.json())
    },
    uploadMedia: (id, body) =>
      sendRequest('PUT', `/media/${id}`, {
        headers: { 'Content-Type': 'application/octet-stream' },
        body,
      }),
  }
}
