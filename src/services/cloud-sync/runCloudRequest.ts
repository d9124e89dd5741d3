import { runWithInactivityTimeout } from '@/services/http-transport/runWithInactivityTimeout'

const REQUEST_TIMEOUT_MS = 10_000

/** Rejects, and aborts `signal`, if `request` outlasts the timeout. */
export function runCloudRequest<Result>(
  request: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController()
  return runWithInactivityTimeout(REQUEST_TIMEOUT_MS, () => ({
    result: request(controller.signal),
    abortTransfer: () => controller.abort(),
  }))
}
