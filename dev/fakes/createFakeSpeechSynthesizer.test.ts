import { createFakeServices } from './createFakeServices'
import { PERSONAL_VOICE } from './speech/voiceCatalog'

jest.useFakeTimers()

function startTimedUtterance(text: string) {
  const { speechSynthesizer } = createFakeServices({
    speechSynthesizer: { mode: 'timed' },
  })
  const events: string[] = []
  speechSynthesizer.speakUtterance(
    { text, voiceId: null, rate: 1, pitch: 1, volume: 1, delivery: 'local' },
    {
      onStart: () => events.push('start'),
      onWord: ({ start, end }) => events.push(text.slice(start, end)),
      onFinish: () => events.push('finish'),
      onError: (failure) => events.push(failure),
    }
  )
  return { speechSynthesizer, events }
}

it('reports the start, each word and the finish in timed mode', () => {
  const { events } = startTimedUtterance('Hello there')

  jest.runAllTimers()

  expect(events).toEqual(['start', 'Hello', 'there', 'finish'])
})

it('reports nothing after a stop', () => {
  const { speechSynthesizer, events } = startTimedUtterance('Hello there')

  speechSynthesizer.stopUtterance()
  jest.runAllTimers()

  expect(events).toEqual([])
})

it.each(['ios', 'android'] as const)(
  'lists more than 40 premium voices on %s',
  async (platform) => {
    const { speechSynthesizer } = createFakeServices({ platform })

    const voices = await speechSynthesizer.getVoices()

    expect(
      voices.filter(({ quality }) => quality !== 'default').length
    ).toBeGreaterThan(40)
  }
)

it('lists the Personal Voice only once it is authorized', async () => {
  const { speechSynthesizer, personalVoice } = createFakeServices()
  expect(await speechSynthesizer.getVoices()).not.toContain(PERSONAL_VOICE)

  await personalVoice.requestAuthorization()

  expect(await speechSynthesizer.getVoices()).toContain(PERSONAL_VOICE)
})
