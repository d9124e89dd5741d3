import type { Root } from 'react-dom/client'
import { createFakeServices } from '@dev/fakes/createFakeServices'
import { SAMPLE_LIBRARY } from '@dev/sample-data/sampleData'
import { SAMPLE_HISTORY } from '@dev/sample-data/sampleHistory'
import { seedAppData } from '@dev/sample-data/seedAppData'
import {
  BROWSER_MEDIA_DRIVERS,
  SYNC_SERVER_OPTIONS,
} from '../browser/browserServiceOptions'
import { loadSqlJs } from '../browser/loadSqlJs'
import { waitForNextTask } from '../browser/waitForNextTask'
import { getUrlOption } from '../urlOptions'
import { createAppHost } from './createAppHost'
import { loadSharedAccounts } from './loadSharedAccounts'
import { persistDevice } from './persistDevice'
import { DEVICE_READY_EVENT, type PreviewDevice } from './PreviewDevice'

export async function startPreviewDevice(root: Root): Promise<void> {
  const services = createFakeServices({
    ...BROWSER_MEDIA_DRIVERS,
    ...SYNC_SERVER_OPTIONS,
    ...loadSharedAccounts(),
    deferDatabaseCall: waitForNextTask,
    platform: getUrlOption('platform'),
    languageTags: [getUrlOption('language')],
    speechSynthesizer: { mode: 'timed' },
    audioPlayer: { mode: 'timed' },
  })
  services.billing.account.subscribe(services.billing.emitUpdate)
  const [{ eraseStorage }] = await Promise.all([
    persistDevice(
      services,
      `${services.device.platform}-${getUrlOption('device')}`
    ),
    loadSqlJs(),
  ])
  const { launchApp, killApp } = createAppHost(root, services)

  const device: PreviewDevice = {
    services,
    restartApp: () => {
      killApp()
      return launchApp()
    },
    loadSampleData: async () => {
      killApp()
      try {
        await seedAppData(services, {
          ...SAMPLE_LIBRARY,
          history: SAMPLE_HISTORY,
        })
      } finally {
        await launchApp()
      }
    },
    resetDevice: async () => {
      killApp()
      await eraseStorage()
      location.reload()
    },
  }
  frameElement?.dispatchEvent(
    new CustomEvent(DEVICE_READY_EVENT, { detail: device })
  )
  await launchApp()
}
