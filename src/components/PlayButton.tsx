import type { ReactElement } from 'react'
import { IconButton, type IconButtonProps } from './IconButton'
import { iconSizes } from './theme/tokens'

interface PlayButtonProps extends Omit<IconButtonProps, 'icon' | 'variant'> {
  isPlaying: boolean
}

export function PlayButton({
  isPlaying,
  ...buttonProps
}: PlayButtonProps): ReactElement {
  return (
    <IconButton
      icon={isPlaying ? 'stop-filled' : 'play-filled'}
      variant={isPlaying ? 'dangerTinted' : 'tinted'}
      shape="round"
      iconSize={iconSizes.sm}
      {...buttonProps}
    />
  )
}
