import { NavigationContainer } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { StatusBar } from 'react-native'
import { ModalDismissalContext } from '@/components/ModalDismissalContext'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PurchaseConfirmationProvider } from '@/screens/paywall/PurchaseConfirmationProvider'
import { createEmitter } from '@/utils/subscriptions'
import { RootNavigator } from './RootNavigator'
import { UnsavedWorkContext } from './UnsavedWorkContext'
import { useNavigationTheme } from './useNavigationTheme'

export function AppNavigation(): ReactElement {
  const { playback } = useRuntime()
  const theme = useNavigationTheme()
  const [unsavedRouteKeys] = useState(() => new Set<string>())
  const [modalDismissals] = useState(() => createEmitter())

  return (
    <UnsavedWorkContext value={unsavedRouteKeys}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {/* A preview ends with its screen, which has the button that stops it. */}
      <NavigationContainer theme={theme} onStateChange={playback.stopPreview}>
        <ModalDismissalContext value={modalDismissals}>
          <PurchaseConfirmationProvider>
            <RootNavigator />
          </PurchaseConfirmationProvider>
        </ModalDismissalContext>
      </NavigationContainer>
    </UnsavedWorkContext>
  )
}
