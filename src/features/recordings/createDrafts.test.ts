import { createAudioBytes } from '@dev/fakes/audio/syntheticAudio'
import { createNumberedRecordings } from '@dev/sample-data/sampleData'
import { startSeededRuntime } from '@dev/testing/startTestRuntime'

const INPUT = { title: 'Good night', category: 'general', favourite: false }

async function createTestDraft({
  durationSec = 4,
  audioFormat = 'm4a',
  ...options
} = {}) {
  const { library, recordings, services } = await startSeededRuntime(options)
  const bytes = createAudioBytes({ durationSec })
  const path = `drafts/clip.${audioFormat}`
  services.fileStorage.writeFile(path, bytes)
  recordings.drafts.addClip({ path, durationSec })
  return {
    bytes,
    library,
    drafts: recordings.drafts,
    fileStorage: services.fileStorage,
    database: services.databaseProvider.library,
  }
}

it('turns a saved draft into a row and its file', async () => {
  const { drafts, library, fileStorage, bytes } = await createTestDraft()

  await drafts.saveDraft('clip', INPUT)

  expect(library.store.getState().recordings).toMatchObject([INPUT])
  expect([...fileStorage.files]).toEqual([['recordings/clip.m4a', bytes]])
  expect(drafts.store.getState().drafts).toEqual([])
})

it.each([
  ['m4a', 'recorded'],
  ['wav', 'recorded'],
  ['mp3', 'imported'],
])('saves a draft in %s format as %s', async (audioFormat, expectedSource) => {
  const { drafts } = await createTestDraft({ audioFormat })

  const { source } = await drafts.saveDraft('clip', INPUT)

  expect(source).toBe(expectedSource)
})

describe.each([
  ['fileStorage', 'computeSha256'],
  ['fileStorage', 'moveFile'],
  ['database', 'executeBatch'],
])('when %s.%s fails during a save', (serviceName, operation) => {
  async function failSave() {
    const context = await createTestDraft()
    context[serviceName].failNextCall(operation)
    await expect(context.drafts.saveDraft('clip', INPUT)).rejects.toThrow()
    return context
  }

  it('keeps the audio as a draft and writes no row', async () => {
    const { drafts, library, fileStorage, bytes } = await failSave()

    expect(fileStorage.readFile(drafts.findDraft('clip').path)).toEqual(bytes)
    expect(library.store.getState().recordings).toEqual([])
  })

  it('succeeds on a retry', async () => {
    const { drafts, fileStorage, bytes } = await failSave()

    await drafts.saveDraft('clip', INPUT)

    expect([...fileStorage.files]).toEqual([['recordings/clip.m4a', bytes]])
  })
})

it.each([
  ['recordingCount', { recordings: createNumberedRecordings(5) }],
  ['recordingDurationSec', { durationSec: 60 }],
])('keeps a draft that exceeds the free %s', async (limit, options) => {
  const { drafts, fileStorage, bytes } = await createTestDraft(options)

  await expect(drafts.saveDraft('clip', INPUT)).rejects.toMatchObject({ limit })

  expect(fileStorage.readFile(drafts.findDraft('clip').path)).toEqual(bytes)
})

it('does not count a deleted recording toward the limit', async () => {
  const { drafts, library } = await createTestDraft({
    recordings: createNumberedRecordings(5),
  })
  await library.deleteItem(library.store.getState().recordings[0].id)

  await expect(drafts.saveDraft('clip', INPUT)).resolves.toMatchObject(INPUT)
})

it('keeps listing a draft whose file cannot be deleted', async () => {
  const { drafts, fileStorage } = await createTestDraft()
  fileStorage.failNextCall('deleteFile')

  await expect(drafts.discardDraft('clip')).rejects.toThrow()

  expect(drafts.findDraft('clip')).toBeDefined()
})

it('ignores a discard that races with a save', async () => {
  const { drafts, fileStorage } = await createTestDraft()

  await Promise.all([
    drafts.saveDraft('clip', INPUT),
    drafts.discardDraft('clip'),
  ])

  expect(fileStorage.files.has('recordings/clip.m4a')).toBe(true)
})

it('withdraws a draft when sync restores its row', async () => {
  const { drafts, library } = await createTestDraft({
    recordings: createNumberedRecordings(1),
  })
  const row = { ...library.store.getState().recordings[0], id: 'clip' }

  await library.runWrite((writer) => writer.commitChange({ savedItems: [row] }))

  expect(drafts.findDraft('clip')).toBeUndefined()
})
