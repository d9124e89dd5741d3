import { flushSync } from 'react-dom'
import type { Root } from 'react-dom/client'
import { enableScreens } from 'react-native-screens'
import type { FakeServices } from '@dev/fakes/FakeServices'
import { simulateProcessExit } from '@dev/fakes/simulateProcessExit'
import { App } from '../../../App'

// On by default on a phone. Without it, hidden tabs keep their keyboard focus.
enableScreens()

export interface AppHost {
  services: FakeServices
  /** Resolves when the app hides its splash screen. */
  launchApp: () => Promise<void>
  killApp: () => void
}

export function createAppHost(root: Root, services: FakeServices): AppHost {
  const { device } = services
  document.documentElement.lang = device.languageTags[0]

  return {
    services,
    launchApp: () =>
      new Promise((resolve) => {
        device.setState({ isSplashScreenVisible: true })
        const unsubscribe = device.subscribe(({ isSplashScreenVisible }) => {
          if (isSplashScreenVisible) return
          unsubscribe()
          resolve()
        })
        root.render(<App services={services} />)
      }),
    killApp: () => {
      simulateProcessExit(services)
      flushSync(() => root.render(null))
    },
  }
}
