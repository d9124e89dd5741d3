import type { FetchFunction } from '@dev/fakes/createFetchTransport'

export const REQUEST_FAULTS = [
  'lostRequest',
  'lostResponse',
  'errorBeforeCommit',
  'errorAfterCommit',
] as const
export type RequestFault = (typeof REQUEST_FAULTS)[number]

/** Holds each request, and then its response, until the simulation delivers it. */
interface RequestQueue {
  fetch: FetchFunction
  isEmpty: () => boolean
  /** `index` wraps around the queue. A fault has no effect on a response. */
  deliverMessage: (index: number, fault: RequestFault | null) => void
}

export function createRequestQueue(serverFetch: FetchFunction): RequestQueue {
  const messages: ((fault: RequestFault | null) => void)[] = []

  function waitForDelivery(): Promise<RequestFault | null> {
    return new Promise((resolve) => messages.push(resolve))
  }

  async function sendRequest(
    url: string,
    init: RequestInit
  ): Promise<Response> {
    const fault = await waitForDelivery()
    if (fault === 'lostRequest') throw new Error('Request lost')
    if (fault === 'errorBeforeCommit') {
      return new Response(null, {
        status: 503,
        headers: { 'Retry-After': '5' },
      })
    }
    const response = await serverFetch(url, init)
    await waitForDelivery()
    if (fault === 'lostResponse') throw new Error('Response lost')
    return fault ? new Response(null, { status: 502 }) : response
  }

  return {
    // A request that has timed out can still reach the server later.
    fetch: (url, { signal, ...init }) =>
      new Promise((resolve, reject) => {
        signal?.addEventListener('abort', () =>
          reject(new Error('Request aborted'))
        )
        sendRequest(url, init).then(resolve, reject)
      }),
    isEmpty: () => messages.length === 0,
    deliverMessage: (index, fault) => {
      const [resumeRequest] = messages.splice(index % messages.length, 1)
      resumeRequest?.(fault)
    },
  }
}
