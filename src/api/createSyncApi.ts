import type { QueryClient } from '@tanstack/react-query'
import type { StoragePath } from '@/services/file-storage/FileStorage'
import type {
  HttpRequest,
  HttpResponse,
  HttpTransport,
} from '@/services/http-transport/HttpTransport'
import { runUnlessAborted } from '@/utils/runUnlessAborted'
import type { PullResponse, PushRequest, PushResponse } from './generated'
import { zPullResponse, zPushResponse } from './generated/zod.gen'
import { assertStatus, isResourceFound, parseResponse } from './parseResponse'
import { runMutation, runQuery } from './queryClient'

const REQUEST_TIMEOUT_MS = 10_000
const ACCOUNT_ID_HEADER = 'X-Sync-Account-Id'

/**
 * Rejects with an `ApiError`, an `InvalidResponseError` or a `TransportError`.
 * A write fails with `account_deleted` unless `syncAccountId` still exists.
 */
export interface SyncApi {
  pullChanges: (cursor: string | null) => Promise<PullResponse>
  pushChanges: (
    syncAccountId: string,
    changes: PushRequest
  ) => Promise<PushResponse>
  deleteAccount: () => Promise<void>
  hasMedia: (id: string) => Promise<boolean>
  uploadMedia: (
    syncAccountId: string,
    id: string,
    source: StoragePath
  ) => Promise<void>
  /** Resolves to false when the server has no audio for `id`. */
  downloadMedia: (id: string, destination: StoragePath) => Promise<boolean>
}

interface SyncApiOptions {
  queryClient: QueryClient
  transport: HttpTransport
  syncKey: string
  installId: string
  /** No request starts after it is aborted. */
  signal: AbortSignal
}

type SendRequest = (request: HttpRequest) => Promise<HttpResponse>

export function createSyncApi({
  queryClient,
  transport,
  syncKey,
  installId,
  signal,
}: SyncApiOptions): SyncApi {
  const headers = {
    Authorization: `Bearer ${syncKey}`,
    'X-Install-Id': installId,
  }

  function sendAuthorized(
    path: string,
    sendRequest: SendRequest
  ): Promise<HttpResponse> {
    return runUnlessAborted(signal, () =>
      sendRequest({ path, headers, timeoutMs: REQUEST_TIMEOUT_MS })
    )
  }

  function sendQuery(
    path: string,
    sendRequest: SendRequest
  ): Promise<HttpResponse> {
    return runQuery(queryClient, [path], () =>
      sendAuthorized(path, sendRequest)
    )
  }

  function sendMutation(
    path: string,
    sendRequest: SendRequest
  ): Promise<HttpResponse> {
    return runMutation(queryClient, () => sendAuthorized(path, sendRequest))
  }

  return {
    pullChanges: async (cursor) => {
      const query = cursor ? `?since=${encodeURIComponent(cursor)}` : ''
      const response = await sendQuery(`/sync${query}`, (request) =>
        transport.sendRequest({ ...request, method: 'GET' })
      )
      return parseResponse(response, zPullResponse)
    },
    pushChanges: async (syncAccountId, changes) => {
      const response = await sendMutation('/sync', (request) =>
        transport.sendRequest({
          ...request,
          method: 'POST',
          headers: {
            ...headers,
            [ACCOUNT_ID_HEADER]: syncAccountId,
            'Content-Type': 'application/json',
          },
          body: JSON.stringify(changes),
        })
      )
      return parseResponse(response, zPushResponse)
    },
    deleteAccount: async () => {
      const response = await sendMutation('/sync', (request) =>
        transport.sendRequest({ ...request, method: 'DELETE' })
      )
      assertStatus(response, 204)
    },
    hasMedia: async (id) => {
      const response = await sendQuery(`/media/${id}`, (request) =>
        transport.sendRequest({ ...request, method: 'HEAD' })
      )
      return isResourceFound(response)
    },
    uploadMedia: async (syncAccountId, id, source) => {
      const response = await sendMutation(`/media/${id}`, (request) =>
        transport.uploadFile(
          {
            ...request,
            headers: { ...headers, [ACCOUNT_ID_HEADER]: syncAccountId },
          },
          source
        )
      )
      assertStatus(response, 204)
    },
    downloadMedia: async (id, destination) => {
      const response = await sendQuery(`/media/${id}`, (request) =>
        transport.downloadFile(request, destination)
      )
      return isResourceFound(response)
    },
  }
}
