import { useEffect, useState, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { AnnouncementContext } from '@/components/useAnnouncement'
import type { Services } from '@/services/Services'
import { createAppRuntime } from './createAppRuntime'
import { RuntimeContext } from './RuntimeContext'
import { startAppRuntime } from './startAppRuntime'

interface RuntimeProviderProps {
  services: Services
  children: ReactNode
}

/** Renders `children`, and hides the splash screen, once the runtime is ready. */
export function RuntimeProvider({
  services,
  children,
}: RuntimeProviderProps): ReactNode {
  const [runtime] = useState(() => createAppRuntime(services))
  const [isReady, setIsReady] = useState(false)

  useEffect(() => startAppRuntime(runtime, () => setIsReady(true)), [runtime])

  useEffect(() => {
    if (isReady) runtime.services.device.hideSplashScreen()
  }, [isReady, runtime])

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <AnnouncementContext value={runtime.announcer.setAnnouncement}>
          {isReady && children}
        </AnnouncementContext>
      </I18nextProvider>
    </RuntimeContext>
  )
}
