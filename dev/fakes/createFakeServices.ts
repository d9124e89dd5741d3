import { applyFakeStates, type FakeStates } from './applyFakeStates'
import type { AudioDecoder } from './audio/simulatedAudioDecoder'
import type { Microphone } from './audio/simulatedMicrophone'
import { createFakeAppLifecycle } from './createFakeAppLifecycle'
import { createFakeAudioPlayer } from './createFakeAudioPlayer'
import { createFakeBilling, type FakeBillingAccount } from './createFakeBilling'
import { createFakeCallAudio } from './createFakeCallAudio'
import { createFakeCallObserver } from './createFakeCallObserver'
import {
  createFakeCloudSync,
  type FakeCloudAccount,
} from './createFakeCloudSync'
import { createFakeConnectivity } from './createFakeConnectivity'
import { createFakeCrashReporter } from './createFakeCrashReporter'
import {
  createFakeDatabaseProvider,
  type DeferCall,
} from './createFakeDatabaseProvider'
import { createFakeDevice, type DeviceOptions } from './createFakeDevice'
import { createFakeFilePicker, type FileDialog } from './createFakeFilePicker'
import { createFakeFileStorage } from './createFakeFileStorage'
import { createFakeHaptics } from './createFakeHaptics'
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage'
import { createFakeMicrophoneRecorder } from './createFakeMicrophoneRecorder'
import { createFakePermissions } from './createFakePermissions'
import { createFakePersonalVoice } from './createFakePersonalVoice'
import { createFakeSpeechSynthesizer } from './createFakeSpeechSynthesizer'
import { createFakeWakeLock } from './createFakeWakeLock'
import {
  createFetchTransport,
  type FetchFunction,
} from './createFetchTransport'
import type { FakeServices } from './FakeServices'
import type { SpeechEngine } from './speech/simulateSpeech'
import { createFakeDisk } from './storage/createFakeDisk'

/** The preview supplies the browser's implementations. The defaults use timers. */
export interface MediaDrivers {
  speechEngine?: SpeechEngine
  audioDecoder?: AudioDecoder
  microphone?: Microphone
  fileDialog?: FileDialog
}

export interface FakeServicesOptions
  extends DeviceOptions, FakeStates, MediaDrivers {
  isPremium?: boolean
  billingAccount?: FakeBillingAccount
  cloudAccount?: FakeCloudAccount
  /** Reaches the sync server, which is unreachable by default. */
  fetch?: FetchFunction
  apiBaseUrl?: string
  deferDatabaseCall?: DeferCall
}

export function createFakeServices(
  options: FakeServicesOptions = {}
): FakeServices {
  const { speechEngine, audioDecoder, microphone, fileDialog, fetch } = options
  const device = createFakeDevice(options)
  const disk = createFakeDisk()
  const connectivity = createFakeConnectivity()
  const fileStorage = createFakeFileStorage(disk)
  const callObserver = createFakeCallObserver(device)
  const personalVoice = createFakePersonalVoice(device)

  const services: FakeServices = {
    appLifecycle: createFakeAppLifecycle(),
    audioPlayer: createFakeAudioPlayer(fileStorage, audioDecoder),
    billing: createFakeBilling({
      account: options.billingAccount,
      device,
      connectivity,
    }),
    callAudio: createFakeCallAudio(device, callObserver),
    callObserver,
    cloudSync: createFakeCloudSync({
      account: options.cloudAccount,
      connectivity,
    }),
    connectivity,
    crashReporter: createFakeCrashReporter(),
    databaseProvider: createFakeDatabaseProvider(
      disk,
      options.deferDatabaseCall
    ),
    device,
    disk,
    filePicker: createFakeFilePicker(fileStorage, fileDialog),
    fileStorage,
    haptics: createFakeHaptics(),
    httpTransport: createFetchTransport({
      fetch,
      baseUrl: options.apiBaseUrl,
      fileStorage,
      connectivity,
    }),
    keyValueStorage: createFakeKeyValueStorage(disk),
    microphoneRecorder: createFakeMicrophoneRecorder({
      disk,
      fileStorage,
      microphone,
    }),
    permissions: createFakePermissions(device),
    personalVoice,
    speechSynthesizer: createFakeSpeechSynthesizer({
      device,
      personalVoice,
      speechEngine,
    }),
    wakeLock: createFakeWakeLock(),
  }
  if (options.isPremium) services.billing.grantPremium()
  applyFakeStates(services, options)
  return services
}
