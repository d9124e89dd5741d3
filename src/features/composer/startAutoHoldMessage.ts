import type { Calls } from '@/features/calls/createCalls'
import type { Playback } from '@/features/playback/createPlayback'
import type { Settings } from '@/features/settings/createSettings'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import type { DraftEditor } from './draft/createDraftEditor'

export const HOLD_MESSAGE_DELAY_MS = 8000

interface AutoHoldDependencies {
  calls: Calls
  editor: DraftEditor
  playback: Playback
  settings: Settings
  speakHoldMessage: () => void
}

/**
 * Speaks the hold message once per draft, after typing in a silent call. Only
 * an edit starts the timer, so a draft left from before the call never does.
 */
export function startAutoHoldMessage({
  calls,
  editor,
  playback,
  settings,
  speakHoldMessage,
}: AutoHoldDependencies): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined
  let wasSpokenForDraft = false

  function cancelTimer(): void {
    clearTimeout(timer)
    timer = undefined
  }

  function isEligible(): boolean {
    return (
      settings.store.getState().autoPlayHoldMessage &&
      calls.store.getState().session !== null &&
      !playback.store.getState().isPlaying &&
      !wasSpokenForDraft
    )
  }

  function cancelIfIneligible(): void {
    if (!isEligible()) cancelTimer()
  }

  function handleTimeout(): void {
    cancelTimer()
    wasSpokenForDraft = true
    speakHoldMessage()
  }

  function handleTextChange(text: string): void {
    if (!/\S/.test(text)) {
      wasSpokenForDraft = false
      cancelTimer()
    } else if (isEligible()) {
      timer ??= setTimeout(handleTimeout, HOLD_MESSAGE_DELAY_MS)
    }
  }

  return combineSubscriptions(
    editor.store.subscribe(({ text }, previousState) => {
      if (text !== previousState.text) handleTextChange(text)
    }),
    calls.store.subscribe(cancelIfIneligible),
    playback.store.subscribe(cancelIfIneligible),
    settings.store.subscribe(cancelIfIneligible),
    cancelTimer
  )
}
