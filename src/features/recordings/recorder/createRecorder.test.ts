import { createStore } from 'zustand/vanilla'
import { createAudioBytes } from '@dev/fakes/audio/syntheticAudio'
import { startSeededRuntime } from '@dev/testing/startTestRuntime'
import { createRecorder } from './createRecorder'

afterEach(() => jest.useRealTimers())

async function createTestRecorder(options) {
  const { premium, recordings, services } = await startSeededRuntime(options)
  jest.useFakeTimers()
  const callStore = createStore(() => ({ isInCall: false }))
  const recorder = createRecorder({
    services,
    premium,
    drafts: recordings.drafts,
    stopPlayback: jest.fn(),
    isInCall: () => callStore.getState().isInCall,
    subscribeToCallChanges: callStore.subscribe,
  })
  return {
    ...services,
    recorder,
    closeRecorder: recorder.start(),
    startCall: () => callStore.setState({ isInCall: true }),
    getDraftDurations: () =>
      recordings.drafts.store
        .getState()
        .drafts.map((draft) => draft.durationSec),
  }
}

async function recordAudio(recorder, durationSec) {
  await recorder.startRecording()
  await jest.advanceTimersByTimeAsync(durationSec * 1000)
}

it('stops a free user at 30 seconds', async () => {
  const { recorder } = await createTestRecorder()

  await recordAudio(recorder, 40)

  expect(recorder.store.getState()).toMatchObject({
    stopReason: 'limit',
    draft: { durationSec: 30 },
  })
})

it('stops and keeps a long clip when Premium ends midway', async () => {
  const { recorder, billing } = await createTestRecorder({ isPremium: true })
  await recordAudio(recorder, 60)

  billing.expirePremium()
  await jest.advanceTimersByTimeAsync(1000)

  expect(recorder.store.getState()).toMatchObject({
    stopReason: 'limit',
    draft: { durationSec: 60.1 },
  })
})

it.each([
  ['interruption', (context) => context.microphoneRecorder.emitInterruption()],
  ['interruption', (context) => context.closeRecorder()],
  ['background', (context) => context.appLifecycle.enterBackground()],
  ['call', (context) => context.startCall()],
])('keeps the clip after a stop by %s (%#)', async (stopReason, causeStop) => {
  const context = await createTestRecorder()
  await recordAudio(context.recorder, 5)

  causeStop(context)
  await jest.advanceTimersByTimeAsync(1000)

  expect(context.recorder.store.getState()).toMatchObject({
    stopReason,
    draft: { durationSec: 5 },
  })
})

it('releases a microphone that starts after the screen has closed', async () => {
  const { recorder, microphoneRecorder, closeRecorder } =
    await createTestRecorder()
  microphoneRecorder.suspendCalls('startRecording')
  const pendingStart = recorder.startRecording()
  await jest.advanceTimersByTimeAsync(0)

  closeRecorder()
  microphoneRecorder.clearFaults()
  await pendingStart

  expect(microphoneRecorder.getState().isRecording).toBe(false)
})

it('starts after a permission prompt that backgrounds the app', async () => {
  const { recorder, appLifecycle } = await createTestRecorder()

  const pendingStart = recorder.startRecording()
  appLifecycle.enterBackground()
  appLifecycle.enterForeground()
  await pendingStart

  expect(recorder.store.getState().phase).toBe('recording')
})

it('keeps the screen on only while recording', async () => {
  const { recorder, wakeLock } = await createTestRecorder()
  const lockStates = []
  wakeLock.subscribe(({ isScreenKeptOn }) => lockStates.push(isScreenKeptOn))

  await recordAudio(recorder, 40)

  expect(lockStates).toEqual([true, false])
})

it('updates only the meter on a progress tick', async () => {
  const { recorder } = await createTestRecorder()
  await recorder.startRecording()
  const initialState = recorder.store.getState()

  await jest.advanceTimersByTimeAsync(1000)

  expect(recorder.meterStore.getState().levels).toHaveLength(10)
  expect(recorder.store.getState()).toBe(initialState)
})

describe('after a full disk failed the stop of a five-second clip', () => {
  let context

  beforeEach(async () => {
    context = await createTestRecorder()
    await recordAudio(context.recorder, 5)
    context.disk.setState({ isFull: true })
    await context.recorder.stopRecording('user')
  })

  async function freeSpaceInBackground() {
    context.appLifecycle.enterBackground()
    context.disk.setState({ isFull: false })
    context.appLifecycle.enterForeground()
    await jest.advanceTimersByTimeAsync(0)
  }

  it('recovers the clip on a retry', async () => {
    context.disk.setState({ isFull: false })

    await context.recorder.retryStop()

    expect(context.recorder.store.getState().draft.durationSec).toBe(5)
  })

  it('still names the cause when a retry fails', async () => {
    await context.recorder.retryStop()

    expect(context.recorder.store.getState().failure.isStorageFull).toBe(true)
  })

  it('lists the clip when the Recorder closes without a retry', async () => {
    context.disk.setState({ isFull: false })

    context.closeRecorder()
    await jest.advanceTimersByTimeAsync(0)

    expect(context.getDraftDurations()).toEqual([5])
  })

  it('lists the clip on a return to the foreground', async () => {
    await freeSpaceInBackground()

    expect(context.getDraftDurations()).toEqual([5])
  })

  it('shows the clip on a retry after it has been listed', async () => {
    await freeSpaceInBackground()

    await context.recorder.retryStop()

    expect(context.recorder.store.getState().draft.durationSec).toBe(5)
  })
})

describe('recording again after a five-second clip', () => {
  let context

  beforeEach(async () => {
    context = await createTestRecorder()
    await recordAudio(context.recorder, 5)
    await context.recorder.stopRecording('user')
  })

  it('replaces the clip once the new one exists', async () => {
    await recordAudio(context.recorder, 2)

    await context.recorder.stopRecording('user')

    expect(context.getDraftDurations()).toEqual([2])
  })

  it.each(['startRecording', 'stopRecording'])(
    'keeps the clip when %s fails',
    async (operation) => {
      context.microphoneRecorder.failNextCall(operation)

      await recordAudio(context.recorder, 2)
      await context.recorder.stopRecording('user')

      expect(context.getDraftDurations()).toEqual([5])
    }
  )

  it.each(['stopRecording', 'discardRecording'])(
    'deletes nothing when a failed %s recovers other audio',
    async (operation) => {
      await recordAudio(context.recorder, 2)
      const bytes = createAudioBytes({ durationSec: 9 })
      context.fileStorage.writeFile('drafts/other.m4a', bytes)
      context.microphoneRecorder.failNextCall('stopRecording')

      await context.recorder[operation]('user')

      expect(context.getDraftDurations()).toEqual([9, 5])
    }
  )

  it('keeps both clips when the new one is cut short', async () => {
    await recordAudio(context.recorder, 2)

    await context.recorder.stopRecording('call')

    expect(context.getDraftDurations()).toEqual([2, 5])
  })

  it('discards only the recording in progress', async () => {
    await recordAudio(context.recorder, 2)

    await context.recorder.discardRecording()

    expect(context.getDraftDurations()).toEqual([5])
  })
})
