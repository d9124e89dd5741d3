import type { Services } from '@/services/Services'
import type { FakeAppLifecycle } from './createFakeAppLifecycle'
import type { FakeAudioPlayer } from './createFakeAudioPlayer'
import type { FakeBilling } from './createFakeBilling'
import type { FakeCallAudio } from './createFakeCallAudio'
import type { FakeCallObserver } from './createFakeCallObserver'
import type { FakeCloudSync } from './createFakeCloudSync'
import type { FakeConnectivity } from './createFakeConnectivity'
import type { FakeCrashReporter } from './createFakeCrashReporter'
import type { FakeDatabaseProvider } from './createFakeDatabaseProvider'
import type { FakeDevice } from './createFakeDevice'
import type { FakeFilePicker } from './createFakeFilePicker'
import type { FakeFileStorage } from './createFakeFileStorage'
import type { FakeHaptics } from './createFakeHaptics'
import type { FakeKeyValueStorage } from './createFakeKeyValueStorage'
import type { FakeMicrophoneRecorder } from './createFakeMicrophoneRecorder'
import type { FakePermissions } from './createFakePermissions'
import type { FakePersonalVoice } from './createFakePersonalVoice'
import type { FakeSpeechSynthesizer } from './createFakeSpeechSynthesizer'
import type { FakeWakeLock } from './createFakeWakeLock'
import type { FetchTransport } from './createFetchTransport'
import type { FakeDisk } from './storage/createFakeDisk'

/** One simulated phone. A fake with state is a zustand store of that state. */
export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle
  audioPlayer: FakeAudioPlayer
  billing: FakeBilling
  callAudio: FakeCallAudio
  callObserver: FakeCallObserver
  cloudSync: FakeCloudSync
  connectivity: FakeConnectivity
  crashReporter: FakeCrashReporter
  databaseProvider: FakeDatabaseProvider
  device: FakeDevice
  disk: FakeDisk
  filePicker: FakeFilePicker
  fileStorage: FakeFileStorage
  haptics: FakeHaptics
  httpTransport: FetchTransport
  keyValueStorage: FakeKeyValueStorage
  microphoneRecorder: FakeMicrophoneRecorder
  permissions: FakePermissions
  personalVoice: FakePersonalVoice
  speechSynthesizer: FakeSpeechSynthesizer
  wakeLock: FakeWakeLock
}
