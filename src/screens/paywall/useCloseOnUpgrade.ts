import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useShowPurchaseConfirmation } from './PurchaseConfirmationProvider'

/**
 * Confirms and closes the screen when Premium starts, whether by a purchase, a
 * restore or an approved pending purchase. Returns true from that moment.
 */
export function useCloseOnUpgrade(): boolean {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { premium } = useRuntime()
  const showConfirmation = useShowPurchaseConfirmation()
  const [hasUpgraded, setHasUpgraded] = useState(false)

  useEffect(
    () =>
      premium.store.subscribe((state, previousState) => {
        if (!state.isPremium || previousState.isPremium) return
        setHasUpgraded(true)
        showConfirmation()
      }),
    [premium, showConfirmation]
  )

  // While a legal page covers this screen, `goBack` would close that page too.
  useEffect(() => {
    if (hasUpgraded && isFocused) navigation.goBack()
  }, [hasUpgraded, isFocused, navigation])

  return hasUpgraded
}
