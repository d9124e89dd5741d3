import { type HttpResponse, TransportError } from './HttpTransport'
import { runWithInactivityTimeout } from './runWithInactivityTimeout'

interface XhrRequest {
  method: string
  url: string
  headers: Record<string, string>
  timeoutMs: number
  /** XMLHttpRequest sends the bytes at `uri`; `fetch` would stringify it. */
  body?: string | { uri: string }
}

export function sendXhr(request: XhrRequest): Promise<HttpResponse> {
  return runWithInactivityTimeout(request.timeoutMs, (reportProgress) => {
    const xhr = new XMLHttpRequest()
    const result = new Promise<HttpResponse>((resolve, reject) => {
      xhr.onload = () =>
        resolve({
          status: xhr.status,
          body: xhr.responseText,
          retryAfterHeader: xhr.getResponseHeader('Retry-After'),
        })
      xhr.onerror = () => reject(new TransportError('unreachable'))
      xhr.ontimeout = () => reject(new TransportError('timeout'))
    })
    // For a text request the timeout covers the whole exchange.
    if (typeof request.body === 'object') xhr.upload.onprogress = reportProgress

    xhr.open(request.method, request.url)
    xhr.withCredentials = false
    for (const [name, value] of Object.entries(request.headers)) {
      xhr.setRequestHeader(name, value)
    }
    xhr.send(request.body)
    return { result, abortTransfer: () => xhr.abort() }
  })
}
