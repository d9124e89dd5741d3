import type { i18n as I18n } from 'i18next'
import { createCalls, type Calls } from '@/features/calls/createCalls'
import {
  createComposer,
  type Composer,
} from '@/features/composer/createComposer'
import {
  createGreetings,
  type Greetings,
} from '@/features/greetings/createGreetings'
import { createHistory, type History } from '@/features/history/createHistory'
import { createLibrary, type Library } from '@/features/library/createLibrary'
import { createPhrases, type Phrases } from '@/features/phrases/createPhrases'
import {
  createPlayback,
  type Playback,
} from '@/features/playback/createPlayback'
import { createPremium, type Premium } from '@/features/premium/createPremium'
import {
  createRecordings,
  type Recordings,
} from '@/features/recordings/createRecordings'
import {
  createSettings,
  type Settings,
} from '@/features/settings/createSettings'
import { createSync, type Sync } from '@/features/sync/createSync'
import { createVoices, type Voices } from '@/features/voices/createVoices'
import { createI18n } from '@/i18n/createI18n'
import type { Services } from '@/services/Services'
import { createAnnouncer, type Announcer } from './createAnnouncer'

export interface AppRuntime {
  services: Services
  i18n: I18n
  settings: Settings
  premium: Premium
  library: Library
  voices: Voices
  phrases: Phrases
  recordings: Recordings
  playback: Playback
  calls: Calls
  greetings: Greetings
  history: History
  sync: Sync
  composer: Composer
  announcer: Announcer
}

/** Builds each feature once. Nothing runs until `startAppRuntime`. */
export function createAppRuntime(services: Services): AppRuntime {
  const i18n = createI18n(services.device.languageTags)
  const settings = createSettings(services.keyValueStorage)
  const premium = createPremium(services)
  const library = createLibrary(services)
  const core = { services, i18n, settings, premium, library }

  const voices = createVoices(core)
  const phrases = createPhrases(core)
  const recordings = createRecordings(core)
  const playback = createPlayback({ ...core, voices })
  const calls = createCalls({ ...core, voices, playback })
  const greetings = createGreetings({ ...core, phrases, playback, calls })
  const history = createHistory({ ...core, playback, calls })
  const sync = createSync({ ...core, calls })
  const composer = createComposer({ ...core, voices, playback, calls, history })
  const announcer = createAnnouncer({ i18n, playback, calls, greetings })

  return {
    ...core,
    voices,
    phrases,
    recordings,
    playback,
    calls,
    greetings,
    history,
    sync,
    composer,
    announcer,
  }
}
