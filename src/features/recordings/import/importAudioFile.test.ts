import { createNumberedRecordings } from '@dev/sample-data/sampleData'
import { startSeededRuntime } from '@dev/testing/startTestRuntime'

async function importFile(file, { injectFault, ...options } = {}) {
  const { library, recordings, services } = await startSeededRuntime(options)
  services.filePicker.setNextFile(file)
  injectFault?.(services)
  const result = await recordings.importRecording('Default title')
  return {
    result,
    rows: library.store.getState().recordings,
    paths: [...services.fileStorage.files.keys()],
  }
}

function createExpectedFailure(reason) {
  const failure = expect.objectContaining({ reason })
  return { result: { status: 'failed', failure }, rows: [], paths: [] }
}

it.each(['m4a', 'mp3', 'wav', 'aac'])('imports %s', async (audioFormat) => {
  const { rows, paths } = await importFile({
    name: `MEMO.${audioFormat.toUpperCase()}`,
    durationSec: 12,
  })

  expect(rows).toMatchObject([
    { title: 'MEMO', audioFormat, durationSec: 12, source: 'imported' },
  ])
  expect(paths).toEqual([`recordings/${rows[0].id}.${audioFormat}`])
})

it('imports a file with no name, size or type', async () => {
  const file = { name: null, format: 'wav', isSizeReported: false }

  expect((await importFile(file)).rows).toMatchObject([
    { title: 'Default title', audioFormat: 'wav' },
  ])
})

it.each([
  ['exactly 20 MB', { sizeBytes: 20_000_000 }, false],
  ['30 seconds plus encoder padding', { durationSec: 30.04 }, false],
  ['ten minutes with Premium', { durationSec: 600 }, true],
])('accepts %s', async (_kind, file, isPremium) => {
  const { rows } = await importFile({ name: 'a.mp3', ...file }, { isPremium })

  expect(rows).toHaveLength(1)
})

it('reports a cancelled picker', async () => {
  expect((await importFile(null)).result).toEqual({ status: 'cancelled' })
})

it.each([
  ['tooLarge', { name: 'a.wav', sizeBytes: 20_000_001 }],
  ['tooLarge', { name: 'a.wav', sizeBytes: 20_000_001, isSizeReported: false }],
  ['tooLong', { name: 'a.mp3', durationSec: 30.5 }],
  ['empty', { name: 'a.mp3', durationSec: 0 }],
  ['empty', { name: 'a.mp3', bytes: new Uint8Array() }],
  ['unreadable', { name: 'a.mp3', bytes: Buffer.from('Not audio') }],
  ['unreadable', { name: 'a.mp3', durationSec: Infinity }],
  ['unsupportedFormat', { name: 'a.ogg', bytes: Buffer.from('OggS') }],
])('rejects with %s and stores nothing (%#)', async (reason, file) => {
  expect(await importFile(file)).toEqual(createExpectedFailure(reason))
})

it('rejects a reported size without copying the file', async () => {
  const { result } = await importFile(
    { name: 'a.wav', sizeBytes: 25_000_000 },
    { injectFault: (fakes) => fakes.filePicker.failAllCalls('copyPickedFile') }
  )

  expect(result.failure).toEqual({ reason: 'tooLarge', sizeBytes: 25_000_000 })
})

it.each([
  ['filePicker', 'pickAudioFile', 1, 'pickerFailed'],
  ['filePicker', 'copyPickedFile', 1, 'copyFailed'],
  ['fileStorage', 'getSizeBytes', 1, 'saveFailed'],
  ['fileStorage', 'readBytes', 1, 'saveFailed'],
  ['fileStorage', 'moveFile', 1, 'saveFailed'],
  ['fileStorage', 'computeSha256', 1, 'saveFailed'],
  ['fileStorage', 'moveFile', 2, 'saveFailed'],
  ['library', 'executeBatch', 1, 'saveFailed'],
])(
  'stores nothing when %s.%s call %d fails',
  async (serviceName, operation, callNumber, reason) => {
    const injectFault = (services) => {
      const fakes = { ...services, ...services.databaseProvider }
      fakes[serviceName].failNthCall(callNumber, operation)
    }

    expect(await importFile({ name: 'a.m4a' }, { injectFault })).toEqual(
      createExpectedFailure(reason)
    )
  }
)

it('reports a full disk', async () => {
  expect(
    await importFile({ name: 'a.m4a' }, { disk: { isFull: true } })
  ).toEqual(createExpectedFailure('storageFull'))
})

it('refuses a sixth recording on the free plan', async () => {
  const { result, paths } = await importFile(
    { name: 'a.m4a' },
    { recordings: createNumberedRecordings(5) }
  )

  expect(result.failure).toEqual({ reason: 'limitExceeded' })
  expect(paths).toHaveLength(5)
})
