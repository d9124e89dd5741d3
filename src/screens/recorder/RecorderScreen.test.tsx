import { fireEvent, screen } from '@testing-library/react-native'
import { createAudioBytes } from '@dev/fakes/audio/syntheticAudio'
import { createNumberedRecordings } from '@dev/sample-data/sampleData'
import { advanceTime, fillField, pressButton } from '@dev/testing/appActions'
import { renderLibrary } from '@dev/testing/libraryActions'

jest.useFakeTimers()

async function openRecorder(options) {
  const app = await renderLibrary(options, 'Recordings')
  await pressButton('New recording')
  return app
}

async function recordClip() {
  const { services } = await openRecorder()
  await pressButton('Record')
  await pressButton('Stop recording')
  return services
}

describe('after 40 seconds on the free plan', () => {
  beforeEach(async () => {
    await openRecorder({ microphoneRecorder: { overshootSec: 0.4 } })
    await pressButton('Record')
    await advanceTime(40_000)
  })

  it('has stopped at 30 seconds with a notice', () => {
    expect(screen.getByRole('timer')).toHaveTextContent('0:30')
    expect(screen.getByText(/limit of 30 seconds/)).toBeVisible()
  })

  it('saves the clip although the recorder overshot', async () => {
    await fillField('Title', 'Good night')

    await pressButton('Save')

    expect(screen.getByLabelText('Play Good night')).toBeEnabled()
  })
})

it('stops playback before recording', async () => {
  const recordings = [{ title: 'My laugh' }]
  const { services } = await renderLibrary({ recordings }, 'Recordings')
  await pressButton('Play My laugh')
  await pressButton('New recording')

  await pressButton('Record')

  expect(services.audioPlayer.getState().activePlayback).toBeNull()
})

it('keeps recording after a double tap on Record', async () => {
  const { services } = await openRecorder()

  fireEvent.press(screen.getByLabelText('Record'))
  await advanceTime(150)
  await pressButton('Stop recording')

  expect(services.microphoneRecorder.getState().isRecording).toBe(true)
})

it('asks before recording again', async () => {
  const services = await recordClip()

  await pressButton('Record again')

  expect(screen.getByText('Record again?')).toBeOnTheScreen()
  expect(services.microphoneRecorder.getState().isRecording).toBe(false)
})

it('saves on a retry after the phone was full', async () => {
  const services = await recordClip()
  services.disk.setState({ isFull: true })
  await pressButton('Save')
  expect(screen.getByText(/Your phone is full/)).toBeVisible()

  services.disk.setState({ isFull: false })
  await pressButton('Save')

  expect(screen.getByLabelText('Play Recording 1')).toBeEnabled()
})

it('says that the clip is recoverable when the phone is full at stop', async () => {
  const { services } = await openRecorder()
  await pressButton('Record')
  services.disk.setState({ isFull: true })

  await pressButton('Stop recording')

  expect(screen.getByText(/Free some space to recover/)).toBeVisible()
})

it('can keep the clip for later after a failed save', async () => {
  const services = await recordClip()
  services.disk.setState({ isFull: true })
  await pressButton('Save')

  await pressButton('Keep for later')

  expect(screen.getByText(/Unsaved recording/)).toBeOnTheScreen()
})

it.each([
  ['Close', 'Keep it', 1],
  ['Close', 'Discard', 0],
  ['Discard', 'Keep it', 1],
  ['Discard', 'Discard', 0],
])('after %s, then %s, has %d files', async (action, answer, fileCount) => {
  const services = await recordClip()

  await pressButton(action)
  await pressButton(answer)

  expect(services.fileStorage.files.size).toBe(fileCount)
})

it('saves a recording that was in progress when the app was killed', async () => {
  const { restartApp } = await openRecorder()
  await pressButton('Record')
  await advanceTime(7000)

  await restartApp()
  fireEvent.press(screen.getByRole('tab', { name: 'Library' }))
  await advanceTime(0)
  await pressButton(/Unsaved recording \(0:07\)/)
  await pressButton('Save')

  expect(screen.getByLabelText('Play Recording 1')).toBeEnabled()
})

describe('an unsaved recording at the free limit', () => {
  let services

  beforeEach(async () => {
    const bytes = createAudioBytes({ durationSec: 9 })
    const app = await renderLibrary({
      recordings: createNumberedRecordings(5),
      beforeMount: ({ fileStorage }) =>
        fileStorage.writeFile('drafts/clip.m4a', bytes),
    })
    services = app.services
    await pressButton(/Unsaved recording/)
  })

  it('still plays after Save has opened the Paywall', async () => {
    await pressButton('Save')
    await pressButton('Close')

    await pressButton('Play')

    const [{ path }] = services.audioPlayer.playbacks
    expect(services.fileStorage.files.has(path)).toBe(true)
  })

  it('remains after the Recorder closes', async () => {
    await pressButton('Close')

    expect(screen.getByText(/Unsaved recording/)).toBeOnTheScreen()
  })
})

describe('with the microphone denied', () => {
  it('links to Settings', async () => {
    const permissions = { promptResponse: 'denied' }
    const { services } = await openRecorder({ permissions })

    await pressButton('Record')
    await pressButton('Open Settings')

    expect(services.device.getState().openedSystemScreens).toEqual([
      'appSettings',
    ])
  })

  it('offers Record again once access is granted', async () => {
    const permissions = { microphonePermission: 'denied' }
    const { services } = await openRecorder({ permissions })
    expect(screen.getByText('Microphone access is off')).toBeVisible()

    services.permissions.setState({ microphonePermission: 'granted' })
    services.appLifecycle.enterForeground()
    await advanceTime(0)

    expect(screen.getByLabelText('Record')).toBeEnabled()
  })
})

it('explains that it is unavailable during a call', async () => {
  await openRecorder({
    beforeMount: (services) => services.callObserver.connectCall(),
  })

  expect(screen.getByText(/unavailable during a call/)).toBeVisible()
})
