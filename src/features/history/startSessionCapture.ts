import type { CallSession } from '@/features/calls/CallState'
import type { Calls } from '@/features/calls/createCalls'
import type { Playback } from '@/features/playback/createPlayback'
import type { Premium } from '@/features/premium/createPremium'
import type { Settings } from '@/features/settings/createSettings'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import { createSpokenLine } from './convertLines'
import type { HistoryWriter } from './createHistoryWriter'

export interface CaptureDependencies {
  calls: Calls
  playback: Playback
  premium: Premium
  settings: Settings
}

/** Writes the joined session and its lines while Premium and `keepHistory` hold. */
export function startSessionCapture(
  { calls, playback, premium, settings }: CaptureDependencies,
  writer: HistoryWriter
): Unsubscribe {
  let joinedSession = calls.store.getState().session
  let capturedSession: CallSession | null = null

  function updateCapturedSession(endedAt = new Date().toISOString()): void {
    const isEnabled =
      premium.store.getState().isPremium &&
      settings.store.getState().keepHistory
    const session = isEnabled ? joinedSession : null
    if (session?.id === capturedSession?.id) return

    if (capturedSession) writer.writeEnd(capturedSession, endedAt)
    capturedSession = session
    if (session) writer.writeStart(session)
  }

  updateCapturedSession()
  return combineSubscriptions(
    calls.subscribeToSessions((event) => {
      const hasEnded = event.type === 'ended'
      joinedSession = hasEnded ? null : event.session
      updateCapturedSession(hasEnded ? event.endedAt : undefined)
    }),
    premium.store.subscribe(() => updateCapturedSession()),
    settings.store.subscribe(({ keepHistory }, previousState) => {
      if (keepHistory && !previousState.keepHistory) writer.clearDeletedIds()
      updateCapturedSession()
    }),
    playback.subscribeToEvents((event) => {
      if (event.type !== 'lineStarted' || !capturedSession) return
      writer.writeLine(
        capturedSession,
        createSpokenLine(event.line, event.voiceId)
      )
    })
  )
}
