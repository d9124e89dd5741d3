import { fireEvent, screen } from '@testing-library/react-native'
import { advanceTime, pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import { fillDraft, getDraftInput } from '@dev/testing/talkActions'

beforeEach(() => jest.useFakeTimers())

it('ignores a repeated tap that lands on the next suggestion', async () => {
  await renderApp()
  fireEvent(getDraftInput(), 'focus')
  await fillDraft('Than')
  await advanceTime(1000)

  fireEvent.press(screen.getByRole('button', { name: 'Insert Thank' }))
  await pressButton('Insert you')

  expect(getDraftInput()).toHaveDisplayValue('Thank ')
})
