import { screen } from '@testing-library/react-native'
import {
  createNumberedPhrases,
  createNumberedRecordings,
} from '@dev/sample-data/sampleData'
import { advanceTime, fillField, pressButton } from '@dev/testing/appActions'
import { renderLibrary } from '@dev/testing/libraryActions'

jest.useFakeTimers()

describe('free limits', () => {
  it.each([
    ['New phrase', 'Phrases'],
    ['New recording', 'Recordings'],
    ['Import', 'Phrases'],
  ])('opens the Paywall from %s at the limit', async (buttonName, segment) => {
    const phrases = createNumberedPhrases(10)
    const recordings = createNumberedRecordings(5)
    await renderLibrary({ phrases, recordings }, segment)

    await pressButton(buttonName)

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen()
  })

  describe('after Premium expires with 15 phrases', () => {
    let services

    beforeEach(async () => {
      const phrases = createNumberedPhrases(15)
      services = (await renderLibrary({ isPremium: true, phrases })).services
      services.billing.expirePremium()
      await advanceTime(0)
    })

    it('plays phrase 15', async () => {
      await fillField('Search phrases', '15')

      await pressButton('Play Phrase 15')

      expect(services.speechSynthesizer.spokenTexts).toEqual(['Phrase 15'])
    })

    it('opens the Paywall instead of the editor', async () => {
      await pressButton('New phrase')

      expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen()
    })
  })
})

describe('import', () => {
  it('reveals the imported recording', async () => {
    const { services } = await renderLibrary()
    services.filePicker.setNextFile({ name: 'Zoë 100%.M4A' })

    await pressButton('Import')

    expect(screen.getByLabelText('Play Zoë 100%')).toBeEnabled()
  })

  it('withdraws a plan limit notice when Premium starts', async () => {
    const { services } = await renderLibrary({}, 'Recordings')
    services.filePicker.setNextFile({ name: 'memo.mp3', durationSec: 45 })
    await pressButton('Import')
    const upgradeButton = screen.getByRole('button', { name: 'Upgrade' })

    services.billing.grantPremium()
    await advanceTime(0)

    expect(upgradeButton).not.toBeOnTheScreen()
  })

  it.each([
    [/too large \(25 MB\)\. The limit is 20 MB/, { sizeBytes: 25_000_000 }],
    [/too large \(20\.1 MB\)/, { sizeBytes: 20_000_001 }],
    [/lasts 0:45\. The free plan allows 30 seconds/, { durationSec: 45 }],
    [/has no sound/, { durationSec: 0 }],
    [/could not be read/, { bytes: Buffer.from('Not audio') }],
    [/not supported/, { bytes: Buffer.from('OggS') }],
  ])('shows %s and creates no recording', async (expectedMessage, file) => {
    const { services } = await renderLibrary({}, 'Recordings')
    services.filePicker.setNextFile({ name: 'memo.mp3', ...file })

    await pressButton('Import')

    expect(screen.getByText(expectedMessage)).toBeVisible()
    expect(screen.getByText(/No recordings yet/)).toBeVisible()
  })
})
