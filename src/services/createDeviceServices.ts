import { config } from '@/config'
import { createDeviceAppLifecycle } from './app-lifecycle/createDeviceAppLifecycle'
import { createAudioSession } from './audio-output/createAudioSession'
import { createDeviceAudioPlayer } from './audio-player/createDeviceAudioPlayer'
import { createDeviceBilling } from './billing/createDeviceBilling'
import { createDeviceCallAudio } from './call-audio/createDeviceCallAudio'
import { createDeviceCallObserver } from './call-observer/createDeviceCallObserver'
import { createDeviceCloudSync } from './cloud-sync/createDeviceCloudSync'
import { createDeviceConnectivity } from './connectivity/createDeviceConnectivity'
import { createDeviceCrashReporter } from './crash-reporter/createDeviceCrashReporter'
import { createDeviceDatabaseProvider } from './database/createDeviceDatabaseProvider'
import { createDevice } from './device/createDevice'
import { createDeviceFilePicker } from './file-picker/createDeviceFilePicker'
import { createDeviceFileStorage } from './file-storage/createDeviceFileStorage'
import { createDeviceHaptics } from './haptics/createDeviceHaptics'
import { createDeviceHttpTransport } from './http-transport/createDeviceHttpTransport'
import { createDeviceKeyValueStorage } from './key-value-storage/createDeviceKeyValueStorage'
import { createDeviceMicrophoneRecorder } from './microphone-recorder/createDeviceMicrophoneRecorder'
import { createDevicePermissions } from './permissions/createDevicePermissions'
import { createDevicePersonalVoice } from './personal-voice/createDevicePersonalVoice'
import type { Services } from './Services'
import { createDeviceSpeechSynthesizer } from './speech-synthesizer/createDeviceSpeechSynthesizer'
import { createDeviceWakeLock } from './wake-lock/createDeviceWakeLock'

/**
 * Call once per process. The databases, the file system and the audio library
 * are opened on first use, so that speech does not depend on them.
 */
export function createDeviceServices(): Services {
  const device = createDevice()
  const crashReporter = createDeviceCrashReporter(config, device.platform)
  const audioSession = createAudioSession()

  return {
    appLifecycle: createDeviceAppLifecycle(),
    audioPlayer: createDeviceAudioPlayer(audioSession),
    billing: createDeviceBilling(),
    callAudio: createDeviceCallAudio(),
    callObserver: createDeviceCallObserver(),
    cloudSync: createDeviceCloudSync(),
    connectivity: createDeviceConnectivity(),
    crashReporter,
    databaseProvider: createDeviceDatabaseProvider(),
    device,
    filePicker: createDeviceFilePicker(),
    fileStorage: createDeviceFileStorage(),
    haptics: createDeviceHaptics(),
    httpTransport: createDeviceHttpTransport(config.apiBaseUrl),
    keyValueStorage: createDeviceKeyValueStorage(),
    microphoneRecorder: createDeviceMicrophoneRecorder(audioSession),
    permissions: createDevicePermissions(device.platform),
    personalVoice: createDevicePersonalVoice(),
    speechSynthesizer: createDeviceSpeechSynthesizer(audioSession, device),
    wakeLock: createDeviceWakeLock(),
  }
}
