import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getCallPhase } from '@/features/calls/CallState'
import { useRuntime } from '@/runtime/RuntimeContext'
import { combineSubscriptions } from '@/utils/subscriptions'
import { createAnnouncer } from './createAnnouncer'
import type { Warning } from './warnings/useWarning'

/** Announces call changes, failures and `warning`. Talk stays mounted on every tab. */
export function useAnnouncements(warning: Warning | null): void {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const [announcer] = useState(() => createAnnouncer(runtime))

  useEffect(
    () =>
      combineSubscriptions(
        announcer.start(),
        runtime.calls.store.subscribe((state, previousState) => {
          const phase = getCallPhase(state)
          if (phase === getCallPhase(previousState)) return
          const change =
            phase === 'detected' && state.call?.wasLeft ? 'left' : phase
          announcer.setMessage('call', t(`talk.announcements.${change}`))
        }),
        runtime.playback.subscribeToEvents((event) => {
          if (event.type !== 'itemEnded' || event.outcome.status !== 'failed')
            return
          const cause = t(`playback.failures.${event.outcome.failure}`)
          announcer.setMessage('failure', t('talk.line.failed', { cause }))
        })
      ),
    [announcer, runtime, t]
  )

  useEffect(() => {
    announcer.setMessage('warning', warning && t(`talk.warnings.${warning}`))
  }, [announcer, t, warning])
}
