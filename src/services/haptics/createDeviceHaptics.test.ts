import { NativeModules } from 'react-native'

const trigger = jest.fn()
NativeModules.RNHapticFeedback = { trigger }
const haptics = jest
  .requireActual('./createDeviceHaptics')
  .createDeviceHaptics()

it.each([
  ['send', 'impactLight'],
  ['stop', 'impactHeavy'],
  ['selection', 'selection'],
  ['warning', 'notificationWarning'],
])(
  'plays %s as %s, subject to the system setting',
  (feedback, expectedType) => {
    haptics.triggerFeedback(feedback)
    expect(trigger).toHaveBeenLastCalledWith(expectedType, {
      enableVibrateFallback: false,
      ignoreAndroidSystemSettings: false,
    })
  }
)
