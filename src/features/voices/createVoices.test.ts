import { createFakeServices } from '@dev/fakes/createFakeServices'
import { PERSONAL_VOICE } from '@dev/fakes/speech/voiceCatalog'
import { startTestRuntime } from '@dev/testing/startTestRuntime'
import { waitForDelay } from '@/utils/waitForDelay'

async function startWithPremiumVoice(options = {}) {
  const runtime = await startTestRuntime(
    createFakeServices({ isPremium: true, ...options })
  )
  const premiumVoice = runtime.voices.store
    .getState()
    .voices.find(({ quality }) => quality === 'premium')
  runtime.voices.selectVoice(premiumVoice)
  const expirePremium = async () => {
    runtime.services.billing.expirePremium()
    await waitForDelay(0)
  }
  return {
    ...runtime,
    premiumVoice,
    expirePremium,
    getState: runtime.voices.store.getState,
  }
}

it('preloads the voice at launch and when it changes', async () => {
  const { services, premiumVoice } = await startWithPremiumVoice()

  expect(services.speechSynthesizer.preloadedVoiceIds).toEqual([
    null,
    premiumVoice.id,
  ])
})

it('falls back from a missing voice and keeps the choice', async () => {
  const { settings, getState } = await startWithPremiumVoice()

  settings.updateSettings({ voiceId: 'absent' })

  expect(getState()).toMatchObject({
    activeVoiceId: null,
    fallbackReason: 'missing',
  })
  expect(settings.store.getState().voiceId).toBe('absent')
})

it('falls back from a premium voice when Premium ends', async () => {
  const { expirePremium, getState } = await startWithPremiumVoice()

  await expirePremium()

  expect(getState()).toMatchObject({
    activeVoiceId: null,
    fallbackReason: 'locked',
  })
})

it('keeps a premium voice until the joined call ends', async () => {
  const { calls, services, premiumVoice, expirePremium, getState } =
    await startWithPremiumVoice()
  services.callObserver.connectCall()
  calls.joinCall()
  await expirePremium()
  expect(getState().activeVoiceId).toBe(premiumVoice.id)

  services.callObserver.endCall()

  expect(getState().activeVoiceId).toBeNull()
})

it('uses the Personal Voice of this device for one chosen on another', async () => {
  const { settings, getState } = await startWithPremiumVoice({
    personalVoice: { authorization: 'authorized' },
  })

  settings.updateSettings({
    voiceId: 'personal-on-other-device',
    usePersonalVoice: true,
  })

  expect(getState().activeVoiceId).toBe(PERSONAL_VOICE.id)
})

it('replaces an unusable voice override with the voice in use', async () => {
  const { voices, premiumVoice } = await startWithPremiumVoice()

  expect(voices.resolveVoiceId('absent')).toBe(premiumVoice.id)
})
