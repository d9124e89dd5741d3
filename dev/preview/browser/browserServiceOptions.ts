import type {
  FakeServicesOptions,
  MediaDrivers,
} from '@dev/fakes/createFakeServices'
import { browserAudioDecoder } from './browserAudioDecoder'
import { browserMicrophone } from './browserMicrophone'
import { openBrowserFileDialog } from './openBrowserFileDialog'
import { speakInBrowser } from './speakInBrowser'

export const BROWSER_MEDIA_DRIVERS: MediaDrivers = {
  speechEngine: speakInBrowser,
  audioDecoder: browserAudioDecoder,
  microphone: browserMicrophone,
  fileDialog: openBrowserFileDialog,
}

/** Vite proxies `/api` to the sync server. */
export const SYNC_SERVER_OPTIONS: FakeServicesOptions = {
  fetch: (url, init) => fetch(url, init),
  apiBaseUrl: '/api',
}
