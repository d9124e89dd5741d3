import { createMutex, type RunExclusive } from '@/utils/createMutex'
import { getRetryAfterMs } from './classifyErrors'
import { CYCLE_BACKOFF, getBackoffDelayMs } from './retryPolicy'

export const POLL_INTERVAL_MS = 30_000
/** A burst of edits, such as the steps of a slider, shares one cycle. */
export const EDIT_DEBOUNCE_MS = 1500

type TimerReason = 'poll' | 'debounce' | 'backoff' | 'retryAfter'

/** Decides when cycles run. At most one runs and one waits. */
export interface Scheduler {
  /** Enabling starts a cycle; disabling aborts the one in progress. */
  setEnabled: (isEnabled: boolean) => void
  /** Aborts the cycle in progress and queues another. */
  restartCycle: () => void
  /** Ignores every delay. Resolves when the cycle ends, and never rejects. */
  forceCycle: () => Promise<void>
  /** Ignores the backoff, but not the server's `Retry-After`. */
  requestCycle: () => void
  /** Starts a cycle once edits pause, unless a retry is already scheduled. */
  debounceCycle: () => void
  flushDebounce: () => void
  /** Runs an operation while no cycle does. */
  runExclusive: RunExclusive
}

interface SchedulerOptions {
  runCycle: (signal: AbortSignal) => Promise<void>
  isInForeground: () => boolean
}

export function createScheduler({
  runCycle,
  isInForeground,
}: SchedulerOptions): Scheduler {
  const runExclusive = createMutex()
  let controller: AbortController | null = null
  let queuedCycle: Promise<void> | null = null
  let timer: { id: ReturnType<typeof setTimeout>; reason: TimerReason } | null =
    null
  let failureCount = 0

  function clearTimer(): void {
    if (timer) clearTimeout(timer.id)
    timer = null
  }

  function setTimer(reason: TimerReason, delayMs: number): void {
    clearTimer()
    const id = setTimeout(() => {
      timer = null
      if (reason === 'debounce' || isInForeground()) void enqueueCycle()
    }, delayMs)
    timer = { id, reason }
  }

  function scheduleRetry(error: unknown): void {
    failureCount += 1
    const retryAfterMs = getRetryAfterMs(error, Date.now())
    const backoffMs = getBackoffDelayMs(
      CYCLE_BACKOFF,
      failureCount,
      Math.random()
    )
    setTimer(
      retryAfterMs > 0 ? 'retryAfter' : 'backoff',
      retryAfterMs + backoffMs
    )
  }

  function schedulePoll(): void {
    failureCount = 0
    if (timer?.reason !== 'debounce') setTimer('poll', POLL_INTERVAL_MS)
  }

  async function runQueuedCycle(): Promise<void> {
    queuedCycle = null
    if (!controller || timer?.reason === 'retryAfter') return
    const { signal } = controller
    clearTimer()
    try {
      await runCycle(signal)
      if (!signal.aborted) schedulePoll()
    } catch (error) {
      if (!signal.aborted) scheduleRetry(error)
    }
  }

  function enqueueCycle(): Promise<void> {
    queuedCycle ??= runExclusive(runQueuedCycle)
    return queuedCycle
  }

  function setEnabled(isEnabled: boolean): void {
    controller?.abort()
    controller = isEnabled ? new AbortController() : null
    failureCount = 0
    clearTimer()
    if (isEnabled) void enqueueCycle()
  }

  return {
    setEnabled,
    restartCycle: () => setEnabled(controller !== null),
    forceCycle: () => {
      clearTimer()
      return enqueueCycle()
    },
    requestCycle: () => void enqueueCycle(),
    debounceCycle: () => {
      if (!controller || (timer && failureCount > 0)) return
      setTimer('debounce', EDIT_DEBOUNCE_MS)
    },
    flushDebounce: () => {
      if (timer?.reason === 'debounce') void enqueueCycle()
    },
    runExclusive,
  }
}
