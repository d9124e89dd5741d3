import type { FakeServices } from '@dev/fakes/FakeServices'

/** Dispatched on a device's iframe element, with a `PreviewDevice` as `detail`. */
export const DEVICE_READY_EVENT = 'previewdeviceready'

/** What the control panel can do to the device in an iframe. */
export interface PreviewDevice {
  services: FakeServices
  restartApp: () => Promise<void>
  loadSampleData: () => Promise<void>
  /** Erases the device. The store and cloud accounts remain. */
  resetDevice: () => Promise<void>
}
