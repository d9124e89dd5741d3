import { screen } from '@testing-library/react-native'
import {
  advanceTime,
  openTab,
  pressButton,
  returnToForeground,
} from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import { createSyncNetwork } from '@dev/testing/sync/createSyncNetwork'
import { fillDraft, joinCall, sendLine } from '@dev/testing/talkActions'

const PREMIUM_VOICE_ID = 'voice.en-US.Ava'
const CORRUPT_BYTES = new Uint8Array(4096).fill(7)

function renderTalk({ settings, ...options } = {}) {
  return renderApp(
    createSyncNetwork().createDeviceOptions({
      settings: { voiceId: PREMIUM_VOICE_ID, rate: 1.2, ...settings },
      pronunciations: [{ word: 'Zoë', spokenText: 'Zo-ee' }],
      phrases: [
        { text: 'Good morning', category: 'greeting' },
        { text: 'My name is Sam', favourite: true },
      ],
      recordings: [{ title: 'Laugh', favourite: true }],
      history: [{ lines: ['An earlier call'] }],
      speechSynthesizer: { mode: 'instant' },
      audioPlayer: { mode: 'instant' },
      ...options,
    })
  )
}

function listFallibleServices(services) {
  const { billing, cloudSync, databaseProvider, fileStorage, keyValueStorage } =
    services
  return [
    billing,
    cloudSync,
    databaseProvider.history,
    databaseProvider.library,
    fileStorage,
    keyValueStorage,
  ]
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe.each(['failAllCalls', 'suspendCalls'])(
  'with %s on storage, billing and the cloud',
  (fault) => {
    function injectFaults(services) {
      for (const service of listFallibleServices(services)) service[fault]()
    }

    it('launches on Talk and speaks in a call', async () => {
      const { services } = await renderTalk({ beforeMount: injectFaults })

      await joinCall(services)
      await sendLine('Hello')

      expect(services.speechSynthesizer.spokenTexts).toEqual(['Hello'])
    })

    it('keeps the voice and the favourites of a call in progress', async () => {
      const { services } = await renderTalk()
      await joinCall(services)
      injectFaults(services)
      await returnToForeground(services)
      await advanceTime(60_000)

      await pressButton('My name is Sam')

      expect(services.speechSynthesizer.utterances).toMatchObject([
        { text: 'My name is Sam', voiceId: PREMIUM_VOICE_ID },
      ])
    })

    it('has every saved item and setting once the fault ends', async () => {
      const { services } = await renderTalk({ beforeMount: injectFaults })
      for (const service of listFallibleServices(services))
        service.clearFaults()
      await returnToForeground(services)
      await advanceTime(1000)

      await pressButton('Greeting')

      expect(services.speechSynthesizer.utterances).toMatchObject([
        { text: 'Good morning', voiceId: PREMIUM_VOICE_ID, rate: 1.2 },
      ])
    })
  }
)

it('stores no call while keepHistory cannot be read', async () => {
  const { services } = await renderTalk({
    settings: { keepHistory: false },
    beforeMount: ({ keyValueStorage }) => keyValueStorage.failAllCalls(),
  })
  await joinCall(services)
  await sendLine('A private line')

  await openTab('History')

  expect(screen.getByText(/An earlier call/)).toBeOnTheScreen()
  expect(screen.queryByText(/A private line/)).toBeNull()
})

it.each(['', '{"value":', 'null', '[1]'])(
  'speaks a favourite when every stored value is %j',
  async (value) => {
    const { services, restartApp } = await renderTalk()
    await advanceTime(1000)
    const { items } = services.keyValueStorage
    for (const key of items.keys()) items.set(key, value)

    await restartApp()
    await pressButton('Skip')
    await pressButton('My name is Sam')

    expect(services.speechSynthesizer.spokenTexts).toEqual(['My name is Sam'])
  }
)

describe('with both databases corrupt', () => {
  function corruptDatabases({ databaseProvider }) {
    databaseProvider.library.setFileBytes(CORRUPT_BYTES.slice())
    databaseProvider.history.setFileBytes(CORRUPT_BYTES.slice())
  }

  it('speaks typed lines and quick replies in a call', async () => {
    const { services } = await renderTalk({ beforeMount: corruptDatabases })
    await joinCall(services)

    await sendLine('Hello')
    await pressButton('Yes')

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Hello', 'Yes'])
  })

  it.each(['Favourites did not load', 'Greeting'])(
    'names the cause after a press on %j',
    async (buttonName) => {
      await renderTalk({ beforeMount: corruptDatabases })

      await pressButton(buttonName)

      expect(
        screen.getByText(/Your Library could not be opened/)
      ).toBeOnTheScreen()
    }
  )

  it('keeps the audio file', async () => {
    const { services } = await renderTalk({ beforeMount: corruptDatabases })

    await advanceTime(60_000)

    expect(services.fileStorage.files.size).toBe(1)
  })
})

it('plays saved items in a call after a launch with a full disk', async () => {
  const { services } = await renderTalk({ disk: { isFull: true } })
  await joinCall(services)

  await pressButton('Greeting')
  await pressButton('Laugh')

  expect(services.speechSynthesizer.spokenTexts).toEqual(['Good morning'])
  expect(services.audioPlayer.playbacks).toHaveLength(1)
})

describe('after the app is killed during a line', () => {
  async function restartDuringLine() {
    const { services, restartApp } = await renderTalk({
      speechSynthesizer: { mode: 'manual' },
    })
    await joinCall(services)
    await sendLine('First')
    services.speechSynthesizer.emitStart()
    await sendLine('Queued')
    await restartApp()
    await advanceTime(1000)
    return services
  }

  it('speaks in the same call and repeats nothing', async () => {
    const services = await restartDuringLine()

    await sendLine('Still here')

    expect(services.speechSynthesizer.spokenTexts).toEqual([
      'First',
      'Still here',
    ])
    expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen()
  })

  it('has the started line in History', async () => {
    await restartDuringLine()

    await openTab('History')

    expect(screen.getByRole('button', { name: /First/ })).toHaveTextContent(
      /1 line/
    )
  })
})

describe('when Premium expires during a call', () => {
  async function expireDuringCall() {
    const { services } = await renderTalk()
    await joinCall(services)
    await fillDraft('I need')
    services.billing.expirePremium()
    await advanceTime(1000)
    return services
  }

  it('speaks the draft in the same voice', async () => {
    const services = await expireDuringCall()

    await pressButton('Send')

    expect(services.speechSynthesizer.utterances).toMatchObject([
      { text: 'I need', voiceId: PREMIUM_VOICE_ID },
    ])
  })

  it('explains the change of voice after the call', async () => {
    const services = await expireDuringCall()

    services.callObserver.endCall()
    await advanceTime(1000)

    expect(screen.getByText(/Your voice needs Premium/)).toBeOnTheScreen()
  })
})
