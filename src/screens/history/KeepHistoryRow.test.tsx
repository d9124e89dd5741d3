import { fireEvent, screen } from '@testing-library/react-native'
import {
  advanceTime,
  openTab,
  pressButton,
  renderTab,
} from '@dev/testing/appActions'

const SAVED_CALLS = [{ lines: ['Saved line'] }]

async function disableHistory(history) {
  await renderTab('Settings', { isPremium: true, history })
  fireEvent(
    screen.getByRole('switch', { name: 'Keep history' }),
    'valueChange',
    false
  )
  await advanceTime(0)
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('deletes the saved calls when the offer is accepted', async () => {
  await disableHistory(SAVED_CALLS)

  await pressButton('Delete')
  await openTab('History')

  expect(
    screen.getByRole('heading', { name: 'History is off' })
  ).toBeOnTheScreen()
})

it('stays off and keeps the saved calls when the offer is declined', async () => {
  await disableHistory(SAVED_CALLS)

  await pressButton('Keep them')
  await openTab('History')

  expect(screen.getByText(/New calls are not being saved/)).toBeOnTheScreen()
  expect(screen.getByText('Saved line')).toBeOnTheScreen()
})

it('makes no offer when no call is saved', async () => {
  await disableHistory([])

  expect(screen.queryByText('Delete saved calls too?')).toBeNull()
})
