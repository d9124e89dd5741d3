import { useStore } from 'zustand'
import { canInjectAudio } from '@/features/calls/callDelivery'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { AudioRoute } from '@/services/call-audio/CallAudio'

/** Where speech is known to go in a joined call. */
export function useCallOutput(): AudioRoute | 'injection' {
  return useStore(useRuntime().calls.audio.store, (status) =>
    canInjectAudio(status) ? 'injection' : status.route
  )
}
