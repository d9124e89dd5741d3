import { fireEvent, screen } from '@testing-library/react-native'
import { createNumberedPhrases } from '@dev/sample-data/sampleData'
import { advanceTime, fillField, pressButton } from '@dev/testing/appActions'
import { renderLibrary } from '@dev/testing/libraryActions'

jest.useFakeTimers()

async function typeNewPhrase(text, options) {
  const { services } = await renderLibrary(options)
  await pressButton('New phrase')
  await fillField('What to say', text)
  return services
}

async function openPhrase(fields, options) {
  const phrases = [{ label: 'Saved', text: 'Hello', ...fields }]
  const { services } = await renderLibrary({ phrases, ...options })
  await pressButton('Edit Saved')
  return services
}

describe('while offline', () => {
  const options = { connectivity: { isOnline: false } }

  it('adds a phrase that then plays', async () => {
    const services = await typeNewPhrase('Good morning', options)

    await pressButton('Save')
    await pressButton('Play Good morning')

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Good morning'])
  })

  it('edits a phrase that then plays', async () => {
    const services = await openPhrase({}, options)

    await fillField('What to say', 'Good evening')
    await pressButton('Save')
    await pressButton('Play Saved')

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Good evening'])
  })
})

it('saves the label, category and favourite', async () => {
  await typeNewPhrase('Thank you')
  await fillField('Label (optional)', 'Thanks')
  fireEvent.press(screen.getByRole('radio', { name: 'Goodbye' }))
  fireEvent(screen.getByRole('switch'), 'valueChange', true)

  await pressButton('Save')
  await pressButton('Edit Thanks')

  expect(screen.getByRole('radio', { name: 'Goodbye' })).toBeChecked()
  expect(screen.getByRole('switch')).toBeChecked()
})

it('previews the text in the voice override', async () => {
  const voiceId = 'voice.fr-FR.Thomas'
  const services = await openPhrase({ voiceId })

  await pressButton('Preview')

  expect(services.speechSynthesizer.utterances).toMatchObject([{ voiceId }])
})

it('saves once on a double tap', async () => {
  await typeNewPhrase('Hello')

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await pressButton('Save')

  expect(screen.getByText('1 of 10 free phrases')).toBeVisible()
})

it('does not overwrite a second phrase tapped while it opens', async () => {
  await renderLibrary({ phrases: createNumberedPhrases(2) })
  for (const editButton of screen.getAllByLabelText(/^Edit Phrase/)) {
    fireEvent.press(editButton)
  }

  await pressButton('Save')

  expect(screen.getByLabelText('Play Phrase 2')).toBeEnabled()
})

it('refuses blank text', async () => {
  await typeNewPhrase('  \n')

  await pressButton('Save')

  expect(screen.getByText('Type what you want to say.')).toBeVisible()
})

it('flags a label over 80 characters', async () => {
  await typeNewPhrase('Hello')

  await fillField('Label (optional)', 'a'.repeat(81))

  expect(screen.getByText('Use 80 characters or fewer.')).toBeVisible()
})

it.each([
  [201, false, /The free plan allows 200 characters/],
  [2001, true, /Use 2,000 characters or fewer/],
])('keeps and flags %d characters', async (length, isPremium, message) => {
  const text = 'a'.repeat(length)

  await typeNewPhrase(text, { isPremium })

  expect(screen.getByDisplayValue(text)).toBeVisible()
  expect(screen.getByText(message)).toBeVisible()
})

it('opens the Paywall at Save and keeps the input', async () => {
  const phrases = createNumberedPhrases(10)
  const services = await typeNewPhrase('Hello', { isPremium: true, phrases })
  services.billing.expirePremium()
  await advanceTime(0)

  await pressButton('Save')
  expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen()
  await pressButton('Close')

  expect(screen.getByDisplayValue('Hello')).toBeVisible()
})

describe('an over-length phrase on the free plan', () => {
  const text = 'a'.repeat(300)

  it('stays editable', async () => {
    await openPhrase({ text })

    await fillField('Label (optional)', 'Renamed')
    await pressButton('Save')

    expect(screen.getByLabelText('Play Renamed')).toBeEnabled()
  })

  it('cannot grow', async () => {
    await openPhrase({ text })

    await fillField('What to say', `${text}a`)

    expect(screen.getByText(/cannot grow past 300 characters/)).toBeVisible()
  })
})

it('says that the phone is full and keeps the input', async () => {
  const services = await typeNewPhrase('Hello')
  services.disk.setState({ isFull: true })

  await pressButton('Save')

  expect(screen.getByText(/Your phone is full/)).toBeVisible()
  expect(screen.getByDisplayValue('Hello')).toBeVisible()
})

it('asks before discarding changes', async () => {
  await typeNewPhrase('Hello')

  await pressButton('Close')
  await pressButton('Keep editing')

  expect(screen.getByDisplayValue('Hello')).toBeVisible()
})

it('deletes the phrase after a confirmation', async () => {
  await openPhrase()

  await pressButton('Delete phrase')
  await pressButton('Delete')

  expect(screen.getByText(/No phrases yet/)).toBeVisible()
})
