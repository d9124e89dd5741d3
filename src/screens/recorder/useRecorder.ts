import { useEffect, useState } from 'react'
import { getCallPhase } from '@/features/calls/CallState'
import { createRecorder } from '@/features/recordings/recorder/createRecorder'
import type { Recorder } from '@/features/recordings/recorder/Recorder'
import { useRuntime } from '@/runtime/RuntimeContext'

/** Creates a recorder that lasts as long as the calling component. */
export function useRecorder(draftId: string | undefined): Recorder {
  const { services, premium, recordings, playback, calls } = useRuntime()
  const [recorder] = useState(() =>
    createRecorder(
      {
        services,
        premium,
        drafts: recordings.drafts,
        stopPlayback: playback.stopPlayback,
        isInCall: () => getCallPhase(calls.store.getState()) !== 'idle',
        subscribeToCallChanges: calls.store.subscribe,
      },
      draftId
    )
  )

  useEffect(() => recorder.start(), [recorder])
  return recorder
}
