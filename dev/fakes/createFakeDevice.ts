import { v4 as createUuid } from 'uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Device } from '@/services/device/Device'

export type SystemScreen =
  | 'appSettings'
  | 'injectionSettings'
  | 'personalVoiceSettings'
  | 'engineInstaller'
  | 'voiceInstaller'
  | 'subscriptionManagement'

export interface DeviceState {
  installId: string
  isSplashScreenVisible: boolean
  openedUrls: string[]
  openedSystemScreens: SystemScreen[]
}

export interface FakeDevice extends Device, StoreApi<DeviceState> {
  /** Called by the other fakes where a phone would leave the app. */
  openSystemScreen: (screen: SystemScreen) => Promise<void>
}

export type DeviceOptions = Partial<
  Pick<Device, 'platform' | 'languageTags' | 'uses24HourClock'>
>

export function createFakeDevice({
  platform = 'ios',
  languageTags = ['en-US'],
  uses24HourClock = true,
}: DeviceOptions = {}): FakeDevice {
  const store = createStore<DeviceState>(() => ({
    installId: createUuid(),
    isSplashScreenVisible: true,
    openedUrls: [],
    openedSystemScreens: [],
  }))

  return {
    ...store,
    platform,
    languageTags,
    uses24HourClock,
    getInstallId: () => Promise.resolve(store.getState().installId),
    hideSplashScreen: () => store.setState({ isSplashScreenVisible: false }),
    openUrl: (url) => {
      store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }))
      return Promise.resolve()
    },
    openSystemScreen: (screen) => {
      store.setState(({ openedSystemScreens }) => ({
        openedSystemScreens: [...openedSystemScreens, screen],
      }))
      return Promise.resolve()
    },
  }
}
