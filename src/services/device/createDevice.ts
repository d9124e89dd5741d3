import { Linking, Platform } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import { getLocales, uses24HourClock } from 'react-native-localize'
import type { Device } from './Device'
import { loadInstallId } from './loadInstallId'

const FALLBACK_LANGUAGE_TAG = 'en'

export function createDevice(): Device {
  const [firstTag = FALLBACK_LANGUAGE_TAG, ...otherTags] = getLocales().map(
    (locale) => locale.languageTag
  )
  let installId: Promise<string> | null = null

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    languageTags: [firstTag, ...otherTags],
    uses24HourClock: uses24HourClock(),
    getInstallId: () => {
      installId ??= loadInstallId().catch((error: unknown) => {
        installId = null
        throw error
      })
      return installId
    },
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    openUrl: async (url) => {
      await Linking.openURL(url)
    },
  }
}
