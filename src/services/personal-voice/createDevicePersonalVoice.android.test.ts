// NativePersonalVoice is not mocked: as on Android, it is not registered.
import { createDevicePersonalVoice } from './createDevicePersonalVoice'

it.each(['getAuthorization', 'requestAuthorization'])(
  'resolves %s with unsupported',
  async (methodName) => {
    expect(await createDevicePersonalVoice()[methodName]()).toBe('unsupported')
  }
)

it('accepts a voice change subscription', () => {
  const unsubscribe = createDevicePersonalVoice().subscribeToVoiceChanges(
    jest.fn()
  )

  expect(unsubscribe).not.toThrow()
})
