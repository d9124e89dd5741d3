import { createNumberedPhrases } from '@dev/sample-data/sampleData'
import { startSeededRuntime } from '@dev/testing/startTestRuntime'
import { LimitExceededError } from '@/features/premium/limits'

const UNSYNCED_REF = { type: 'phrase', id: 'unsynced' }

function createInput(category) {
  return { text: 'New', label: '', category, voiceId: null, favourite: false }
}

it.each(['greeting', 'goodbye'])(
  'fills the empty %s slot with a phrase saved in that category',
  async (slot) => {
    const { greetings, phrases } = await startSeededRuntime()

    const phrase = await phrases.savePhrase(createInput(slot))

    expect(greetings.store.getState()).toMatchObject({
      greeting: null,
      goodbye: null,
      [slot]: phrase,
    })
  }
)

it('keeps a filled slot when another phrase is saved in its category', async () => {
  const { greetings, phrases } = await startSeededRuntime({
    phrases: [{ text: 'Hello', category: 'greeting' }],
  })

  await phrases.savePhrase(createInput('greeting'))

  expect(greetings.store.getState().greeting.text).toBe('Hello')
})

it('clears every slot that holds a deleted item', async () => {
  const { greetings, library, settings, seededLibrary } =
    await startSeededRuntime({
      recordings: [{ title: 'Ciao', category: 'greeting' }],
    })
  greetings.setSlotItem('goodbye', seededLibrary.recordings[0])

  await library.deleteItem(seededLibrary.recordings[0].id)

  expect(settings.store.getState()).toMatchObject({
    greetingRef: null,
    goodbyeRef: null,
  })
})

it('keeps a reference whose item has not synced', async () => {
  const { greetings, phrases, settings } = await startSeededRuntime({
    settings: { greetingRef: UNSYNCED_REF, syncEnabled: true },
  })

  await phrases.savePhrase(createInput('greeting'))

  expect(greetings.store.getState().greeting).toBeNull()
  expect(settings.store.getState().greetingRef).toEqual(UNSYNCED_REF)
})

it('treats an unresolved reference as an empty slot while sync is off', async () => {
  const { greetings, phrases } = await startSeededRuntime({
    settings: { greetingRef: UNSYNCED_REF },
  })

  const phrase = await phrases.savePhrase(createInput('greeting'))

  expect(greetings.store.getState().greeting).toEqual(phrase)
})

it('resolves a reference when its item is pulled', async () => {
  const { greetings, library, seededLibrary } = await startSeededRuntime({
    phrases: [{ text: 'Hello' }],
    settings: { greetingRef: UNSYNCED_REF },
  })
  const pulledPhrase = { ...seededLibrary.phrases[0], id: UNSYNCED_REF.id }

  await library.runWrite(({ commitChange }) =>
    commitChange({ savedItems: [pulledPhrase] })
  )

  expect(greetings.store.getState().greeting).toBe(pulledPhrase)
})

it('replaces an unresolved reference with wording that the user chooses', async () => {
  const { greetings } = await startSeededRuntime({
    settings: { greetingRef: UNSYNCED_REF },
  })

  await greetings.saveSlotText('greeting', 'Hello')

  expect(greetings.store.getState().greeting.text).toBe('Hello')
})

it('reuses the phrase when the same wording is chosen again', async () => {
  const { greetings, library } = await startSeededRuntime()
  await greetings.saveSlotText('greeting', 'Hello')
  greetings.setSlotItem('greeting', null)

  await greetings.saveSlotText('greeting', 'Hello')

  expect(library.store.getState().phrases).toEqual([
    greetings.store.getState().greeting,
  ])
})

it('counts slot wording toward the free phrase limit', async () => {
  const { greetings } = await startSeededRuntime({
    phrases: createNumberedPhrases(10),
  })

  await expect(greetings.saveSlotText('goodbye', 'Bye')).rejects.toThrow(
    LimitExceededError
  )
})

it('plays a recording that fills a slot', async () => {
  const { greetings, services } = await startSeededRuntime({
    recordings: [{ title: 'Bye', category: 'goodbye' }],
  })

  greetings.playSlot('goodbye')

  expect(services.audioPlayer.playbacks).toHaveLength(1)
})

it('ignores a repeated tap on a slot', async () => {
  const { greetings, playback } = await startSeededRuntime({
    phrases: [{ text: 'Hello', category: 'greeting' }],
  })

  greetings.playSlot('greeting')
  greetings.playSlot('greeting')

  expect(playback.transcript.store.getState().lines).toHaveLength(1)
})
