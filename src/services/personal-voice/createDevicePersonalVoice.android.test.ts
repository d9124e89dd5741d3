// The spec is not mocked: as on Android, the registry has no such module.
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
