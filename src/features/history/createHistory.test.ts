import { readSessions, startPremiumRuntime } from '@dev/testing/historyActions'

const SESSIONS = [
  { lines: ['One', 'Two', { kind: 'recording', text: 'Laugh' }, 'Three'] },
]

it('returns the latest texts oldest first, without recordings', async () => {
  const { history } = await startPremiumRuntime({ history: SESSIONS })

  expect(await history.readRecentTexts(2)).toEqual(['Two', 'Three'])
})

it('reveals only that sessions exist without Premium', async () => {
  const runtime = await startPremiumRuntime({
    isPremium: false,
    history: SESSIONS,
  })

  expect(await runtime.history.hasSessions()).toBe(true)
  expect(await readSessions(runtime)).toEqual([])
  expect(await runtime.history.readRecentTexts(10)).toEqual([])
})
