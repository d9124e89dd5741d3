import { screen } from '@testing-library/react-native'
import { fillField, pressButton } from '@dev/testing/appActions'
import { renderTyping } from '@dev/testing/settingsActions'
import { readSettingEntries } from '@/features/settings/settingsStorage'

jest.useFakeTimers()

const FIELD_LABEL = 'What One moment says'

async function typeWording(text, options) {
  const app = await renderTyping(options)
  await pressButton(/Wording/)
  await fillField(FIELD_LABEL, text)
  return app
}

it('speaks the saved wording for One moment', async () => {
  const { services, restartApp } = await typeWording('  Hang on. ')

  await pressButton('Save')
  await restartApp()
  await pressButton('One moment')

  expect(services.speechSynthesizer.spokenTexts).toEqual(['Hang on.'])
})

it('previews unsaved wording', async () => {
  const { services } = await typeWording('Hang on.')

  await pressButton('Preview')

  expect(services.speechSynthesizer.spokenTexts).toEqual(['Hang on.'])
})

it('stores null when the built-in wording is restored', async () => {
  const { services } = await typeWording('Hang on.', {
    settings: { holdMessage: 'Wait.' },
  })

  await pressButton('Restore built-in wording')
  await pressButton('Restore')

  const { entries } = await readSettingEntries(services.keyValueStorage)
  expect(entries.get('holdMessage').value).toBeNull()
})

it('flags wording over the limit without truncating it', async () => {
  const longText = 'a'.repeat(201)
  await typeWording(longText)

  await pressButton('Save')

  expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen()
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(longText)
})

it('rejects blank wording', async () => {
  await typeWording(' \n')

  await pressButton('Save')

  expect(screen.getByText('Type what you want to say.')).toBeOnTheScreen()
})

it('asks before discarding unsaved wording', async () => {
  await typeWording('Hang on.')

  await pressButton('Close')

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})
