import fc from 'fast-check'
import { getExpectedAudio } from '@dev/testing/sync/simulation/applyEdit'
import { REQUEST_FAULTS } from '@dev/testing/sync/simulation/createRequestQueue'
import {
  DEVICE_COUNT,
  startSimulation,
} from '@dev/testing/sync/simulation/startSimulation'
import {
  getItemTitle,
  getRecordingPath,
} from '@/features/library/itemProperties'

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 40)
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1)
const EVENT_COUNT = 300
const YEAR_MS = 365 * 86_400_000

function createActionArbitrary(weight, type, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }),
  }
}

/** Null in four of five values. */
function createRareArbitrary(arbitrary) {
  return fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, arbitrary)
}

const eventArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  stepLimit: createRareArbitrary(fc.oneof(fc.nat(8), fc.nat(80))),
  action: fc.oneof(
    createActionArbitrary(20, 'deliver', {
      messageIndex: fc.nat(5),
      fault: createRareArbitrary(fc.constantFrom(...REQUEST_FAULTS)),
    }),
    createActionArbitrary(10, 'edit', {
      editType: fc.oneof(
        fc.constantFrom('createPhrase', 'createRecording', 'savePronunciation'),
        fc.constant('renameItem'),
        fc.constant('deleteItem')
      ),
      itemIndex: fc.nat(5),
      clockOffsetMs: fc.constantFrom(0, 1, -60_000, 60_000, -YEAR_MS, YEAR_MS),
    }),
    createActionArbitrary(3, 'startCycle'),
    createActionArbitrary(2, 'completeCycle'),
    createActionArbitrary(2, 'wait', { delayMs: fc.nat(15_000) }),
    createActionArbitrary(1, 'restart'),
    createActionArbitrary(1, 'setOnline', { isOnline: fc.boolean() })
  ),
})

/** Makes the backoff jitter repeatable, with the Park-Miller generator. */
function seedMathRandom(seed) {
  const modulus = 2 ** 31 - 1
  let state = seed
  jest.spyOn(Math, 'random').mockImplementation(() => {
    state = (state * 48_271) % modulus
    return state / modulus
  })
}

function getTitlesById({ appProcess: { library, settings } }) {
  const items = [...library.store.getState().itemsById.values()]
  const { pronunciations } = settings.store.getState()
  return new Map([
    ...items.map((item) => [item.id, getItemTitle(item)]),
    ...pronunciations.map(({ word, spokenText }) => [word, spokenText]),
  ])
}

/** Several versions qualify in a tie, where the order of the pushes decides. */
function getPossibleWinners(versions) {
  const wasDeleted = versions.some(({ title }) => title === null)
  const latestTimestamp = versions
    .filter(({ lacksAudio }) => !(lacksAudio && wasDeleted))
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1)
  return versions.filter(({ updatedAt }) => updatedAt >= latestTimestamp)
}

function expectConvergence({ devices }) {
  const [firstDevice] = devices
  for (const device of devices) {
    const { library, settings, sync } = device.appProcess
    expect(sync.store.getState()).toMatchObject({
      pauseCause: null,
      pendingCount: 0,
    })
    expect(library.store.getState()).toEqual(
      firstDevice.appProcess.library.store.getState()
    )
    expect(settings.getSyncedEntries()).toEqual(
      firstDevice.appProcess.settings.getSyncedEntries()
    )
  }
}

function expectLatestVersions({ devices, savedVersions }) {
  const titlesById = getTitlesById(devices[0])
  for (const id of new Set(savedVersions.map((version) => version.id))) {
    const winners = getPossibleWinners(
      savedVersions.filter((version) => version.id === id)
    )
    expect(winners.map(({ title }) => title)).toContain(
      titlesById.get(id) ?? null
    )
  }
}

function expectIntactAudio({ devices, savedVersions }) {
  for (const { appProcess, services } of devices) {
    for (const recording of appProcess.library.store.getState().recordings) {
      // Audio may be gone only if the user deleted it after every edit that had it.
      const versions = savedVersions.filter(({ id }) => id === recording.id)
      const canAudioBeMissing = getPossibleWinners(versions).some(
        ({ title }) => title === null
      )
      if (canAudioBeMissing && recording.mediaState === 'missing') continue

      const bytes = services.fileStorage.readFile(getRecordingPath(recording))
      expect([...bytes]).toEqual([...getExpectedAudio(recording.id)])
      expect(recording.mediaState).toBe('available')
    }
  }
}

async function expectCorrectOutcome(simulation) {
  await simulation.finishSimulation()
  expectConvergence(simulation)
  expectLatestVersions(simulation)
  expectIntactAudio(simulation)
}

function createEditEvent(deviceIndex, editType, itemIndex, clockOffsetMs) {
  return {
    deviceIndex,
    action: { type: 'edit', editType, itemIndex, clockOffsetMs },
  }
}

function createCycleEvent(deviceIndex, stepLimit) {
  return { deviceIndex, stepLimit, action: { type: 'completeCycle' } }
}

/** Leaves every kind of work for the next cycle of device 0. */
const FULL_CYCLE_SETUP = [
  createEditEvent(0, 'createRecording', 0, 1),
  createEditEvent(0, 'createRecording', 0, 2),
  createCycleEvent(0),
  createCycleEvent(1),
  createEditEvent(1, 'deleteItem', 0, 10),
  createEditEvent(1, 'deleteItem', 0, 10),
  createEditEvent(0, 'renameItem', 0, 20),
  ...['createPhrase', 'createRecording', 'savePronunciation'].flatMap(
    (editType) => [
      createEditEvent(0, editType, 0, 30),
      createEditEvent(1, editType, 1, 30),
    ]
  ),
  createCycleEvent(1),
]

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.restoreAllMocks())

it.each(SEEDS)(
  'converges on the latest versions with seed %d',
  async (seed) => {
    seedMathRandom(seed)
    const events = fc.sample(eventArbitrary, {
      seed,
      numRuns: EVENT_COUNT,
      unbiased: true,
    })
    const simulation = await startSimulation()

    for (const event of events) await simulation.applyEvent(event)

    expect(simulation.savedVersions.length).toBeGreaterThan(10)
    await expectCorrectOutcome(simulation)
  }
)

it('loses nothing when the app is killed at any step of a cycle', async () => {
  let stepLimit = 0
  for (let wasKilled = true; wasKilled; stepLimit += 1) {
    const simulation = await startSimulation()
    for (const event of FULL_CYCLE_SETUP) await simulation.applyEvent(event)

    wasKilled = await simulation.applyEvent(createCycleEvent(0, stepLimit))

    await expectCorrectOutcome(simulation)
  }
  expect(stepLimit).toBeGreaterThan(50)
})
