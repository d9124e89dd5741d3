import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'

/** True while a line or preview requested by `sourceId` is queued or audible. */
export function useIsSourceActive(sourceId: string): boolean {
  return useStore(useRuntime().playback.store, (state) =>
    state.activeSourceIds.includes(sourceId)
  )
}
