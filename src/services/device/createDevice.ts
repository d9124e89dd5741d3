import { Linking, Platform } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import { getLocales, uses24HourClock } from 'react-native-localize'
import { shallow } from 'zustand/vanilla/shallow'
import type { Device } from './Device'
import { loadInstallId } from './loadInstallId'

const FALLBACK_LANGUAGE_TAG = 'en'

function readLanguageTags(): Device['languageTags'] {
  const [firstTag = FALLBACK_LANGUAGE_TAG, ...otherTags] = getLocales().map(
    (locale) => locale.languageTag
  )
  return [firstTag, ...otherTags]
}

export function createDevice(): Device {
  let languageTags = readLanguageTags()
  let installId: Promise<string> | null = null

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    // After a language change, Android remounts the app in the same process.
    get languageTags() {
      const currentTags = readLanguageTags()
      // Unchanged tags keep their identity, because hooks depend on it.
      if (!shallow(languageTags, currentTags)) languageTags = currentTags
      return languageTags
    },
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
