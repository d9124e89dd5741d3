import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { PressableSurface } from '@/components/PressableSurface'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useCallPhase } from '@/screens/shared/useCallPhase'
import type { Warning } from '../warnings/useWarning'
import { useWarningAction } from '../warnings/useWarningAction'
import { BannerStatus } from './BannerStatus'
import { useBannerStyles } from './bannerStyles'

interface WarningBannerProps {
  warning: Warning
  acceptTap: () => boolean
}

export function WarningBanner({
  warning,
  acceptTap,
}: WarningBannerProps): ReactElement {
  const { t } = useTranslation()
  const { calls } = useRuntime()
  const styles = useBannerStyles()
  const isJoined = useCallPhase() === 'joined'
  const runAction = useWarningAction(warning)
  const title = t(`talk.shortWarnings.${warning}`)
  const message = t(`talk.warnings.${warning}`)

  return (
    <View style={[styles.banner, styles.compact, styles.warning]}>
      <PressableSurface
        aria-label={[title, message].join('\n')}
        pressedColor="warningTintPressed"
        onPress={() => {
          if (acceptTap()) runAction()
        }}
        style={styles.helpButton}
      >
        <BannerStatus
          iconProps={{
            icon: 'triangle-alert',
            color: 'warning',
            backgroundColor: 'background',
          }}
          title={title}
          titleColor="warning"
          titleIcon="chevron-right"
          caption={message}
          hasCaption={false}
        />
      </PressableSurface>
      <Button
        size="compact"
        variant="raised"
        label={t(isJoined ? 'talk.banner.leave' : 'talk.banner.join')}
        onPress={isJoined ? calls.leaveCall : calls.joinCall}
      />
    </View>
  )
}
