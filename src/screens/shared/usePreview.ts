import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useIsSourceActive } from './useIsSourceActive'

interface PreviewControl {
  canPreview: boolean
  isPlaying: boolean
  togglePreview: () => void
}

/** `startPreview` passes the same `sourceId` to playback. */
export function usePreview(
  sourceId: string,
  startPreview: () => void
): PreviewControl {
  const { playback } = useRuntime()
  const canPreview = useStore(playback.store, (state) => state.canPreview)
  const isPlaying = useIsSourceActive(sourceId)
  return {
    canPreview,
    isPlaying,
    togglePreview: isPlaying ? playback.stopPreview : startPreview,
  }
}
