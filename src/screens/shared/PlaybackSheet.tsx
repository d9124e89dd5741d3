import type { ComponentProps, ReactElement } from 'react'
import { Sheet } from '@/components/Sheet'
import { sizes } from '@/components/theme/tokens'
import { StopButton } from './StopButton'

type PlaybackSheetProps = Omit<ComponentProps<typeof Sheet>, 'footerControl'>

/** A menu that keeps Stop within reach while it covers the screen. */
export function PlaybackSheet(props: PlaybackSheetProps): ReactElement {
  return (
    <Sheet
      {...props}
      footerControl={<StopButton size={sizes.largeControl} />}
    />
  )
}
