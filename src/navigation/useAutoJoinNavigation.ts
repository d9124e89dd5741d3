import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useUnsavedWork } from './UnsavedWorkContext'

/** After Auto-Join, closes pushed screens and shows Talk, unless work is unsaved. */
export function useAutoJoinNavigation(): void {
  const navigation = useNavigation()
  const { calls } = useRuntime()
  const unsavedRouteKeys = useUnsavedWork()

  useEffect(
    () =>
      calls.subscribeToSessions((event) => {
        const isAutoJoin = event.type === 'joined' && event.joinMode === 'auto'
        if (isAutoJoin && unsavedRouteKeys.size === 0) {
          navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Talk' }))
        }
      }),
    [calls, navigation, unsavedRouteKeys]
  )
}
