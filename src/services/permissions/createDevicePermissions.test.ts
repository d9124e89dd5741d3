import { NativeModules } from 'react-native'

const nativePermissions = {
  check: jest.fn(),
  request: jest.fn(),
  openSettings: jest.fn(),
}
NativeModules.RNPermissions = nativePermissions
const { createDevicePermissions } = jest.requireActual(
  './createDevicePermissions'
)

describe.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])('on %s', (platform, expectedName) => {
  const permissions = createDevicePermissions(platform)

  it.each([
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
    ['granted', 'granted'],
  ])('maps the check result %s to %s', async (status, expectedPermission) => {
    nativePermissions.check.mockResolvedValue(status)
    expect(await permissions.getMicrophonePermission()).toBe(expectedPermission)
    expect(nativePermissions.check).toHaveBeenLastCalledWith(expectedName)
  })

  it.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['granted', 'granted'],
  ])('maps the request result %s to %s', async (status, expectedPermission) => {
    nativePermissions.request.mockResolvedValue(status)
    expect(await permissions.requestMicrophonePermission()).toBe(
      expectedPermission
    )
  })

  it("opens the app's settings page", async () => {
    await permissions.openAppSettings()
    expect(nativePermissions.openSettings).toHaveBeenCalledWith('application')
  })
})
