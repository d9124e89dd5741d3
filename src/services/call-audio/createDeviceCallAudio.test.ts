import NativeCallAudio from '@modules/specs/NativeCallAudio'
import { createDeviceCallAudio } from './createDeviceCallAudio'

jest.mock('@modules/specs/NativeCallAudio', () => ({
  getStatus: jest.fn(),
  requestInjectionPermission: jest.fn(),
  openInjectionSettings: jest.fn(),
  setBackgroundPlaybackEnabled: jest.fn(),
  startObserving: jest.fn(),
  onStatusChange: jest.fn(),
  onInterruption: jest.fn(),
}))

const IOS_STATUS = {
  route: 'earpiece',
  injectionPermission: 'granted',
  isInjectionAvailable: true,
  systemVolume: 0.5,
}

const ANDROID_STATUS = {
  route: 'speaker',
  injectionPermission: 'unsupported',
  isInjectionAvailable: false,
  systemVolume: 0,
}

beforeEach(() => jest.resetAllMocks())

describe.each([
  ['iOS', IOS_STATUS],
  ['Android', ANDROID_STATUS],
])('on %s', (_platform, expectedStatus) => {
  const nativeStatus = {
    ...expectedStatus,
    hasInjectableCall: expectedStatus.isInjectionAvailable,
  }

  it('reads the status', async () => {
    NativeCallAudio.getStatus.mockResolvedValue(nativeStatus)

    expect(await createDeviceCallAudio().getStatus()).toEqual(expectedStatus)
  })

  it('reports a status change', () => {
    const listener = jest.fn()
    createDeviceCallAudio().subscribeToStatus(listener)
    const [emitStatusChange] = NativeCallAudio.onStatusChange.mock.lastCall

    emitStatusChange(nativeStatus)

    expect(listener).toHaveBeenCalledWith(expectedStatus)
  })

  it('resolves a permission request with the resulting permission', async () => {
    NativeCallAudio.requestInjectionPermission.mockResolvedValue(nativeStatus)

    const permission =
      await createDeviceCallAudio().requestInjectionPermission()

    expect(permission).toBe(expectedStatus.injectionPermission)
  })
})

it('reports injection as unavailable in a call that refused it', async () => {
  NativeCallAudio.getStatus.mockResolvedValue({
    ...IOS_STATUS,
    hasInjectableCall: true,
    isInjectionAvailable: false,
  })

  const status = await createDeviceCallAudio().getStatus()

  expect(status.isInjectionAvailable).toBe(false)
})

it('reports an interruption', () => {
  const listener = jest.fn()
  createDeviceCallAudio().subscribeToInterruptions(listener)
  const [emitInterruption] = NativeCallAudio.onInterruption.mock.lastCall

  emitInterruption()

  expect(listener).toHaveBeenCalledTimes(1)
})

it('opens the injection settings', async () => {
  await createDeviceCallAudio().openInjectionSettings()

  expect(NativeCallAudio.openInjectionSettings).toHaveBeenCalledTimes(1)
})

it.each([true, false])('sets background playback to %s', (isEnabled) => {
  createDeviceCallAudio().setBackgroundPlaybackEnabled(isEnabled)

  expect(NativeCallAudio.setBackgroundPlaybackEnabled).toHaveBeenCalledWith(
    isEnabled
  )
})
