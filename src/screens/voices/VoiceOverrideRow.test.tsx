import { screen } from '@testing-library/react-native'
import { fillField, pressButton, pressRadio } from '@dev/testing/appActions'
import { renderLibrary } from '@dev/testing/libraryActions'
import { FREE_VOICE, TEST_VOICES } from '@dev/testing/voiceActions'

jest.useFakeTimers()

async function renderPicker() {
  const app = await renderLibrary({
    speechSynthesizer: { voices: TEST_VOICES },
  })
  await pressButton('New phrase')
  await fillField('What to say', 'Good morning')
  await pressButton(/My usual voice/)
  return app
}

describe('VoiceOverrideRow', () => {
  it('saves the picked voice with the phrase', async () => {
    const { services } = await renderPicker()
    await pressRadio(/^Samantha/)
    await pressButton('Save')

    await pressButton('Play Good morning')

    expect(services.speechSynthesizer.utterances).toMatchObject([
      { voiceId: FREE_VOICE.id },
    ])
  })

  it('removes the override', async () => {
    await renderPicker()
    await pressRadio(/^Samantha/)
    await pressButton(/Samantha/)

    await pressRadio(/^My usual voice/)

    expect(screen.getByText('My usual voice')).toBeOnTheScreen()
    expect(screen.queryByText(/Samantha/)).toBeNull()
  })

  it('returns from a purchase with the locked voice and the typed text', async () => {
    await renderPicker()
    await pressRadio(/^Ava/)

    await pressButton('Purchase')
    await pressButton('OK')

    expect(screen.getByText('Ava · United States')).toBeOnTheScreen()
    expect(screen.getByLabelText('What to say')).toHaveDisplayValue(
      'Good morning'
    )
  })
})
