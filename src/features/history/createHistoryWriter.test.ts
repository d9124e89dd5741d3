import { createNumberedSessions } from '@dev/sample-data/sampleHistory'
import {
  readSessions,
  readStoredTexts,
  speakText,
  startJoinedCall,
  startPremiumRuntime,
} from '@dev/testing/historyActions'

const DELETIONS = [
  [
    'deleteSession',
    ({ calls, history }) =>
      history.deleteSession(calls.store.getState().session.id),
  ],
  ['deleteAllSessions', ({ history }) => history.deleteAllSessions()],
]

function isTextInFile({ services }, text) {
  return Buffer.from(services.databaseProvider.history.getFileBytes()).includes(
    text
  )
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('deletes only the given session', async () => {
  const runtime = await startPremiumRuntime({
    history: createNumberedSessions(2),
  })
  const [session] = await readSessions(runtime)

  await runtime.history.deleteSession(session.id)

  expect(await readStoredTexts(runtime)).toEqual(['Call 2, line 1'])
})

it('removes deleted text that secure_delete did not overwrite', async () => {
  const runtime = await startPremiumRuntime({
    history: createNumberedSessions(2, 100),
  })
  const [session] = await readSessions(runtime)
  const database =
    await runtime.services.databaseProvider.openDatabase('history')
  await database.executeQuery({ sql: 'PRAGMA secure_delete = OFF' })

  await runtime.history.deleteSession(session.id)
  await jest.advanceTimersByTimeAsync(0)

  expect(isTextInFile(runtime, 'Call 1,')).toBe(false)
  expect(isTextInFile(runtime, 'Call 2,')).toBe(true)
})

it('removes the text of a session without waiting for VACUUM', async () => {
  const runtime = await startPremiumRuntime({
    history: [{ lines: ['walnut'] }],
  })
  const [session] = await readSessions(runtime)
  runtime.services.databaseProvider.history.suspendCalls('executeQuery')

  await runtime.history.deleteSession(session.id)

  expect(isTextInFile(runtime, 'walnut')).toBe(false)
})

it('deletes all sessions when the disk is full', async () => {
  const runtime = await startPremiumRuntime({
    history: [{ lines: ['walnut'] }],
    disk: { isFull: true },
  })

  await runtime.history.deleteAllSessions()

  expect(isTextInFile(runtime, 'walnut')).toBe(false)
})

describe('deleteAllSessions with a corrupt file', () => {
  async function deleteCorruptFile() {
    const runtime = await startJoinedCall({
      history: [{ lines: ['walnut'] }],
      beforeMount: ({ databaseProvider: { history } }) =>
        history.setFileBytes(history.getFileBytes().fill(7, 0, 100)),
    })
    await runtime.history.deleteAllSessions()
    return runtime
  }

  it('removes the text', async () => {
    const runtime = await deleteCorruptFile()

    expect(isTextInFile(runtime, 'walnut')).toBe(false)
  })

  it('clears writeFailure', async () => {
    const { history } = await deleteCorruptFile()

    expect(history.store.getState().writeFailure).toBeNull()
  })

  it('resumes storing at the next call', async () => {
    const runtime = await deleteCorruptFile()

    await speakText(runtime, 'Current')
    runtime.services.callObserver.connectCall()
    await speakText(runtime, 'Next')

    expect(await readStoredTexts(runtime)).toEqual(['Next'])
  })
})

describe.each(DELETIONS)('%s during a call', (_name, runDeletion) => {
  it('removes the text from the file', async () => {
    const runtime = await startJoinedCall()
    await speakText(runtime, 'My password is walnut. '.repeat(500))

    await runDeletion(runtime)

    expect(isTextInFile(runtime, 'walnut')).toBe(false)
  })

  it('does not store a line that starts while it runs', async () => {
    const runtime = await startJoinedCall()
    runtime.services.databaseProvider.history.suspendCalls()

    const deletion = runDeletion(runtime)
    await speakText(runtime, 'Late')
    runtime.services.databaseProvider.history.clearFaults()
    await deletion

    expect(await readStoredTexts(runtime)).toEqual([])
  })

  it('includes a line whose write is still queued', async () => {
    const runtime = await startJoinedCall()
    runtime.services.databaseProvider.history.suspendCalls()
    await speakText(runtime, 'Queued')

    const deletion = runDeletion(runtime)
    runtime.services.databaseProvider.history.clearFaults()
    await deletion

    expect(await readStoredTexts(runtime)).toEqual([])
  })

  it('stores nothing more of that call, even after a rejoin', async () => {
    const runtime = await startJoinedCall()
    await speakText(runtime, 'One')

    await runDeletion(runtime)
    await speakText(runtime, 'Two')
    runtime.calls.leaveCall()
    await speakText(runtime, 'Three')
    runtime.services.callObserver.endCall()

    expect(await readSessions(runtime)).toEqual([])
    expect(await readStoredTexts(runtime)).toEqual([])
  })

  it('stores the next call', async () => {
    const runtime = await startJoinedCall()
    await runDeletion(runtime)

    runtime.services.callObserver.connectCall()
    await speakText(runtime, 'Next')

    expect(await readStoredTexts(runtime)).toEqual(['Next'])
  })

  it('stores later lines once keepHistory is turned on again', async () => {
    const runtime = await startJoinedCall()
    await speakText(runtime, 'One')
    runtime.settings.updateSettings({ keepHistory: false })
    await runDeletion(runtime)

    runtime.settings.updateSettings({ keepHistory: true })
    await speakText(runtime, 'Two')

    expect(await readStoredTexts(runtime)).toEqual(['Two'])
  })

  it('keeps storing the call when it fails', async () => {
    const runtime = await startJoinedCall()
    await speakText(runtime, 'One')
    runtime.services.databaseProvider.history.failNextCall()

    await expect(runDeletion(runtime)).rejects.toThrow('Injected failure')
    await speakText(runtime, 'Two')

    expect(await readStoredTexts(runtime)).toEqual(['One', 'Two'])
  })
})
