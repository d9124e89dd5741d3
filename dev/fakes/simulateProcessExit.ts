import type { FakeServices } from './FakeServices'

/**
 * Releases what the system takes from a killed process, without notifying the
 * app. Storage, permissions and calls remain for the next `App` mount.
 */
export function simulateProcessExit(services: FakeServices): void {
  services.speechSynthesizer.stopUtterance()
  services.audioPlayer.stopFile()
  services.microphoneRecorder.abortRecording()
  services.wakeLock.setKeepScreenOn(false)
  services.callAudio.setBackgroundPlaybackEnabled(false)
}
