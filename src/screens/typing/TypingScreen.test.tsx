import { act, screen } from '@testing-library/react-native'
import { openTab, pressButton, setSwitch } from '@dev/testing/appActions'
import { renderTyping } from '@dev/testing/settingsActions'

jest.useFakeTimers()

const pronunciations = [{ word: 'Siobhan', spokenText: 'Shiv-awn' }]

it.each([
  ['Suggestions', false],
  ['Speak each sentence', true],
  ['Automatic One moment', true],
])('keeps %s set to %s after a restart', async (name, checked) => {
  const { restartApp } = await renderTyping()

  await setSwitch(name, checked)
  await restartApp()
  await openTab('Settings')
  await pressButton('Typing and pronunciation')

  expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen()
})

it('reports a change that cannot be stored', async () => {
  const { services } = await renderTyping()
  services.keyValueStorage.failNextCall('setItem')

  await setSwitch('Suggestions', false)

  expect(screen.getByText(/could not write/)).toBeOnTheScreen()
})

describe('pronunciation list', () => {
  it('sorts words regardless of case and accents', async () => {
    await renderTyping({
      pronunciations: ['Zoë', 'Éowyn', 'aoife'].map((word) => ({
        word,
        spokenText: 'name',
      })),
    })

    const labels = screen
      .getAllByLabelText(/^Edit /)
      .map((button) => button.props.accessibilityLabel)

    expect(labels).toEqual(['Edit aoife', 'Edit Éowyn', 'Edit Zoë'])
  })

  it('previews the spoken text', async () => {
    const { services } = await renderTyping({ pronunciations })

    await pressButton('Preview Siobhan')

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Shiv-awn'])
  })

  it('disables Preview during a call', async () => {
    const { services } = await renderTyping({ pronunciations })

    await act(async () => services.callObserver.connectCall())

    expect(screen.getByLabelText('Preview Siobhan')).toBeDisabled()
  })

  it('deletes a word after confirmation', async () => {
    await renderTyping({ pronunciations })

    await pressButton('Delete Siobhan')
    await pressButton('Delete')

    expect(screen.getByText('No words yet')).toBeOnTheScreen()
  })

  it('keeps the word when the deletion is cancelled', async () => {
    await renderTyping({ pronunciations })

    await pressButton('Delete Siobhan')
    await pressButton('Cancel')

    expect(screen.getByText('Siobhan')).toBeOnTheScreen()
  })
})
