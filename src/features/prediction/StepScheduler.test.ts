import { StepScheduler } from './StepScheduler'

let scheduler
let log

/** Each item takes 1 ms. */
function* appendItems(items) {
  for (const item of items) {
    log.push(item)
    jest.setSystemTime(Date.now() + 1)
    yield
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  scheduler = new StepScheduler()
  log = []
})

afterEach(() => jest.useRealTimers())

it('returns to the event loop when a step has used its time', () => {
  scheduler.runTask('task', appendItems('abcdef'))

  jest.runOnlyPendingTimers()

  expect(log.join('')).toBe('abcde')
})

it('alternates between tasks', () => {
  scheduler.runTask('letters', appendItems('ab'))
  scheduler.runTask('digits', appendItems('12'))

  jest.runAllTimers()

  expect(log).toEqual(['a', '1', 'b', '2'])
})

it('resolves a replaced task when its replacement finishes', async () => {
  const result = scheduler
    .runTask('task', appendItems('ab'))
    .then(() => log.join(''))
  scheduler.runTask('task', appendItems('12345'))

  await jest.runAllTimersAsync()

  await expect(result).resolves.toBe('12345')
})

it('rejects a failed task and continues the others', async () => {
  const failure = scheduler.runTask('invalid', appendItems(null))
  scheduler.runTask('valid', appendItems('abc'))

  jest.runAllTimers()

  await expect(failure).rejects.toThrow(TypeError)
  expect(log).toEqual(['a', 'b', 'c'])
})

it('cancels and resolves pending tasks on dispose', async () => {
  const completion = scheduler.runTask('task', appendItems('ab'))

  scheduler.dispose()
  await completion

  expect(jest.getTimerCount()).toBe(0)
})

it('starts no task after dispose', async () => {
  scheduler.dispose()

  await scheduler.runTask('task', appendItems('ab'))

  expect(jest.getTimerCount()).toBe(0)
})
