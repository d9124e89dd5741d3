import { NativeModules } from 'react-native'

// Import before the code under test, which reads the module when it loads.

type SessionMode = 'inactive' | 'playback' | 'injection' | 'recording'

export const nativeSession = {
  mode: 'inactive' as SessionMode,
  canActivate: true,
}

export function resetNativeSession(): void {
  nativeSession.mode = 'inactive'
  nativeSession.canActivate = true
}

function activateSession(mode: SessionMode): boolean {
  if (nativeSession.canActivate) nativeSession.mode = mode
  return nativeSession.canActivate
}

NativeModules.NativeCallAudio = {
  activatePlaybackSession: (shouldInject: boolean) =>
    activateSession(shouldInject ? 'injection' : 'playback'),
  activateRecordingSession: () => activateSession('recording'),
  deactivateSession: () => {
    nativeSession.mode = 'inactive'
  },
}
