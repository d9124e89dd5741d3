import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/Notice'
import { DEFAULT_SETTINGS } from '@/features/settings/settingsSchema'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Warning } from './useWarning'

interface WarningNoticeProps {
  warning: Warning
  onDismissVoiceWarning: () => void
}

export function WarningNotice({
  warning,
  onDismissVoiceWarning,
}: WarningNoticeProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { services, settings } = useRuntime()
  const message = t(`talk.warnings.${warning}`)

  switch (warning) {
    case 'engineMissing':
      return (
        <Notice
          tone="danger"
          message={message}
          action={{
            label: t('talk.warningActions.install'),
            onPress: () =>
              void services.speechSynthesizer.openEngineInstaller(),
          }}
        />
      )
    case 'systemVolumeZero':
      return <Notice tone="warning" icon="volume-x" message={message} />
    case 'appVolumeZero':
      return (
        <Notice
          tone="warning"
          icon="volume-x"
          message={message}
          action={{
            label: t('talk.warningActions.raiseVolume'),
            onPress: () =>
              settings.updateSettings({ volume: DEFAULT_SETTINGS.volume }),
          }}
        />
      )
    case 'speakerRequired':
      return (
        <Notice
          tone="warning"
          icon="volume-2"
          message={message}
          onPress={() => navigation.navigate('CallAudio')}
        />
      )
    case 'voiceMissing':
    case 'voiceLocked':
      return (
        <Notice
          tone="info"
          message={message}
          action={{
            label: t('talk.warningActions.chooseVoice'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Voices' }),
          }}
          onDismiss={onDismissVoiceWarning}
        />
      )
  }
}
