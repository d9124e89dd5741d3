import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useRuntime } from '@/runtime/RuntimeContext'
import { ErrorScreen } from './ErrorScreen'

interface AppErrorBoundaryProps {
  children: ReactNode
}

/** A reset remounts the navigator at Talk. The runtime keeps its state. */
export function AppErrorBoundary({
  children,
}: AppErrorBoundaryProps): ReactElement {
  const { services, settings } = useRuntime()

  return (
    <ErrorBoundary
      FallbackComponent={ErrorScreen}
      onError={(error) => services.crashReporter.reportUnhandledError(error)}
      // An error in Onboarding would otherwise lead back to Onboarding.
      onReset={() => settings.updateSettings({ onboardingDone: true })}
    >
      {children}
    </ErrorBoundary>
  )
}
