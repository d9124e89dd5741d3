import { createStore, type StoreApi } from 'zustand/vanilla'
import {
  TransportError,
  type HttpRequest,
  type HttpResponse,
  type HttpTransport,
} from '@/services/http-transport/HttpTransport'
import type { FakeConnectivity } from './createFakeConnectivity'
import type { FakeFileStorage } from './createFakeFileStorage'

/** The subset of `fetch` that the transport calls. It must honor `signal`. */
export type FetchFunction = (
  url: string,
  init: RequestInit
) => Promise<Response>

export interface FetchTransportState {
  /** Replaces the server: no connection, no response, or that HTTP status. */
  serverFault: 'unreachable' | 'timeout' | number | null
}

export interface FetchTransport
  extends HttpTransport, StoreApi<FetchTransportState> {
  /** Every attempted request, in order. */
  readonly requests: (HttpRequest & { method: string })[]
}

interface Dependencies {
  /** When omitted, the server is unreachable. */
  fetch?: FetchFunction
  baseUrl?: string
  fileStorage: FakeFileStorage
  connectivity: FakeConnectivity
}

interface BinaryResponse extends Omit<HttpResponse, 'body'> {
  bytes: Uint8Array<ArrayBuffer>
}

function decodeResponse({ bytes, ...response }: BinaryResponse): HttpResponse {
  return { ...response, body: new TextDecoder().decode(bytes) }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new TransportError('timeout'))
    )
  })
}

export function createFetchTransport({
  fetch,
  baseUrl = 'http://sync.test',
  fileStorage,
  connectivity,
}: Dependencies): FetchTransport {
  const requests: FetchTransport['requests'] = []
  const store = createStore<FetchTransportState>(() => ({ serverFault: null }))

  async function fetchResponse(
    path: string,
    init: RequestInit & { signal: AbortSignal }
  ): Promise<Response> {
    const { serverFault } = store.getState()
    if (!connectivity.getState().isOnline)
      throw new TransportError('unreachable')
    if (serverFault === 'timeout') return rejectOnAbort(init.signal)
    if (typeof serverFault === 'number')
      return new Response(null, { status: serverFault })
    if (!fetch || serverFault === 'unreachable')
      throw new TransportError('unreachable')
    return fetch(baseUrl + path, init)
  }

  async function executeRequest(
    request: HttpRequest,
    method: string,
    body?: string | Uint8Array<ArrayBuffer>
  ): Promise<BinaryResponse> {
    requests.push({ ...request, method })
    const controller = new AbortController()
    const { signal } = controller
    const timer = setTimeout(() => controller.abort(), request.timeoutMs)
    try {
      const response = await fetchResponse(request.path, {
        method,
        headers: request.headers,
        body,
        signal,
      })
      return {
        status: response.status,
        retryAfterHeader: response.headers.get('Retry-After'),
        bytes: new Uint8Array(await response.arrayBuffer()),
      }
    } catch {
      throw new TransportError(signal.aborted ? 'timeout' : 'unreachable')
    } finally {
      clearTimeout(timer)
    }
  }

  return {
    ...store,
    requests,
    isConfigured: true,
    sendRequest: async (request) =>
      decodeResponse(
        await executeRequest(request, request.method, request.body)
      ),
    uploadFile: async (request, source) => {
      const headers = {
        ...request.headers,
        'Content-Type': 'application/octet-stream',
      }
      return decodeResponse(
        await executeRequest(
          { ...request, headers },
          'PUT',
          fileStorage.readFile(source)
        )
      )
    },
    downloadFile: async (request, destination) => {
      const { bytes, ...response } = await executeRequest(request, 'GET')
      if (response.status === 200) fileStorage.writeFile(destination, bytes)
      return { ...response, body: '' }
    },
  }
}
