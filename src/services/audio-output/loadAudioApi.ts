import type * as AudioApi from 'react-native-audio-api'

let audioApi: typeof AudioApi | null = null

/**
 * Importing the library installs its native bindings, which takes time and can
 * throw. Loading it on first use keeps both out of the launch.
 */
export function loadAudioApi(): typeof AudioApi {
  if (audioApi === null) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    audioApi = require('react-native-audio-api') as typeof AudioApi
    // The library's own iOS session does not mix, so it fails during a call.
    audioApi.AudioManager.disableSessionManagement()
  }
  return audioApi
}
