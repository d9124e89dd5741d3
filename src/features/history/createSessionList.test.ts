import { createNumberedSessions } from '@dev/sample-data/sampleHistory'
import { startPremiumRuntime } from '@dev/testing/historyActions'
import { createSessionList, SESSION_PAGE_SIZE } from './createSessionList'

const SEEDS = createNumberedSessions(SESSION_PAGE_SIZE * 2)

async function loadList(seeds = SEEDS) {
  const { history } = await startPremiumRuntime({ history: seeds })
  const list = createSessionList(history)
  await list.refreshSessions()
  return list
}

function getExcerpts(list) {
  return list.store.getState().sessions.map(({ excerpt }) => excerpt)
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('loads one page at first', async () => {
  expect(getExcerpts(await loadList())).toHaveLength(SESSION_PAGE_SIZE)
})

it('appends each session once when two pages are requested together', async () => {
  const list = await loadList()

  await Promise.all([list.loadNextPage(), list.loadNextPage()])

  expect(getExcerpts(list)).toEqual(SEEDS.map(({ lines }) => lines[0]))
})

it('pages through sessions that share a start time', async () => {
  const list = await loadList(SEEDS.map((seed) => ({ ...seed, ageMinutes: 5 })))

  await list.loadNextPage()

  expect(new Set(getExcerpts(list)).size).toBe(SEEDS.length)
})

it('keeps the loaded pages on refresh', async () => {
  const list = await loadList()
  await list.loadNextPage()

  await list.refreshSessions()

  expect(getExcerpts(list)).toHaveLength(SEEDS.length)
})
