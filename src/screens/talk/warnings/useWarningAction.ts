import { useNavigation } from '@react-navigation/native'
import { DEFAULT_SETTINGS } from '@/features/settings/settingsSchema'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Warning } from './useWarning'

/** Returns the handler that fixes `warning`, or opens the screen that explains it. */
export function useWarningAction(warning: Warning): () => void {
  const navigation = useNavigation()
  const { services, settings } = useRuntime()
  const openVoices = (): void =>
    navigation.navigate('Tabs', { screen: 'Voices' })

  switch (warning) {
    case 'engineMissing':
      return () =>
        void services.speechSynthesizer.openEngineInstaller().catch(openVoices)
    case 'appVolumeZero':
      return () => settings.updateSettings({ volume: DEFAULT_SETTINGS.volume })
    case 'systemVolumeZero':
    case 'speakerRequired':
      return () => navigation.navigate('CallAudio')
    case 'voiceMissing':
    case 'voiceLocked':
      return openVoices
  }
}
