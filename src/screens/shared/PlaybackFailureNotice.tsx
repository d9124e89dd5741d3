import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/Notice'
import type { LineFailure } from '@/features/playback/Line'
import { useRuntime } from '@/runtime/RuntimeContext'
import { combineSubscriptions } from '@/utils/subscriptions'

/** Says why playback failed, on a screen that does not show the transcript. */
export function PlaybackFailureNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { playback } = useRuntime()
  const [failure, setFailure] = useState<LineFailure | null>(null)

  useFocusEffect(
    useCallback(
      () =>
        combineSubscriptions(
          playback.subscribeToEvents((event) => {
            if (event.type !== 'itemEnded') return
            setFailure(
              event.outcome.status === 'failed' ? event.outcome.failure : null
            )
          }),
          () => setFailure(null)
        ),
      [playback]
    )
  )

  if (!failure) return null
  // The runtime's announcer already reads the failure out.
  return (
    <Notice
      tone="danger"
      message={t(`playback.failures.${failure}`)}
      onDismiss={() => setFailure(null)}
    />
  )
}
