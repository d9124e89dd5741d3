import { DeviceEventEmitter, NativeModules } from 'react-native'
import { waitForDelay } from '@/utils/waitForDelay'

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
}
globalThis.fetch = jest.fn()
const { createDeviceConnectivity } = jest.requireActual(
  './createDeviceConnectivity'
)

async function collectValues(nativeStates) {
  const values = []
  const unsubscribe = createDeviceConnectivity().subscribeToConnectivity(
    (isOnline) => values.push(isOnline)
  )
  await waitForDelay(0)
  for (const state of nativeStates) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)
  }
  unsubscribe()
  return values
}

it('reports the current value and then only changes', async () => {
  const values = await collectValues([
    { type: 'cellular', isConnected: true },
    { type: 'none', isConnected: false },
    { type: 'wifi', isConnected: true },
  ])
  expect(values).toEqual([true, false, true])
})

it('treats an unknown state as online', async () => {
  expect(await collectValues([{ type: 'unknown', isConnected: null }])).toEqual(
    [true]
  )
})

it('makes no reachability request', async () => {
  await collectValues([])
  expect(fetch).not.toHaveBeenCalled()
})
