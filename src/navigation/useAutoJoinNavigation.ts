import { StackActions, useNavigation } from '@react-navigation/native'
import { use, useEffect } from 'react'
import { ModalDismissalContext } from '@/components/ModalDismissalContext'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useUnsavedWork } from './UnsavedWorkContext'

/** After Auto-Join, closes whatever covers Talk, unless work is unsaved. */
export function useAutoJoinNavigation(): void {
  const navigation = useNavigation()
  const { calls } = useRuntime()
  const unsavedRouteKeys = useUnsavedWork()
  const modalDismissals = use(ModalDismissalContext)

  useEffect(
    () =>
      calls.subscribeToSessions((event) => {
        const isAutoJoin = event.type === 'joined' && event.joinMode === 'auto'
        if (isAutoJoin && unsavedRouteKeys.size === 0) {
          modalDismissals?.emit()
          navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Talk' }))
        }
      }),
    [calls, modalDismissals, navigation, unsavedRouteKeys]
  )
}
