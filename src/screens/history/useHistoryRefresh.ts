import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { useRuntime } from '@/runtime/RuntimeContext'

/**
 * Calls the memoized `refreshData` on focus, on foreground and after a change.
 * A hidden screen does no work during a call, but drops deleted text at once.
 */
export function useHistoryRefresh(refreshData: () => Promise<void>): void {
  const navigation = useNavigation()
  const { history, services } = useRuntime()

  useFocusEffect(
    useCallback(() => {
      const requestRefresh = (): void => void refreshData()
      requestRefresh()
      return services.appLifecycle.subscribeToForeground(requestRefresh)
    }, [refreshData, services])
  )

  useEffect(
    () =>
      history.subscribeToChanges((change) => {
        if (change === 'sessionsDeleted' || navigation.isFocused()) {
          void refreshData()
        }
      }),
    [history, navigation, refreshData]
  )
}
