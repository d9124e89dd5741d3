import { createFakeServices } from '@dev/fakes/createFakeServices'
import { startTestRuntime } from '@dev/testing/startTestRuntime'
import { savePhraseText } from '@dev/testing/sync/deviceActions'
import { waitForDelay } from '@/utils/waitForDelay'

async function startPhrases({ phraseCount = 0, isPremium = false } = {}) {
  const runtime = await startTestRuntime(createFakeServices({ isPremium }))
  const saveText = (text, phraseId?) => savePhraseText(runtime, text, phraseId)
  const savedPhrases = await Promise.all(
    Array.from({ length: phraseCount }, (_, index) =>
      saveText(`Phrase ${index}`)
    )
  )
  return { ...runtime, saveText, savedPhrases }
}

describe('on the free plan', () => {
  it('refuses an eleventh phrase', async () => {
    const { saveText } = await startPhrases({ phraseCount: 10 })

    await expect(saveText('Eleventh')).rejects.toMatchObject({
      limit: 'phraseCount',
    })
  })

  it('accepts only one of two concurrent saves for the last slot', async () => {
    const { saveText } = await startPhrases({ phraseCount: 9 })

    const results = await Promise.allSettled([
      saveText('First'),
      saveText('Second'),
    ])

    expect(results.map(({ status }) => status)).toEqual([
      'fulfilled',
      'rejected',
    ])
  })

  it('does not count a deleted phrase', async () => {
    const { library, saveText, savedPhrases } = await startPhrases({
      phraseCount: 10,
    })

    await library.deleteItem(savedPhrases[0].id)

    await expect(saveText('Replacement')).resolves.toMatchObject({
      text: 'Replacement',
    })
  })

  it('refuses text over 200 characters', async () => {
    const { saveText } = await startPhrases()

    await expect(saveText('a'.repeat(201))).rejects.toMatchObject({
      limit: 'phraseLength',
    })
  })
})

describe('after Premium ends', () => {
  async function startWithOverLengthPhrase() {
    const app = await startPhrases({ phraseCount: 14, isPremium: true })
    const longPhrase = await app.saveText('a'.repeat(300))
    app.services.billing.expirePremium()
    await waitForDelay(0)
    return { ...app, longPhrase }
  }

  it('lets an over-length phrase be edited', async () => {
    const { saveText, longPhrase } = await startWithOverLengthPhrase()

    await expect(
      saveText('b'.repeat(300), longPhrase.id)
    ).resolves.toMatchObject({ id: longPhrase.id })
  })

  it('does not let an over-length phrase grow', async () => {
    const { saveText, longPhrase } = await startWithOverLengthPhrase()

    await expect(
      saveText('a'.repeat(301), longPhrase.id)
    ).rejects.toMatchObject({ limit: 'phraseLength' })
  })
})

it('saves pasted text like typed text', async () => {
  const { saveText } = await startPhrases()

  const phrase = await saveText('\uFEFF Cafe\u0301\0 😀\uD83D\r\nnext ')

  expect(phrase.text).toBe('Café 😀\nnext')
})

it('keeps an edit to a phrase that was deleted meanwhile', async () => {
  const { library, saveText, savedPhrases } = await startPhrases({
    phraseCount: 1,
  })
  await library.deleteItem(savedPhrases[0].id)

  await saveText('Edited', savedPhrases[0].id)

  expect(library.store.getState().phrases).toMatchObject([{ text: 'Edited' }])
})
