import { TransportError } from './HttpTransport'

interface Transfer<Result> {
  result: Promise<Result>
  abortTransfer: () => void
}

/** Aborts and rejects a transfer that reports no progress for `timeoutMs`. */
export function runWithInactivityTimeout<Result>(
  timeoutMs: number,
  startTransfer: (reportProgress: () => void) => Transfer<Result>
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined
  let isSettled = false

  return new Promise<Result>((resolve, reject) => {
    const transfer = startTransfer(restartTimer)
    transfer.result.then(resolve, reject)
    restartTimer()

    function restartTimer(): void {
      if (isSettled) return
      clearTimeout(timer)
      timer = setTimeout(() => {
        reject(new TransportError('timeout'))
        transfer.abortTransfer()
      }, timeoutMs)
    }
  }).finally(() => {
    isSettled = true
    clearTimeout(timer)
  })
}
