import NativeWakeLock from '@modules/specs/NativeWakeLock'
import { createDeviceWakeLock } from './createDeviceWakeLock'

jest.mock('@modules/specs/NativeWakeLock', () => ({
  setKeepScreenOn: jest.fn(),
}))

it.each([true, false])('passes isEnabled=%s to the module', (isEnabled) => {
  createDeviceWakeLock().setKeepScreenOn(isEnabled)

  expect(NativeWakeLock.setKeepScreenOn).toHaveBeenLastCalledWith(isEnabled)
})
