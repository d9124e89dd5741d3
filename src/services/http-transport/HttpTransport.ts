import type { StoragePath } from '@/services/file-storage/FileStorage'

export interface HttpRequest {
  /** Path and query, relative to the API address. Starts with `/`. */
  path: string
  headers: Record<string, string>
  /** For a file transfer, the longest allowed time without progress. */
  timeoutMs: number
}

export interface TextRequest extends HttpRequest {
  method: 'GET' | 'HEAD' | 'POST' | 'DELETE'
  body?: string
}

export interface HttpResponse {
  status: number
  /** Empty for a download. */
  body: string
  retryAfterHeader: string | null
}

type TransportFailure = 'timeout' | 'unreachable'

export class TransportError extends Error {
  readonly failure: TransportFailure

  constructor(failure: TransportFailure) {
    super(`HTTP request failed with failure=${failure}`)
    this.name = 'TransportError'
    this.failure = failure
  }
}

/**
 * Reaches the sync server. Any HTTP status resolves; a request that gets no
 * complete response rejects with a `TransportError`.
 */
export interface HttpTransport {
  /** False in a build with no API address, which cannot sync. */
  isConfigured: boolean
  sendRequest: (request: TextRequest) => Promise<HttpResponse>
  /** PUTs the file as `application/octet-stream`. */
  uploadFile: (
    request: HttpRequest,
    source: StoragePath
  ) => Promise<HttpResponse>
  /** GETs into `destination`, which exists afterwards only on status 200. */
  downloadFile: (
    request: HttpRequest,
    destination: StoragePath
  ) => Promise<HttpResponse>
}
