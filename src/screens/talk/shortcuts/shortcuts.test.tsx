import { fireEvent, screen } from '@testing-library/react-native'
import {
  createNumberedPhrases,
  SAMPLE_LIBRARY,
} from '@dev/sample-data/sampleData'
import { advanceTime, pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'

beforeEach(() => jest.useFakeTimers())

describe('quick replies', () => {
  it.each([
    ['Greeting', 'Hello, this is Alex.'],
    ['No', 'No'],
    ['One moment', 'One moment, please.'],
    ['Goodbye', 'That was a great help.'],
  ])('%s starts with %j', async (name, expectedText) => {
    const { services } = await renderApp(SAMPLE_LIBRARY)
    await advanceTime(0)

    await pressButton(name)

    expect(services.speechSynthesizer.spokenTexts).toEqual([expectedText])
  })

  it('uses the edited wording of One moment', async () => {
    const { services } = await renderApp({
      settings: { holdMessage: 'Bear with me' },
    })

    await pressButton('One moment')

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Bear with me'])
  })

  it('speaks French on a French phone', async () => {
    const { services } = await renderApp({ languageTags: ['fr-FR'] })

    await pressButton('Oui')

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Oui'])
  })

  it.each(['Greeting', 'Goodbye'])(
    'an empty %s opens Greetings',
    async (name) => {
      await renderApp()

      await pressButton(name)

      expect(
        screen.getByRole('switch', { name: /Greeting/i })
      ).toBeOnTheScreen()
    }
  )
})

describe('favourites', () => {
  it('speaks a phrase in its own voice', async () => {
    const phrase = { text: 'Bonjour', voiceId: 'voice.fr-FR.Thomas' }
    const { services } = await renderApp({
      phrases: [{ ...phrase, favourite: true }],
    })

    fireEvent.press(await screen.findByRole('button', { name: 'Bonjour' }))

    expect(services.speechSynthesizer.utterances).toMatchObject([phrase])
  })

  it('plays a recording', async () => {
    const { services } = await renderApp({
      recordings: [{ title: 'Laugh', favourite: true }],
    })

    fireEvent.press(await screen.findByRole('button', { name: 'Laugh' }))

    expect(services.audioPlayer.playbacks).toHaveLength(1)
  })

  it('ignores a second tap after 150 ms, but not a third after 2 s', async () => {
    const { services } = await renderApp({
      phrases: [{ text: 'Thanks', favourite: true }],
      speechSynthesizer: { mode: 'instant' },
    })
    const chip = await screen.findByRole('button', { name: 'Thanks' })

    for (const delayMs of [0, 150, 2000]) {
      await advanceTime(delayMs)
      fireEvent.press(chip)
    }

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Thanks', 'Thanks'])
  })

  it('renders only the visible ones of 2,000', async () => {
    await renderApp({
      phrases: createNumberedPhrases(2000).map((phrase) => ({
        ...phrase,
        favourite: true,
      })),
    })

    expect((await screen.findAllByText(/^Phrase/)).length).toBeLessThan(30)
  })
})
