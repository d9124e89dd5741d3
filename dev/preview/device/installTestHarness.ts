import type { Root } from 'react-dom/client'
import type { FakeStates } from '@dev/fakes/applyFakeStates'
import type { DeviceOptions } from '@dev/fakes/createFakeDevice'
import { createSeededServices } from '@dev/sample-data/createSeededServices'
import type { AppData } from '@dev/sample-data/seedAppData'
import {
  BROWSER_MEDIA_DRIVERS,
  SYNC_SERVER_OPTIONS,
} from '../browser/browserServiceOptions'
import { loadSqlJs } from '../browser/loadSqlJs'
import { waitForNextTask } from '../browser/waitForNextTask'
import { createAppHost, type AppHost } from './createAppHost'
import { loadSharedAccounts } from './loadSharedAccounts'

export interface DeviceSeed extends DeviceOptions, FakeStates, AppData {
  /** Uses the browser's microphone, decoder and file dialog instead of timers. */
  usesBrowserMedia?: boolean
  /** Connects to the real server through `/api`. Otherwise it is unreachable. */
  usesSyncServer?: boolean
}

declare global {
  interface Window {
    /** Seeds a device and assigns `appHost`. It does not launch the app. */
    createTestDevice: (seed: DeviceSeed) => Promise<void>
    appHost: AppHost
  }
}

/** The entry point for Playwright. The device's storage stays in memory. */
export async function installTestHarness(root: Root): Promise<void> {
  await Promise.all([
    loadSqlJs(),
    ...[...document.fonts].map((font) => font.load()),
  ])

  window.createTestDevice = async (seed) => {
    const { services } = await createSeededServices({
      ...seed,
      ...loadSharedAccounts(),
      deferDatabaseCall: waitForNextTask,
      ...(seed.usesBrowserMedia && BROWSER_MEDIA_DRIVERS),
      ...(seed.usesSyncServer && SYNC_SERVER_OPTIONS),
      speechSynthesizer: { mode: 'timed', ...seed.speechSynthesizer },
      audioPlayer: { mode: 'timed', ...seed.audioPlayer },
    })
    window.appHost = createAppHost(root, services)
  }
}
