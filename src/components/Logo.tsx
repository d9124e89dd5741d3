import type { ReactElement } from 'react'
import { View } from 'react-native'
import LogoSvg from '@/assets/logo.svg'

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <LogoSvg width={size} height={size} />
    </View>
  )
}
