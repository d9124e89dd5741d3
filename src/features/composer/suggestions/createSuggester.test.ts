import { createSeededServices } from '@dev/sample-data/createSeededServices'
import { startTestRuntime } from '@dev/testing/startTestRuntime'

async function startSuggester(options = {}) {
  const { services, phrases } = await createSeededServices({
    speechSynthesizer: { mode: 'instant' },
    ...options,
  })
  const runtime = await startTestRuntime(services)
  const { calls, composer } = runtime
  jest.useFakeTimers()
  composer.setFocused(true)

  async function getSuggestions(text: string) {
    composer.replaceDraft(text)
    await jest.advanceTimersByTimeAsync(1000)
    return composer.suggestionStore.getState()
  }

  async function sendLine(text: string) {
    composer.replaceDraft(text)
    composer.sendDraft()
    await jest.advanceTimersByTimeAsync(1000)
  }

  async function completeCall(text: string) {
    calls.joinCall()
    await sendLine(text)
    calls.leaveCall()
    await jest.advanceTimersByTimeAsync(1000)
  }

  return {
    ...runtime,
    savedPhrases: phrases,
    getSuggestions,
    sendLine,
    completeCall,
  }
}

afterEach(() => jest.useRealTimers())

it('suggests a saved phrase', async () => {
  const { getSuggestions } = await startSuggester({
    phrases: [{ text: 'Ask for Quillon.' }],
  })

  expect(await getSuggestions('Ask for Qu')).toEqual({
    line: 'Ask for Quillon.',
    words: expect.arrayContaining(['Quillon']),
  })
})

it('removes the suggestions of a deleted phrase, even one that was spoken', async () => {
  const { library, playback, savedPhrases, getSuggestions } =
    await startSuggester({ phrases: [{ text: 'Ask for Quillon.' }] })
  playback.enqueueLine({ kind: 'phrase', text: 'Ask for Quillon.' })
  await getSuggestions('Ask for Quillo')

  await library.deleteItem(savedPhrases[0].id)

  expect(await getSuggestions('Ask for Quillo')).toEqual({
    line: null,
    words: [],
  })
})

it('suggests a line from an earlier call in History', async () => {
  const { completeCall, getSuggestions } = await startSuggester({
    isPremium: true,
  })

  await completeCall('Ask for Quillon.')
  await completeCall('Hello')

  expect(await getSuggestions('Ask')).toMatchObject({
    line: 'Ask for Quillon.',
  })
})

it('removes the suggestions of deleted History while its transcript remains', async () => {
  const { history, completeCall, getSuggestions } = await startSuggester({
    isPremium: true,
  })
  await completeCall('Ask for Quillon.')

  await history.deleteAllSessions()

  expect(await getSuggestions('Ask for Quillo')).toEqual({
    line: null,
    words: [],
  })
})

it('does not suggest a built-in quick reply', async () => {
  const { composer, getSuggestions } = await startSuggester()

  composer.speakQuickReply('hold')

  expect(await getSuggestions('One mo')).toMatchObject({ line: null })
})

it.each(['One moment, please. I’m typing.', 'A as in Alpha, L as in Lima'])(
  'does not suggest %j from History',
  async (text) => {
    const { completeCall, getSuggestions } = await startSuggester({
      isPremium: true,
    })

    await completeCall(text)

    expect(await getSuggestions(text.slice(0, 4))).toMatchObject({ line: null })
  }
)

it('does not suggest a line that may hold a PIN', async () => {
  const { sendLine, getSuggestions } = await startSuggester()

  await sendLine('My PIN is 4821')

  expect(await getSuggestions('My PIN is 48')).toEqual({
    line: null,
    words: [],
  })
})

it('suggests no English word with a French voice', async () => {
  const { getSuggestions } = await startSuggester({
    settings: { voiceId: 'voice.fr-FR.Thomas' },
  })

  expect(await getSuggestions('Thank y')).toMatchObject({ words: [] })
})

it('suggests words when History cannot be read', async () => {
  const { services, getSuggestions } = await startSuggester({ isPremium: true })

  services.databaseProvider.history.failAllCalls()

  expect((await getSuggestions('Thank y')).words).toContain('you')
})
