import { useState } from 'react'
import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'
import { createTapGuard } from '@/utils/createTapGuard'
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
  const [acceptTap] = useState(createTapGuard)

  function togglePreview(): void {
    if (!acceptTap(sourceId)) return
    if (isPlaying) playback.stopPreview()
    else startPreview()
  }

  return { canPreview, isPlaying, togglePreview }
}
