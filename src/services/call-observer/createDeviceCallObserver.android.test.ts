import { AppState } from 'react-native'
import { POLL_INTERVAL_MS } from '@/services/app-lifecycle/startForegroundPolling'
import NativeCallObserver from '@modules/specs/NativeCallObserver'
import { createDeviceCallObserver } from './createDeviceCallObserver'

jest.mock('react-native-callkeep', () => {
  throw new Error('react-native-callkeep was evaluated on Android')
})
jest.mock('@modules/specs/NativeCallAudio', () => ({}))
jest.mock('@modules/specs/NativeCallObserver', () => ({
  getAudioMode: jest.fn(),
  startObserving: jest.fn(),
  onAudioModeChange: jest.fn(() => ({ remove: jest.fn() })),
}))

async function startObserver(initialMode = 'normal') {
  NativeCallObserver.getAudioMode.mockResolvedValue(initialMode)
  const observer = createDeviceCallObserver()
  const listener = jest.fn()
  observer.subscribeToCalls(listener)
  await jest.advanceTimersByTimeAsync(0)
  const [emitEvent] = NativeCallObserver.onAudioModeChange.mock.lastCall
  return {
    observer,
    emitMode: (mode) => emitEvent({ mode }),
    getCalls: () => listener.mock.lastCall[0],
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  AppState.currentState = 'active'
})

afterEach(() => jest.clearAllTimers())

it('reports a call that is already in progress', async () => {
  const { getCalls } = await startObserver('inCall')

  expect(getCalls()).toEqual([
    { id: expect.any(String), isConnected: true, isOnHold: false },
  ])
})

it('reports a ringing call as not connected', async () => {
  const { emitMode, getCalls } = await startObserver()

  emitMode('ringing')

  expect(getCalls()).toMatchObject([{ isConnected: false }])
})

it('keeps the id when a ringing call is answered', async () => {
  const { emitMode, getCalls } = await startObserver('ringing')
  const [{ id }] = getCalls()

  emitMode('inCall')

  expect(getCalls()).toMatchObject([{ id, isConnected: true }])
})

it('keeps a call connected while a second call rings', async () => {
  const { emitMode, getCalls } = await startObserver('inCall')
  const expectedCalls = getCalls()

  emitMode('ringing')

  expect(getCalls()).toEqual(expectedCalls)
})

it('gives the next call a new id', async () => {
  const { emitMode, getCalls } = await startObserver('inCall')
  const [firstCall] = getCalls()

  emitMode('normal')
  emitMode('inCall')

  expect(getCalls()[0].id).not.toBe(firstCall.id)
})

it('detects a call by polling when the system emits no event', async () => {
  const { getCalls } = await startObserver()

  NativeCallObserver.getAudioMode.mockResolvedValue('inCall')
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)

  expect(getCalls()).toHaveLength(1)
})

describe('in the background', () => {
  beforeEach(() => {
    AppState.currentState = 'background'
  })

  it('ignores the start of a call', async () => {
    const { emitMode, getCalls } = await startObserver()

    emitMode('inCall')

    expect(getCalls()).toEqual([])
  })

  it('reports the end of a call', async () => {
    const { emitMode, getCalls } = await startObserver('inCall')

    emitMode('normal')

    expect(getCalls()).toEqual([])
  })

  it('reports a call on refreshCalls', async () => {
    const { observer, getCalls } = await startObserver()
    NativeCallObserver.getAudioMode.mockResolvedValue('inCall')

    observer.refreshCalls()
    await jest.advanceTimersByTimeAsync(0)

    expect(getCalls()).toHaveLength(1)
  })
})
