import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/Notice'
import type { Warning } from './useWarning'
import { useWarningAction } from './useWarningAction'

interface WarningNoticeProps {
  warning: Warning
  onDismissVoiceWarning: () => void
}

export function WarningNotice({
  warning,
  onDismissVoiceWarning,
}: WarningNoticeProps): ReactElement {
  const { t } = useTranslation()
  const message = t(`talk.warnings.${warning}`)
  const onPress = useWarningAction(warning)

  switch (warning) {
    case 'engineMissing':
      return (
        <Notice
          tone="danger"
          message={message}
          action={{ label: t('talk.warningActions.install'), onPress }}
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
          action={{ label: t('talk.warningActions.raiseVolume'), onPress }}
        />
      )
    case 'speakerRequired':
      return (
        <Notice
          tone="warning"
          icon="volume-2"
          message={message}
          onPress={onPress}
        />
      )
    case 'voiceMissing':
    case 'voiceLocked':
      return (
        <Notice
          tone="info"
          message={message}
          action={{ label: t('talk.warningActions.chooseVoice'), onPress }}
          onDismiss={onDismissVoiceWarning}
        />
      )
  }
}
