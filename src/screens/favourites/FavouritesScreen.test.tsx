import { fireEvent, screen } from '@testing-library/react-native'
import { advanceTime, pressButton } from '@dev/testing/appActions'
import { renderLibrary } from '@dev/testing/libraryActions'

jest.useFakeTimers()

async function openFavourites(favourite = true) {
  await renderLibrary({
    phrases: [{ text: 'Item A', favourite }],
    recordings: [{ title: 'Item B', favourite }],
  })
  await pressButton('Order of favourites')
}

it('moves a recording ahead of a phrase', async () => {
  await openFavourites()

  await pressButton('Move up: Item B')

  expect(screen.getByLabelText('Move up: Item B')).toBeDisabled()
  expect(screen.getByLabelText('Move down: Item A')).toBeDisabled()
})

it('does not undo a move on a repeated tap', async () => {
  await openFavourites()

  fireEvent.press(screen.getByLabelText('Move up: Item B'))
  await advanceTime(150)
  await pressButton('Move up: Item A')

  expect(screen.getByLabelText('Move up: Item B')).toBeDisabled()
})

it('explains how to add a first favourite', async () => {
  await openFavourites(false)

  expect(screen.getByText('No favourites yet')).toBeVisible()
})
