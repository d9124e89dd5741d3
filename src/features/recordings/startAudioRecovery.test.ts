import { createAudioBytes } from '@dev/fakes/audio/syntheticAudio'
import { simulateProcessExit } from '@dev/fakes/simulateProcessExit'
import { createSeededServices } from '@dev/sample-data/createSeededServices'
import { startTestRuntime } from '@dev/testing/startTestRuntime'

const SAVED_PATH = 'recordings/saved.m4a'
const AUDIO_BYTES = createAudioBytes({ durationSec: 7 })

let services
let files
let databaseFile

beforeEach(async () => {
  jest.useRealTimers()
  const recordings = [{ id: 'saved', title: 'Saved' }]
  services = (await createSeededServices({ recordings })).services
  files = services.fileStorage.files
  databaseFile = services.databaseProvider.library
  jest.useFakeTimers()
})

async function launchApp() {
  const { library, recordings } = await startTestRuntime(services)
  await jest.advanceTimersByTimeAsync(0)
  return {
    library,
    recordings,
    rows: library.store.getState().recordings,
    drafts: recordings.drafts.store.getState().drafts,
  }
}

it('offers a recording that a killed process left unfinished', async () => {
  await services.microphoneRecorder.startRecording({ onProgress: jest.fn() })
  await jest.advanceTimersByTimeAsync(3000)
  simulateProcessExit(services)

  expect((await launchApp()).drafts).toMatchObject([{ durationSec: 3 }])
})

it.each(['drafts/clip.m4a', 'recordings/orphan.m4a'])(
  'offers %s as a draft',
  async (path) => {
    files.set(path, AUDIO_BYTES)

    expect((await launchApp()).drafts).toMatchObject([{ path, durationSec: 7 }])
  }
)

it('offers a draft that cannot be decoded', async () => {
  files.set('drafts/clip.m4a', new Uint8Array(10))

  expect((await launchApp()).drafts).toMatchObject([{ durationSec: 0 }])
})

it('reads the duration again after the decoder failed once', async () => {
  files.set('drafts/clip.m4a', AUDIO_BYTES)
  jest
    .spyOn(services.audioPlayer, 'getDurationSec')
    .mockRejectedValueOnce(new Error('Decoder unavailable'))
  const { recordings } = await launchApp()

  await recordings.drafts.recoverDrafts()

  expect(recordings.drafts.findDraft('clip').durationSec).toBe(7)
})

it('offers drafts when interrupted recordings cannot be recovered', async () => {
  files.set('drafts/clip.m4a', AUDIO_BYTES)
  services.microphoneRecorder.failAllCalls()

  expect((await launchApp()).drafts).toHaveLength(1)
})

it('keeps the row and its file when a deletion cannot be committed', async () => {
  const { library } = await launchApp()
  databaseFile.failNextCall('executeBatch')
  await expect(library.deleteItem('saved')).rejects.toThrow()

  expect((await launchApp()).rows).toMatchObject([{ mediaState: 'available' }])
})

it('removes the file that a deletion left behind', async () => {
  const { library } = await launchApp()
  services.fileStorage.failNextCall('deleteFile')
  await library.deleteItem('saved')

  await launchApp()

  expect(files.size).toBe(0)
})

it('marks a row without its file as missing, with nothing to sync', async () => {
  const [savedRow] = (await launchApp()).rows
  const database = await databaseFile.openDatabase()
  await database.executeQuery({ sql: 'DELETE FROM sync_outbox' })
  files.delete(SAVED_PATH)

  const { rows } = await launchApp()

  expect(rows).toEqual([{ ...savedRow, mediaState: 'missing' }])
  expect(
    await database.executeQuery({ sql: 'SELECT * FROM sync_outbox' })
  ).toEqual([])
})

it('marks a missing row as available when its file returns', async () => {
  files.delete(SAVED_PATH)
  await launchApp()
  files.set(SAVED_PATH, AUDIO_BYTES)

  expect((await launchApp()).rows).toMatchObject([{ mediaState: 'available' }])
})

it('leaves a downloading row to sync', async () => {
  const row = { id: 'saved', title: 'Saved', mediaState: 'downloading' }
  await createSeededServices({ services, recordings: [row] })
  files.delete(SAVED_PATH)

  expect((await launchApp()).rows).toMatchObject([row])
})

it('changes no row when the directory cannot be listed', async () => {
  services.fileStorage.failAllCalls('listFiles')

  expect((await launchApp()).rows).toMatchObject([{ mediaState: 'available' }])
})

it('deletes nothing when the database does not open', async () => {
  files.set('temporary/stale.import', AUDIO_BYTES)
  databaseFile.failAllCalls()

  await launchApp()

  expect([...files.keys()]).toEqual([SAVED_PATH, 'temporary/stale.import'])
})

it('removes only the temporary files that existed at launch', async () => {
  files.set('temporary/stale.import', AUDIO_BYTES)
  databaseFile.failAllCalls()
  const { library } = await launchApp()
  files.set('temporary/current.import', AUDIO_BYTES)

  databaseFile.clearFaults()
  await library.loadItems()
  await jest.advanceTimersByTimeAsync(0)

  expect([...files.keys()]).toEqual([SAVED_PATH, 'temporary/current.import'])
})
