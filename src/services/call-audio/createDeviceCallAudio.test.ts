import { Platform } from 'react-native'
import { POLL_INTERVAL_MS } from '@/services/app-lifecycle/startForegroundPolling'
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

describe('route polling on Android', () => {
  async function subscribeOnApiLevel(apiLevel) {
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
    NativeCallAudio.getStatus.mockImplementation(async () => ({
      ...ANDROID_STATUS,
    }))
    const routes = []
    createDeviceCallAudio().subscribeToStatus(({ route }) => routes.push(route))
    await jest.advanceTimersByTimeAsync(0)
    return routes
  }

  beforeEach(() => jest.useFakeTimers())
  afterEach(() => {
    jest.clearAllTimers()
    jest.restoreAllMocks()
  })

  it('reports a switch to the earpiece before Android 12', async () => {
    const routes = await subscribeOnApiLevel(30)

    NativeCallAudio.getStatus.mockResolvedValue({
      ...ANDROID_STATUS,
      route: 'earpiece',
    })
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)

    expect(routes).toEqual(['speaker', 'earpiece'])
  })

  it('does not repeat an unchanged status', async () => {
    const routes = await subscribeOnApiLevel(30)

    await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS)

    expect(routes).toEqual(['speaker'])
  })

  it('does not poll from Android 12', async () => {
    await subscribeOnApiLevel(31)

    expect(NativeCallAudio.getStatus).not.toHaveBeenCalled()
  })
})
