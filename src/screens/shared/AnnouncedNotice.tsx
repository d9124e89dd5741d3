import { useEffect, type ComponentProps, type ReactElement } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Notice } from '@/components/Notice'
import { useRuntime } from '@/runtime/RuntimeContext'

/** A notice that a screen reader reads out, unless it would talk over speech. */
export function AnnouncedNotice(
  props: ComponentProps<typeof Notice>
): ReactElement {
  const { playback } = useRuntime()
  const { title, message } = props
  const announcement = title ? `${title} ${message}` : message

  useEffect(() => {
    if (playback.store.getState().isPlaying) return
    AccessibilityInfo.announceForAccessibility(announcement)
  }, [announcement, playback])

  return <Notice {...props} />
}
