import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Premium } from '@/features/premium/createPremium'
import type { Settings } from '@/features/settings/createSettings'
import type { PersonalVoiceAuthorization } from '@/services/personal-voice/PersonalVoice'
import type { Services } from '@/services/Services'
import type { VoiceInfo } from '@/services/speech-synthesizer/SpeechSynthesizer'
import { createMutex } from '@/utils/createMutex'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import { resolveVoice, type FallbackReason } from './resolveVoice'

export interface VoicesState {
  /** Null until the first successful load. */
  voices: VoiceInfo[] | null
  hasLoadError: boolean
  hasEngine: boolean
  personalVoiceAuthorization: PersonalVoiceAuthorization
  /** The voice in use. Null is the system default. */
  activeVoiceId: string | null
  /** The BCP 47 tag of the voice in use. */
  activeLanguage: string
  /** Set while the system default replaces the saved choice, which is kept. */
  fallbackReason: FallbackReason | null
}

export interface Voices {
  store: StoreApi<VoicesState>
  /** Never rejects. */
  refreshVoices: () => Promise<void>
  /** Null selects the system default. */
  selectVoice: (voice: VoiceInfo | null) => void
  requestPersonalVoice: () => Promise<void>
  /** Returns `voiceId` if it is given and usable, otherwise the voice in use. */
  resolveVoiceId: (voiceId?: string | null) => string | null
  /** While true, losing Premium does not change the voice. */
  setCallJoined: (isJoined: boolean) => void
  start: () => Unsubscribe
}

interface VoicesDependencies {
  services: Pick<
    Services,
    'appLifecycle' | 'device' | 'personalVoice' | 'speechSynthesizer'
  >
  premium: Premium
  settings: Settings
}

export function createVoices({
  services,
  premium,
  settings,
}: VoicesDependencies): Voices {
  const { appLifecycle, device, personalVoice, speechSynthesizer } = services
  const store = createStore<VoicesState>(() => ({
    voices: null,
    hasLoadError: false,
    hasEngine: true,
    personalVoiceAuthorization: 'unsupported',
    activeVoiceId: null,
    activeLanguage: device.languageTags[0],
    fallbackReason: null,
  }))
  const runExclusive = createMutex()
  let isCallJoined = false
  let isEntitled = false

  function updateActiveVoice(): void {
    isEntitled =
      premium.store.getState().isPremium || (isCallJoined && isEntitled)
    const { voices, activeVoiceId: previousVoiceId } = store.getState()
    const { voiceId, fallbackReason } = resolveVoice(
      settings.store.getState(),
      voices,
      isEntitled
    )
    const activeLanguage =
      voices?.find(({ id }) => id === voiceId)?.language ??
      device.languageTags[0]
    store.setState({ activeVoiceId: voiceId, activeLanguage, fallbackReason })
    if (voiceId !== previousVoiceId) speechSynthesizer.preloadVoice(voiceId)
  }

  function refreshVoices(): Promise<void> {
    return runExclusive(async () => {
      try {
        const [hasEngine, voices, personalVoiceAuthorization] =
          await Promise.all([
            speechSynthesizer.hasEngine(),
            speechSynthesizer.getVoices(),
            personalVoice.getAuthorization(),
          ])
        store.setState({
          hasEngine,
          voices,
          personalVoiceAuthorization,
          hasLoadError: false,
        })
        updateActiveVoice()
      } catch {
        store.setState({ hasLoadError: true })
      }
    })
  }

  return {
    store,
    refreshVoices,
    selectVoice: (voice) =>
      settings.updateSettings({
        voiceId: voice?.id ?? null,
        usePersonalVoice: voice?.quality === 'personal',
      }),
    requestPersonalVoice: async () => {
      await personalVoice.requestAuthorization()
      await refreshVoices()
    },
    resolveVoiceId: (voiceId) => {
      const { voices, activeVoiceId } = store.getState()
      if (voiceId === undefined) return activeVoiceId
      const request = { voiceId, usePersonalVoice: false }
      const { fallbackReason } = resolveVoice(request, voices, isEntitled)
      return fallbackReason ? activeVoiceId : voiceId
    },
    setCallJoined: (isJoined) => {
      isCallJoined = isJoined
      updateActiveVoice()
    },
    start: () => {
      const requestRefresh = (): void => void refreshVoices()
      speechSynthesizer.preloadVoice(store.getState().activeVoiceId)
      requestRefresh()
      return combineSubscriptions(
        settings.store.subscribe(updateActiveVoice),
        premium.store.subscribe(updateActiveVoice),
        appLifecycle.subscribeToForeground(requestRefresh),
        personalVoice.subscribeToVoiceChanges(requestRefresh)
      )
    },
  }
}
