import { AccessibilityInfo } from 'react-native'
import type { AppRuntime } from '@/runtime/createAppRuntime'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'

type AnnouncementTopic = 'call' | 'failure' | 'warning'

export interface Announcer {
  /** Replaces the pending message of `topic`. Null withdraws it. */
  setMessage: (topic: AnnouncementTopic, message: string | null) => void
  start: () => Unsubscribe
}

/** Holds screen reader announcements until nothing is playing or about to play. */
export function createAnnouncer({
  greetings,
  playback,
}: AppRuntime): Announcer {
  const pendingMessages = new Map<AnnouncementTopic, string>()
  let timer: ReturnType<typeof setTimeout> | undefined

  function cancelTimer(): void {
    clearTimeout(timer)
    timer = undefined
  }

  function flushMessages(): void {
    cancelTimer()
    if (
      playback.store.getState().isPlaying ||
      greetings.store.getState().isGreetingPending
    )
      return
    // On iOS, a second announcement would interrupt the first.
    const announcement = [...pendingMessages.values()].join('\n')
    pendingMessages.clear()
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement)
  }

  function scheduleFlush(): void {
    // Deferred, because speaking joins a detected call before the line is queued.
    if (pendingMessages.size > 0) timer ??= setTimeout(flushMessages, 0)
  }

  return {
    setMessage: (topic, message) => {
      if (message === null) pendingMessages.delete(topic)
      else pendingMessages.set(topic, message)
      scheduleFlush()
    },
    start: () =>
      combineSubscriptions(
        playback.store.subscribe(scheduleFlush),
        greetings.store.subscribe(scheduleFlush),
        cancelTimer
      ),
  }
}
