import { DeviceEventEmitter, NativeModules } from 'react-native'
import { createDeviceAppLifecycle } from './createDeviceAppLifecycle'

jest.unmock('react-native/Libraries/AppState/AppState')

NativeModules.AppState = {
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}
const lifecycle = createDeviceAppLifecycle()

function emitAppStates(...states) {
  for (const state of states) {
    DeviceEventEmitter.emit('appStateDidChange', { app_state: state })
  }
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports %s as isInForeground=%s', (state, expectedValue) => {
  lifecycle.isInForeground()
  emitAppStates(state)
  expect(lifecycle.isInForeground()).toBe(expectedValue)
})

it('reports a return from a system prompt and from another app', () => {
  const listener = jest.fn()
  lifecycle.subscribeToForeground(listener)
  emitAppStates('inactive', 'active', 'background', 'active')
  expect(listener).toHaveBeenCalledTimes(2)
})

it('does not report a system prompt as backgrounding', () => {
  const listener = jest.fn()
  lifecycle.subscribeToBackground(listener)
  emitAppStates('inactive', 'active', 'inactive', 'background')
  expect(listener).toHaveBeenCalledTimes(1)
})

it('stops reporting after an unsubscribe', () => {
  const listener = jest.fn()
  const unsubscribe = lifecycle.subscribeToBackground(listener)
  unsubscribe()
  emitAppStates('background')
  expect(listener).not.toHaveBeenCalled()
})
