import { useEffect, type ComponentProps, type ReactElement } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Notice } from '@/components/Notice'
import { useRuntime } from '@/runtime/RuntimeContext'

/** A notice that a screen reader reads out, unless it would talk over speech. */
export function AnnouncedNotice(
  props: ComponentProps<typeof Notice>
): ReactElement {
  const { playback } = useRuntime()
  const { message } = props

  useEffect(() => {
    if (playback.store.getState().isPlaying) return
    AccessibilityInfo.announceForAccessibility(message)
  }, [message, playback])

  return <Notice {...props} />
}
