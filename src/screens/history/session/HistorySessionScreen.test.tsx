import { screen } from '@testing-library/react-native'
import { advanceTime, pressButton, renderTab } from '@dev/testing/appActions'

const RECORDING_LINE = {
  kind: 'recording',
  text: 'Laugh',
  recordingId: 'laugh',
}

async function renderSession(lines, options = {}) {
  const app = await renderTab('History', {
    isPremium: true,
    history: [{ lines, ageMinutes: 60, durationSec: 240 }],
    ...options,
  })
  await pressButton(/4 min/)
  return app
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }))
afterEach(() => jest.useRealTimers())

it('shows the time of each line', async () => {
  await renderSession(['One', 'Two'])

  expect(
    screen.getAllByText(/^\d+:\d\d$/).map(({ props }) => props.children)
  ).toEqual(['11:00', '11:02'])
})

it.each(['voice.en-US.Ava', null])(
  'replays a line with its original voiceId %s',
  async (voiceId) => {
    const { services } = await renderSession([{ text: 'One', voiceId }], {
      settings: { voiceId: 'voice.en-US.Samantha' },
    })

    await pressButton('Play One')

    expect(services.speechSynthesizer.utterances).toMatchObject([
      { text: 'One', voiceId },
    ])
  }
)

it('replays a recording', async () => {
  const { services } = await renderSession([RECORDING_LINE], {
    recordings: [{ id: 'laugh', title: 'Laugh' }],
  })

  await pressButton('Play Laugh')

  expect(services.audioPlayer.playbacks).toHaveLength(1)
})

it('says that a recording was deleted, and offers no replay', async () => {
  await renderSession([RECORDING_LINE])

  expect(screen.getByText(/Recording deleted/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Play Laugh' })).toBeNull()
})

it('does not report a recording as deleted while the library is loading', async () => {
  await renderSession([RECORDING_LINE], {
    beforeMount: ({ databaseProvider }) =>
      databaseProvider.library.suspendCalls(),
  })

  expect(screen.getByText('11:00 · Recording')).toBeOnTheScreen()
})

it('labels replay as "Say in call" during a call', async () => {
  const { services } = await renderSession(['One'])

  services.callObserver.connectCall()
  await advanceTime(0)

  expect(
    screen.getByRole('button', { name: 'Say in call: One' })
  ).toBeOnTheScreen()
})

it('returns to the list after deleting the session', async () => {
  await renderSession(['One'])

  await pressButton('Delete call')
  await pressButton('Delete')

  expect(screen.getByText('Calls you join will appear here')).toBeOnTheScreen()
})

it('says that a full phone kept the session from being deleted', async () => {
  await renderSession(['One'], { disk: { isFull: true } })

  await pressButton('Delete call')
  await pressButton('Delete')

  expect(screen.getByText(/too full .* nothing was deleted/)).toBeOnTheScreen()
})

it('hides the lines when Premium is lost', async () => {
  const { services } = await renderSession(['One'])

  services.billing.expirePremium()
  await advanceTime(0)

  expect(screen.queryByText('One')).toBeNull()
})
