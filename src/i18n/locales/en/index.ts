import about from './about.json'
import callAudio from './callAudio.json'
import common from './common.json'
import greetings from './greetings.json'
import history from './history.json'
import library from './library.json'
import navigation from './navigation.json'
import onboarding from './onboarding.json'
import paywall from './paywall.json'
import playback from './playback.json'
import recorder from './recorder.json'
import settings from './settings.json'
import sync from './sync.json'
import talk from './talk.json'
import typing from './typing.json'
import voices from './voices.json'

export const en = {
  about,
  callAudio,
  common,
  greetings,
  history,
  library,
  navigation,
  onboarding,
  paywall,
  playback,
  recorder,
  settings,
  sync,
  talk,
  typing,
  voices,
}
