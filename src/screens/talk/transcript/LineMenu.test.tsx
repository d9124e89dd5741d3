import { screen } from '@testing-library/react-native'
import { pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import { sendLine } from '@dev/testing/talkActions'

async function openLineMenu() {
  const { services } = await renderApp({
    speechSynthesizer: { mode: 'instant' },
  })
  await sendLine('I am Ada.')
  await pressButton('More actions: I am Ada.')
  return services.speechSynthesizer
}

beforeEach(() => jest.useFakeTimers())

it.each([
  ['Repeat', 1],
  ['Repeat slower', 0.7],
])('%s speaks the line at rate %d', async (name, rate) => {
  const synthesizer = await openLineMenu()

  await pressButton(name)

  expect(synthesizer.utterances[1]).toMatchObject({ text: 'I am Ada.', rate })
})

it('spells the chosen word', async () => {
  const synthesizer = await openLineMenu()

  await pressButton('Spell a word')
  await pressButton('Spell Ada')

  expect(synthesizer.spokenTexts[1]).toBe(
    'A as in Alpha, D as in Delta, A as in Alpha'
  )
})

it('opens on its actions again after the word picker is closed', async () => {
  await openLineMenu()
  await pressButton('Spell a word')
  await pressButton('Close')

  await pressButton('More actions: I am Ada.')

  expect(screen.getByText('Repeat slower')).toBeOnTheScreen()
})

it('shows the line in large text', async () => {
  await openLineMenu()

  await pressButton('Show in large text')

  expect(screen.getByTestId('large-text')).toHaveTextContent('I am Ada.')
})

it('flips large text to face the other person', async () => {
  await openLineMenu()
  await pressButton('Show in large text')

  await pressButton('Flip')

  expect(screen.getByTestId('large-text')).toHaveStyle({
    transform: [{ rotate: '180deg' }],
  })
})

it('opens the Phrase editor with the line', async () => {
  await openLineMenu()

  await pressButton('Save as phrase')

  expect(screen.getByDisplayValue('I am Ada.')).toBeOnTheScreen()
})
