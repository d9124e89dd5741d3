import type { i18n as I18n } from 'i18next'
import { AccessibilityInfo } from 'react-native'
import type { SetAnnouncement } from '@/components/useAnnouncement'
import { getCallPhase, type CallState } from '@/features/calls/CallState'
import type { Calls } from '@/features/calls/createCalls'
import type { Greetings } from '@/features/greetings/createGreetings'
import type {
  Playback,
  PlaybackEvent,
} from '@/features/playback/createPlayback'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'

export interface Announcer {
  setAnnouncement: SetAnnouncement
  start: () => Unsubscribe
}

interface AnnouncerDependencies {
  i18n: I18n
  calls: Calls
  greetings: Greetings
  playback: Playback
}

/**
 * Makes every screen reader announcement, once nothing is playing or about to
 * play. It announces call changes and playback failures itself.
 */
export function createAnnouncer({
  i18n,
  calls,
  greetings,
  playback,
}: AnnouncerDependencies): Announcer {
  const pendingMessages = new Map<string, string>()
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
    // Screens that stay mounted can show the same notice.
    const messages = new Set(pendingMessages.values())
    // On iOS, a second announcement would interrupt the first.
    const announcement = [...messages].join('\n')
    pendingMessages.clear()
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement)
  }

  function scheduleFlush(): void {
    // Deferred, because speaking joins a detected call before the line is queued.
    if (pendingMessages.size > 0) timer ??= setTimeout(flushMessages, 0)
  }

  function setAnnouncement(topic: string, message: string | null): void {
    if (message === null) pendingMessages.delete(topic)
    else pendingMessages.set(topic, message)
    scheduleFlush()
  }

  function announceCallChange(
    state: CallState,
    previousState: CallState
  ): void {
    const phase = getCallPhase(state)
    if (phase === getCallPhase(previousState)) return
    const change = phase === 'detected' && state.call?.wasLeft ? 'left' : phase
    setAnnouncement('call', i18n.t(`talk.announcements.${change}`))
  }

  function announceFailure(event: PlaybackEvent): void {
    if (event.type !== 'itemEnded' || event.outcome.status !== 'failed') return
    const cause = i18n.t(`playback.failures.${event.outcome.failure}`)
    setAnnouncement('failure', i18n.t('talk.line.failed', { cause }))
  }

  return {
    setAnnouncement,
    start: () =>
      combineSubscriptions(
        calls.store.subscribe(announceCallChange),
        playback.subscribeToEvents(announceFailure),
        playback.store.subscribe(scheduleFlush),
        greetings.store.subscribe(scheduleFlush),
        cancelTimer
      ),
  }
}
