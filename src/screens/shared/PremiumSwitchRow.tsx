import { useNavigation } from '@react-navigation/native'
import type { ComponentProps, ReactElement } from 'react'
import { SwitchRow } from '@/components/SwitchRow'
import { useIsPremium } from './useIsPremium'

type PremiumSwitchRowProps = Omit<ComponentProps<typeof SwitchRow>, 'isLocked'>

/** For a free user the switch is off and opens the Paywall; `value` is kept. */
export function PremiumSwitchRow({
  value,
  onValueChange,
  ...rowProps
}: PremiumSwitchRowProps): ReactElement {
  const navigation = useNavigation()
  const isPremium = useIsPremium()

  return (
    <SwitchRow
      {...rowProps}
      isLocked={!isPremium}
      value={isPremium && value}
      onValueChange={
        isPremium ? onValueChange : () => navigation.navigate('Paywall')
      }
    />
  )
}
