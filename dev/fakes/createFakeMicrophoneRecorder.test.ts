import { createFakeServices } from './createFakeServices'
import { simulateProcessExit } from './simulateProcessExit'

jest.useFakeTimers()

async function recordAudio(durationMs: number) {
  const services = createFakeServices()
  await services.microphoneRecorder.startRecording({
    onProgress: jest.fn(),
    onInterruption: jest.fn(),
  })
  jest.advanceTimersByTime(durationMs)
  return services
}

it('writes a clip whose duration the player reads', async () => {
  const { microphoneRecorder, audioPlayer } = await recordAudio(3000)

  const { path } = await microphoneRecorder.stopRecording()

  expect(await audioPlayer.getDurationSec(path)).toBe(3)
})

it('ends the clip at an interruption', async () => {
  const { microphoneRecorder } = await recordAudio(3000)

  microphoneRecorder.emitInterruption()
  jest.advanceTimersByTime(5000)

  expect(await microphoneRecorder.stopRecording()).toMatchObject({
    durationSec: 3,
  })
})

it('recovers the audio of a killed process as a draft', async () => {
  const services = await recordAudio(3000)
  simulateProcessExit(services)

  await services.microphoneRecorder.recoverInterruptedRecordings()

  expect(await services.fileStorage.listFiles('drafts')).toHaveLength(1)
})
