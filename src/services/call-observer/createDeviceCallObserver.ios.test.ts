import { AppState } from 'react-native'
import CallKeep from 'react-native-callkeep'
import { POLL_INTERVAL_MS } from '@/services/app-lifecycle/startForegroundPolling'
import { waitForDelay } from '@/utils/waitForDelay'
import NativeCallAudio from '@modules/specs/NativeCallAudio'
import { createDeviceCallObserver } from './createDeviceCallObserver'

// With only getCalls, any use of setup() or of callkeep's events would throw.
jest.mock('react-native-callkeep', () => ({
  __esModule: true,
  default: { getCalls: jest.fn() },
}))
jest.mock('@modules/specs/NativeCallAudio', () => ({
  getStatus: jest.fn(),
  startObserving: jest.fn(),
  onStatusChange: jest.fn(() => ({ remove: jest.fn() })),
}))

const CONNECTED_CALL = {
  callUUID: 'A',
  hasConnected: true,
  hasEnded: false,
  onHold: false,
  outgoing: true,
}

async function startObserver(initialCalls = []) {
  CallKeep.getCalls.mockResolvedValue(initialCalls)
  const observer = createDeviceCallObserver()
  const listener = jest.fn()
  const unsubscribe = observer.subscribeToCalls(listener)
  await jest.advanceTimersByTimeAsync(0)
  CallKeep.getCalls.mockClear()
  return { observer, unsubscribe, getCalls: () => listener.mock.lastCall[0] }
}

beforeEach(() => {
  jest.useFakeTimers()
  AppState.currentState = 'active'
  NativeCallAudio.getStatus.mockResolvedValue({ hasInjectableCall: false })
})

afterEach(() => jest.clearAllTimers())

it('reports a call that is already in progress', async () => {
  const { getCalls } = await startObserver([CONNECTED_CALL])

  expect(getCalls()).toMatchObject([{ isConnected: true }])
})

it('detects a call by polling', async () => {
  const { getCalls } = await startObserver()

  CallKeep.getCalls.mockResolvedValue([CONNECTED_CALL])
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)

  expect(getCalls()).toHaveLength(1)
})

it('detects a call as soon as injection becomes available', async () => {
  const { getCalls } = await startObserver()
  const [emitStatusChange] = NativeCallAudio.onStatusChange.mock.lastCall

  NativeCallAudio.getStatus.mockResolvedValue({ hasInjectableCall: true })
  emitStatusChange({ hasInjectableCall: true })
  await jest.advanceTimersByTimeAsync(0)

  expect(getCalls()).toHaveLength(1)
})

it('does not poll in the background', async () => {
  await startObserver()

  AppState.currentState = 'background'
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)

  expect(CallKeep.getCalls).not.toHaveBeenCalled()
})

it('reports a hang-up on refreshCalls in the background', async () => {
  const { observer, getCalls } = await startObserver([CONNECTED_CALL])
  AppState.currentState = 'background'
  CallKeep.getCalls.mockResolvedValue([])

  observer.refreshCalls()
  await jest.advanceTimersByTimeAsync(0)

  expect(getCalls()).toEqual([])
})

it('does not end a call when a read fails', async () => {
  const { getCalls } = await startObserver([CONNECTED_CALL])

  CallKeep.getCalls.mockRejectedValue(new Error('getCalls failed'))
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)

  expect(getCalls()).toHaveLength(1)
})

it('does not report a slow read after a newer one', async () => {
  const { observer, getCalls } = await startObserver()
  CallKeep.getCalls.mockReturnValueOnce(
    waitForDelay(100).then(() => [CONNECTED_CALL])
  )

  observer.refreshCalls()
  observer.refreshCalls()
  await jest.advanceTimersByTimeAsync(100)

  expect(getCalls()).toEqual([])
})

it('stops polling after unsubscribing', async () => {
  const { unsubscribe } = await startObserver()

  unsubscribe()
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)

  expect(CallKeep.getCalls).not.toHaveBeenCalled()
})
