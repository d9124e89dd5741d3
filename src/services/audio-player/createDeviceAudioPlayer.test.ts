import {
  emitToSubscription,
  nativeAudioApi,
} from '@dev/native-mocks/nativeAudioApi'
import {
  nativeSession,
  resetNativeSession,
} from '@dev/native-mocks/nativeCallAudio'
import { disk, resetDisk, seedFile } from '@dev/native-mocks/nativeFileSystem'
import { createAudioSession } from '@/services/audio-output/createAudioSession'
import { createDeviceAudioPlayer } from './createDeviceAudioPlayer'

let contexts
let sources
let player
let canStartDriver

/** A test file lasts one second per byte. */
function createNativeSource({ source, volume }) {
  const node = {
    source,
    volume,
    duration: disk.files.get(source)?.length ?? 0,
    state: 'unscheduled',
    connect: jest.fn(),
    disconnect: jest.fn(),
    start: () => (node.state = 'playing'),
    stop: () => (node.state = 'stopped'),
  }
  sources.push(node)
  return node
}

function createNativeContext() {
  const context = {
    state: 'suspended',
    isDisconnected: false,
    destination: {},
    createFileSource: createNativeSource,
    resume: async () => {
      if (context.isDisconnected || !canStartDriver)
        throw new Error('Failed to resume audio context.')
      context.state = 'running'
    },
    suspend: async () => (context.state = 'suspended'),
    close: async () => (context.state = 'closed'),
  }
  contexts.push(context)
  return context
}

/** Runs no delayed timer, as when Android's dialler is in front. */
function flushPromises() {
  return jest.advanceTimersByTimeAsync(0)
}

function requestPlayback(overrides = {}) {
  const events = []
  player.playFile(
    { path: 'recordings/a.m4a', volume: 1, delivery: 'local', ...overrides },
    {
      onStart: () => events.push('start'),
      onFinish: () => events.push('finish'),
      onError: (failure) => events.push(failure),
    }
  )
  return events
}

async function playFile(overrides = {}) {
  const events = requestPlayback(overrides)
  await flushPromises()
  return events
}

async function endSource(index) {
  emitToSubscription(sources[index].onEnded)
  await flushPromises()
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.doMock('react-native-worklets', () => ({
    createWorkletRuntime: () => ({}),
  }))
  resetDisk()
  resetNativeSession()
  seedFile('/audio/recordings/a.m4a', [1, 2, 3])
  seedFile('/audio/recordings/unreadable.mp3', [])
  contexts = []
  sources = []
  canStartDriver = true
  nativeAudioApi.createContext = createNativeContext
  nativeAudioApi.probeDuration = (path) => disk.files.get(path)?.length || null
  player = createDeviceAudioPlayer(createAudioSession())
})
afterEach(() => jest.useRealTimers())

it('streams the file from its path at the given volume', async () => {
  await playFile({ volume: 0.4 })
  expect(sources).toMatchObject([
    { source: '/audio/recordings/a.m4a', volume: 0.4, state: 'playing' },
  ])
})

it('finishes on the native event, without a timer', async () => {
  const events = await playFile()
  await endSource(0)
  expect(events).toEqual(['start', 'finish'])
})

it('suspends the engine after the file', async () => {
  await playFile()
  expect(contexts[0].state).toBe('running')
  await endSource(0)
  expect(contexts[0].state).toBe('suspended')
})

it.each([
  ['injection', 'injection'],
  ['uplink', 'playback'],
])(
  'plays %s delivery in the native %s session',
  async (delivery, expectedMode) => {
    await playFile({ delivery })
    expect(nativeSession.mode).toBe(expectedMode)
    expect(nativeAudioApi.isManagingSession).toBe(false)
  }
)

it('reports a missing file', async () => {
  expect(await playFile({ path: 'recordings/b.m4a' })).toEqual(['fileMissing'])
})

it('reports an unreadable file and suspends the engine', async () => {
  const events = await playFile({ path: 'recordings/unreadable.mp3' })
  expect(events).toEqual(['fileUnreadable'])
  expect(contexts[0].state).toBe('suspended')
})

it('reports a refused audio session', async () => {
  nativeSession.canActivate = false
  expect(await playFile()).toEqual(['audioUnavailable'])
})

it('reports a driver that cannot start', async () => {
  canStartDriver = false
  expect(await playFile()).toEqual(['audioUnavailable'])
})

it('replaces a context whose output was disconnected while idle', async () => {
  await playFile()
  await endSource(0)
  contexts[0].isDisconnected = true

  expect(await playFile()).toEqual(['start'])
  expect(contexts).toMatchObject([{ state: 'closed' }, { state: 'running' }])
})

it('never starts a file that is stopped while it opens', async () => {
  const events = requestPlayback()
  player.stopFile()
  await flushPromises()
  expect([sources, events]).toEqual([[], []])
})

it('keeps the next file playing when a stopped one ends late', async () => {
  const firstEvents = await playFile()
  player.stopFile()
  const secondEvents = await playFile()

  await endSource(0)

  expect([firstEvents, secondEvents]).toEqual([['start'], ['start']])
  expect(sources).toMatchObject([{ state: 'stopped' }, { state: 'playing' }])
  expect(contexts).toMatchObject([{ state: 'running' }])
})

it('suspends an interrupted engine that never confirms the stop', async () => {
  await playFile()
  player.stopFile()
  await jest.runAllTimersAsync()
  expect(contexts[0].state).toBe('suspended')
})

it('reads a duration without starting the engine', async () => {
  expect(await player.getDurationSec('recordings/a.m4a')).toBe(3)
  expect(contexts).toEqual([])
})

it('rejects the duration of an unreadable file', async () => {
  await expect(
    player.getDurationSec('recordings/unreadable.mp3')
  ).rejects.toThrow('unavailable')
})
