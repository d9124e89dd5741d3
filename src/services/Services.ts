import type { AppLifecycle } from './app-lifecycle/AppLifecycle'
import type { AudioPlayer } from './audio-player/AudioPlayer'
import type { Billing } from './billing/Billing'
import type { CallAudio } from './call-audio/CallAudio'
import type { CallObserver } from './call-observer/CallObserver'
import type { CloudSync } from './cloud-sync/CloudSync'
import type { Connectivity } from './connectivity/Connectivity'
import type { CrashReporter } from './crash-reporter/CrashReporter'
import type { DatabaseProvider } from './database/Database'
import type { Device } from './device/Device'
import type { FilePicker } from './file-picker/FilePicker'
import type { FileStorage } from './file-storage/FileStorage'
import type { Haptics } from './haptics/Haptics'
import type { HttpTransport } from './http-transport/HttpTransport'
import type { KeyValueStorage } from './key-value-storage/KeyValueStorage'
import type { MicrophoneRecorder } from './microphone-recorder/MicrophoneRecorder'
import type { Permissions } from './permissions/Permissions'
import type { PersonalVoice } from './personal-voice/PersonalVoice'
import type { SpeechSynthesizer } from './speech-synthesizer/SpeechSynthesizer'
import type { WakeLock } from './wake-lock/WakeLock'

/** Every device capability that the app uses. The entry point supplies them. */
export interface Services {
  appLifecycle: AppLifecycle
  audioPlayer: AudioPlayer
  billing: Billing
  callAudio: CallAudio
  callObserver: CallObserver
  cloudSync: CloudSync
  connectivity: Connectivity
  crashReporter: CrashReporter
  databaseProvider: DatabaseProvider
  device: Device
  filePicker: FilePicker
  fileStorage: FileStorage
  haptics: Haptics
  httpTransport: HttpTransport
  keyValueStorage: KeyValueStorage
  microphoneRecorder: MicrophoneRecorder
  permissions: Permissions
  personalVoice: PersonalVoice
  speechSynthesizer: SpeechSynthesizer
  wakeLock: WakeLock
}
