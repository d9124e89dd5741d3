import { startSeededRuntime } from '@dev/testing/startTestRuntime'

async function startSuggester(options = {}) {
  const runtime = await startSeededRuntime({
    speechSynthesizer: { mode: 'instant' },
    ...options,
  })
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
    savedPhrases: runtime.seededLibrary.phrases,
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

it('does not suggest a spelling', async () => {
  const { composer, getSuggestions } = await startSuggester()

  composer.speakSpelling('A48')

  expect(await getSuggestions('A as')).toMatchObject({ line: null })
})

it('does not suggest a deleted phrase that History holds', async () => {
  const { getSuggestions } = await startSuggester({
    isPremium: true,
    history: [{ lines: [{ kind: 'phrase', text: 'Ask for Quillon.' }] }],
  })

  expect(await getSuggestions('Ask')).toMatchObject({ line: null })
})

it('stops suggesting History when Premium expires', async () => {
  const { services, getSuggestions } = await startSuggester({
    isPremium: true,
    history: [{ lines: ['Ask for Quillon.'] }],
  })
  await getSuggestions('Ask')

  services.billing.expirePremium()

  expect(await getSuggestions('Ask')).toMatchObject({ line: null })
})

it('omits a phrase deleted on another screen as soon as focus returns', async () => {
  const { composer, library, savedPhrases, getSuggestions } =
    await startSuggester({ phrases: [{ text: 'Ask for Quillon.' }] })
  await getSuggestions('Ask')
  composer.setFocused(false)
  await library.deleteItem(savedPhrases[0].id)
  await jest.advanceTimersByTimeAsync(1000)

  composer.setFocused(true)

  expect(composer.suggestionStore.getState().line).toBeNull()
})

it('does not suggest part of a PIN that was spoken sentence by sentence', async () => {
  const { sendLine, getSuggestions } = await startSuggester({
    settings: { speakEachSentence: true },
  })

  await sendLine('It starts with 48, I think.')
  await sendLine('Then 21.')

  expect(await getSuggestions('It starts with 4')).toEqual({
    line: null,
    words: [],
  })
})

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
