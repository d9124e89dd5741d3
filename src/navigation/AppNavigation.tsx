import { NavigationContainer } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { StatusBar } from 'react-native'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PurchaseConfirmationProvider } from '@/screens/paywall/PurchaseConfirmationProvider'
import { RootNavigator } from './RootNavigator'
import { UnsavedWorkContext } from './UnsavedWorkContext'
import { useNavigationTheme } from './useNavigationTheme'

export function AppNavigation(): ReactElement {
  const { playback } = useRuntime()
  const theme = useNavigationTheme()
  const [unsavedRouteKeys] = useState(() => new Set<string>())

  return (
    <UnsavedWorkContext value={unsavedRouteKeys}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {/* A preview ends with its screen, which has the button that stops it. */}
      <NavigationContainer theme={theme} onStateChange={playback.stopPreview}>
        <PurchaseConfirmationProvider>
          <RootNavigator />
        </PurchaseConfirmationProvider>
      </NavigationContainer>
    </UnsavedWorkContext>
  )
}
