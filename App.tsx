import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context'
import { AppNavigation } from '@/navigation/AppNavigation'
import { RuntimeProvider } from '@/runtime/RuntimeProvider'
import { AppErrorBoundary } from '@/screens/error/AppErrorBoundary'
import type { Services } from '@/services/Services'

interface AppProps {
  services: Services
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeProvider services={services}>
            {/* Inside the runtime, so the call and the draft survive a render error. */}
            <AppErrorBoundary>
              <AppNavigation />
            </AppErrorBoundary>
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
