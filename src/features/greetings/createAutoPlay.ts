import type { Calls } from '@/features/calls/createCalls'
import type { Library } from '@/features/library/createLibrary'
import type { Playback } from '@/features/playback/createPlayback'
import type { Premium } from '@/features/premium/createPremium'
import type { Settings } from '@/features/settings/createSettings'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import type { Slots } from './createSlots'

export const GREETING_DELAY_MS = 1500

/** A Greeting stays `due` only while its item is still loading. */
type AutoPlayStatus = 'idle' | 'scheduled' | 'due'

export interface AutoPlayDependencies {
  calls: Calls
  library: Library
  playback: Playback
  premium: Premium
  settings: Settings
}

interface AutoPlayListener {
  onPendingChange: (isPending: boolean) => void
  onPlay: () => void
}

interface AutoPlay {
  cancelGreeting: () => void
  start: () => Unsubscribe
}

/** The upper bound covers a clock that was set back after `connectedAt`. */
function getRemainingDelayMs(connectedAt: string): number {
  const delayMs = Date.parse(connectedAt) + GREETING_DELAY_MS - Date.now()
  return Math.min(Math.max(delayMs, 0), GREETING_DELAY_MS)
}

/** Only the first join of a session schedules a Greeting, so it plays at most once. */
export function createAutoPlay(
  { calls, library, playback, premium, settings }: AutoPlayDependencies,
  slots: Slots,
  listener: AutoPlayListener
): AutoPlay {
  let status: AutoPlayStatus = 'idle'
  let timer: ReturnType<typeof setTimeout> | undefined

  function canAutoPlay(): boolean {
    const { autoPlayGreeting, greetingRef } = settings.store.getState()
    if (!autoPlayGreeting || !premium.store.getState().isPremium) return false
    return library.store.getState().status === 'loading'
      ? greetingRef !== null
      : slots.getItem('greeting') !== null
  }

  function cancelGreeting(): void {
    if (status === 'idle') return
    clearTimeout(timer)
    status = 'idle'
    listener.onPendingChange(false)
  }

  function updateGreeting(): void {
    if (!canAutoPlay()) {
      cancelGreeting()
    } else if (status === 'due' && slots.getItem('greeting')) {
      cancelGreeting()
      listener.onPlay()
    }
  }

  function scheduleGreeting(): void {
    const { call, session } = calls.store.getState()
    if (!session || !canAutoPlay()) return

    clearTimeout(timer)
    // Asynchronous even with no delay: a line that joins the call is queued
    // just after the join, and must cancel the Greeting.
    timer = setTimeout(
      () => {
        status = 'due'
        updateGreeting()
      },
      getRemainingDelayMs(call?.connectedAt ?? session.startedAt)
    )
    status = 'scheduled'
    listener.onPendingChange(true)
  }

  return {
    cancelGreeting,
    start: () => {
      // At a launch during a call, Auto-Join can precede this subscription.
      scheduleGreeting()
      return combineSubscriptions(
        calls.subscribeToSessions((event) => {
          if (event.type === 'ended') cancelGreeting()
          else if (!event.isRejoin) scheduleGreeting()
        }),
        // A call that is detected just after a manual Join restarts the delay.
        calls.store.subscribe(() => {
          if (status !== 'idle') scheduleGreeting()
        }),
        playback.subscribeToEvents(({ type }) => {
          if (type === 'lineQueued' || type === 'stopRequested') {
            cancelGreeting()
          }
        }),
        library.store.subscribe(updateGreeting),
        premium.store.subscribe(updateGreeting),
        settings.store.subscribe(updateGreeting),
        cancelGreeting
      )
    },
  }
}
