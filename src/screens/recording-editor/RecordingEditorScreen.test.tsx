import { fireEvent, screen } from '@testing-library/react-native'
import { createNumberedRecordings } from '@dev/sample-data/sampleData'
import { fillField, pressButton } from '@dev/testing/appActions'
import { renderLibrary } from '@dev/testing/libraryActions'

jest.useFakeTimers()

beforeEach(async () => {
  const recordings = [
    { title: 'Story', durationSec: 90 },
    ...createNumberedRecordings(5),
  ]
  await renderLibrary({ recordings }, 'Recordings')
  await pressButton('Edit Story')
})

it('edits a recording that is over the free limits', async () => {
  await fillField('Title', 'Bedtime')
  fireEvent.press(screen.getByRole('radio', { name: 'Goodbye' }))
  fireEvent(screen.getByRole('switch'), 'valueChange', true)

  await pressButton('Save')

  expect(screen.getByLabelText('Remove from favourites: Bedtime')).toBeEnabled()
  expect(screen.getByText('Goodbye')).toBeOnTheScreen()
})

it('refuses a blank title', async () => {
  await fillField('Title', ' ')

  await pressButton('Save')

  expect(screen.getByText('Give this recording a title.')).toBeVisible()
})

it('deletes the recording after a confirmation', async () => {
  await pressButton('Delete recording')
  await pressButton('Delete')

  expect(screen.getByText('5 of 5 free recordings')).toBeVisible()
})
