import { fireEvent, screen } from '@testing-library/react-native'
import { fillField, pressButton } from '@dev/testing/appActions'
import { renderTyping } from '@dev/testing/settingsActions'
import { sendLine } from '@dev/testing/talkActions'

jest.useFakeTimers()

const pronunciations = [
  { word: 'Niamh', spokenText: 'Neev' },
  { word: 'O’Shea', spokenText: 'Oh Shay' },
]

async function fillEditor(buttonName, word, spokenText) {
  const app = await renderTyping({ pronunciations })
  await pressButton(buttonName)
  await fillField('Word or name', word)
  await fillField('How to say it', spokenText)
  return app
}

function getListedWords() {
  return screen
    .getAllByLabelText(/^Edit /)
    .map((button) => button.props.accessibilityLabel.replace('Edit ', ''))
}

it('applies a new pronunciation to speech after a restart', async () => {
  const app = await fillEditor('Add a word', ' Siobhan ', 'Shiv-awn ')

  await pressButton('Save')
  await app.restartApp()
  await sendLine('Ask Siobhan.')

  expect(app.services.speechSynthesizer.spokenTexts).toEqual(['Ask Shiv-awn.'])
})

it('removes an unpaired surrogate from a pasted word', async () => {
  await fillEditor('Add a word', 'Siobhan\ud83d', 'Shiv-awn')

  await pressButton('Save')

  expect(getListedWords()).toContain('Siobhan')
})

it('previews the spoken text without applying saved entries to it', async () => {
  const { services } = await fillEditor('Add a word', 'NB', 'Niamh Byrne')

  await pressButton('Preview')

  expect(services.speechSynthesizer.spokenTexts).toEqual(['Niamh Byrne'])
})

it('removes the previous entry when the word is renamed', async () => {
  await fillEditor('Edit Niamh', 'Neve', 'Neev')

  await pressButton('Save')

  expect(getListedWords().sort()).toEqual(['Neve', 'O’Shea'])
})

it('keeps the entry when only the case of its word changes', async () => {
  await fillEditor('Edit Niamh', 'NIAMH', 'Nee-av')

  await pressButton('Save')

  expect(getListedWords().sort()).toEqual(['NIAMH', 'O’Shea'])
})

it('asks before replacing a word that differs in case and apostrophe', async () => {
  await fillEditor('Add a word', "o'shea", 'Oh Shee')

  await pressButton('Save')

  expect(screen.getByText('Replace “O’Shea”?')).toBeOnTheScreen()
})

it('leaves one entry after a confirmed rename to an existing word', async () => {
  await fillEditor('Edit Niamh', 'O’Shea', 'Oh Shee')

  await pressButton('Save')
  await pressButton('Replace')

  expect(getListedWords()).toEqual(['O’Shea'])
  expect(screen.getByText('Oh Shee')).toBeOnTheScreen()
})

it('shows an error beside each blank field', async () => {
  await fillEditor('Add a word', ' ', '')

  await pressButton('Save')

  expect(screen.getByText('Type the word as you write it.')).toBeOnTheScreen()
  expect(screen.getByText('Type how it should sound.')).toBeOnTheScreen()
})

it('rejects text over the limit', async () => {
  await fillEditor('Add a word', 'Siobhan', 'a'.repeat(81))

  await pressButton('Save')

  expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen()
})

it('asks before discarding unsaved input', async () => {
  await fillEditor('Add a word', 'Siobhan', '')

  await pressButton('Close')

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

it('closes only the editor on a double press of Save', async () => {
  await fillEditor('Add a word', 'Siobhan', 'Shiv-awn')

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await pressButton('Save')

  expect(screen.getByRole('button', { name: 'Add a word' })).toBeOnTheScreen()
})
