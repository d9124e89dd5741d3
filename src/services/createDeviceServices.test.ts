import { NativeModules, Platform } from 'react-native'
import '@dev/native-mocks/nativeCallAudio'
import { createUtterance } from '@dev/native-mocks/createUtterance'
import { nativeTts, resetNativeTts } from '@dev/native-mocks/nativeTts'

// SQLite, RNFSManager, AudioAPIModule and RNAsyncStorage are absent, and the
// empty modules throw on any call.
Object.assign(NativeModules, {
  NativeAppDirectories: {},
  NativeBilling: {},
  NativeCallObserver: {},
  NativeCloudStorage: {},
  NativePersonalVoice: {},
  NativeWakeLock: {},
  RNBootSplash: {},
  RNCallKeep: { addListener: jest.fn(), removeListeners: jest.fn() },
  RNCNetInfo: { configure: jest.fn() },
  RNDocumentPicker: {},
  RNHapticFeedback: {},
  RNLocalize: { getLocales: () => [], uses24HourClock: () => true },
  RNPermissions: {},
})
const { createDeviceServices } = jest.requireActual('./createDeviceServices')

afterEach(() => jest.restoreAllMocks())

describe.each(['ios', 'android'])(
  'on %s with broken storage and audio libraries',
  (platform) => {
    let services

    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', platform)
      resetNativeTts()
      services = createDeviceServices()
    })

    it('speaks', async () => {
      await services.speechSynthesizer.hasEngine()
      services.speechSynthesizer.speakUtterance(createUtterance(), {})
      expect(nativeTts.queuedTexts).toEqual(['Yes'])
    })

    it('rejects the other operations instead of throwing', async () => {
      const results = await Promise.allSettled([
        services.audioPlayer.getDurationSec('recordings/a.m4a'),
        services.databaseProvider.openDatabase('library'),
        services.device.getInstallId(),
        services.fileStorage.listFiles('drafts'),
        services.keyValueStorage.getItem('rate'),
        services.microphoneRecorder.startRecording({}),
      ])
      expect(results.map(({ status }) => status)).not.toContain('fulfilled')
    })

    it('fails a file, so that the queue continues', async () => {
      const playback = {
        path: 'recordings/a.m4a',
        volume: 1,
        delivery: 'local',
      }
      const failure = await new Promise((onError) =>
        services.audioPlayer.playFile(playback, { onError })
      )
      expect(failure).toBe('audioUnavailable')
    })
  }
)
