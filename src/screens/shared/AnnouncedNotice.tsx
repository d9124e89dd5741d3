import type { ComponentProps, ReactElement } from 'react'
import { Notice } from '@/components/Notice'
import { useAnnouncement } from '@/components/useAnnouncement'

/** A notice that a screen reader reads out, after any line that is playing. */
export function AnnouncedNotice(
  props: ComponentProps<typeof Notice>
): ReactElement {
  const { title, message } = props
  useAnnouncement(title ? `${title} ${message}` : message)

  return <Notice {...props} />
}
