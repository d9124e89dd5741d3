import {
  render,
  waitFor,
  type RenderResult,
} from '@testing-library/react-native'
import initSqlJs from 'sql.js'
import type { FakeServices } from '@dev/fakes/FakeServices'
import { simulateProcessExit } from '@dev/fakes/simulateProcessExit'
import {
  createSeededServices,
  type SeededServices,
  type SeededServicesOptions,
} from '@dev/sample-data/createSeededServices'
import { App } from '../../App'

export interface RenderAppOptions extends SeededServicesOptions {
  /** Runs after seeding, for faults and data that must exist at launch. */
  beforeMount?: (services: FakeServices) => unknown
}

export interface RenderedApp extends SeededServices {
  /** Kills the app and mounts it again on the same services, without seeding. */
  restartApp: () => Promise<void>
}

async function mountApp(services: FakeServices): Promise<RenderResult> {
  services.device.setState({ isSplashScreenVisible: true })
  const view = render(<App services={services} />)
  await waitFor(() =>
    expect(services.device.getState().isSplashScreenVisible).toBe(false)
  )
  return view
}

/** Renders the real app on fakes, and resolves once its first screen shows. */
export async function renderApp(
  options: RenderAppOptions = {}
): Promise<RenderedApp> {
  // The whole app also renders from its own timers and animations, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  // Once sql.js is loaded, every database call settles in microtasks.
  await initSqlJs()
  const { services, ...library } = await createSeededServices(options)
  await options.beforeMount?.(services)
  let view = await mountApp(services)

  return {
    ...library,
    services,
    restartApp: async () => {
      simulateProcessExit(services)
      view.unmount()
      view = await mountApp(services)
    },
  }
}
