import { createFakeServices } from '@dev/fakes/createFakeServices'
import { startTestRuntime } from '@dev/testing/startTestRuntime'
import { getCallPhase } from './CallState'
import { INACTIVITY_TIMEOUT_MS } from './startInactivityTimeout'

async function startCalls(options = {}) {
  const runtime = await startTestRuntime(createFakeServices(options))
  const { calls, playback, services } = runtime
  jest.useFakeTimers()
  const pressButton = (action) => {
    jest.advanceTimersByTime(1000)
    action()
  }
  return {
    ...runtime,
    ...services,
    getPhase: () => getCallPhase(calls.store.getState()),
    getLines: () => playback.transcript.store.getState().lines,
    sendText: (text) => playback.enqueueLine({ kind: 'typed', text }),
    pressJoin: () => pressButton(calls.joinCall),
    pressLeave: () => pressButton(calls.leaveCall),
  }
}

async function startJoinedCall(options = {}) {
  const app = await startCalls(options)
  app.callObserver.connectCall()
  app.pressJoin()
  return app
}

afterEach(() => jest.useRealTimers())

describe('detection', () => {
  it('ignores a ringing call', async () => {
    const app = await startCalls()

    app.callObserver.ringCall()

    expect(app.getPhase()).toBe('idle')
  })

  it('joins a detected call before speaking in it', async () => {
    const app = await startCalls({
      callAudio: { injectionPermission: 'granted' },
    })
    app.callObserver.connectCall()

    app.sendText('Hello')

    expect(app.getPhase()).toBe('joined')
    expect(app.speechSynthesizer.utterances[0].delivery).toBe('injection')
  })

  it('records each transition as a breadcrumb', async () => {
    const app = await startJoinedCall()

    app.callObserver.endCall()

    expect(app.crashReporter.breadcrumbs).toEqual([
      'detected',
      'joined',
      'ended',
      'idle',
    ])
  })
})

describe('a joined call', () => {
  it('stops playback when it ends', async () => {
    const app = await startJoinedCall()
    app.sendText('My PIN follows')

    app.callObserver.endCall()

    expect(app.getLines()).toMatchObject([{ status: 'stopped' }])
  })

  it('survives a hold', async () => {
    const app = await startJoinedCall()

    app.callObserver.holdCall()

    expect(app.getPhase()).toBe('joined')
  })

  it('survives a second call that only rings', async () => {
    const app = await startJoinedCall()

    app.callObserver.ringCall()

    expect(app.getPhase()).toBe('joined')
  })

  it('ends when a different call connects', async () => {
    const app = await startJoinedCall()

    app.callObserver.connectCall()

    expect(app.getPhase()).toBe('detected')
  })

  it('is not left by a repeated tap on Join', async () => {
    const app = await startJoinedCall()

    app.calls.leaveCall()

    expect(app.getPhase()).toBe('joined')
  })

  it('keeps the screen on until it ends', async () => {
    const app = await startJoinedCall()
    expect(app.wakeLock.getState().isScreenKeptOn).toBe(true)

    app.callObserver.endCall()

    expect(app.wakeLock.getState().isScreenKeptOn).toBe(false)
  })

  it('allows background playback until it ends', async () => {
    const app = await startJoinedCall()
    expect(app.callAudio.getState().isBackgroundPlaybackEnabled).toBe(true)

    app.callObserver.endCall()

    expect(app.callAudio.getState().isBackgroundPlaybackEnabled).toBe(false)
  })

  it.each([
    ['ios', 'granted', 'injection'],
    ['ios', 'denied', 'uplink'],
    ['ios', 'unsupported', 'uplink'],
    ['android', 'unsupported', 'local'],
  ])(
    'on %s with injection %s delivers by %s',
    async (platform, injectionPermission, expectedDelivery) => {
      const app = await startJoinedCall({
        platform,
        callAudio: { injectionPermission },
      })

      app.sendText('Hello')

      expect(app.speechSynthesizer.utterances[0].delivery).toBe(
        expectedDelivery
      )
    }
  )
})

describe('the transcript', () => {
  it('starts empty on Join', async () => {
    const app = await startCalls()
    app.sendText('Testing')
    app.speechSynthesizer.emitFinish()

    app.pressJoin()

    expect(app.getLines()).toEqual([])
  })

  it('is kept when the same call is joined again', async () => {
    const app = await startJoinedCall()
    app.sendText('Hello')
    app.pressLeave()

    app.pressJoin()

    expect(app.getLines()).toHaveLength(1)
  })
})

describe('a session joined with no detected call', () => {
  it('ends with a call that is detected later', async () => {
    const app = await startCalls()
    app.pressJoin()
    app.callObserver.connectCall()
    expect(app.getPhase()).toBe('joined')

    app.callObserver.endCall()

    expect(app.getPhase()).toBe('idle')
  })

  it('ends after the inactivity timeout', async () => {
    const app = await startCalls()
    app.pressJoin()

    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS)

    expect(app.getPhase()).toBe('idle')
  })

  it('restarts the inactivity timeout after each line', async () => {
    const app = await startCalls()
    app.pressJoin()
    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1)
    app.sendText('Still here')
    app.speechSynthesizer.emitFinish()

    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1)

    expect(app.getPhase()).toBe('joined')
  })
})

describe('Auto-Join', () => {
  it.each([
    [true, 'joined'],
    [false, 'detected'],
  ])('with isPremium=%s leaves a call %s', async (isPremium, expectedPhase) => {
    const app = await startCalls({ isPremium })
    app.settings.updateSettings({ autoJoin: true })

    app.callObserver.connectCall()

    expect(app.getPhase()).toBe(expectedPhase)
  })

  it('does not rejoin a call that the user has left', async () => {
    const app = await startCalls({ isPremium: true })
    app.settings.updateSettings({ autoJoin: true })
    app.callObserver.connectCall()
    app.pressLeave()

    app.callObserver.repeatEvent()

    expect(app.getPhase()).toBe('detected')
  })
})
