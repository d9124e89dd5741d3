import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { PressableSurface } from '@/components/PressableSurface'
import { useRuntime } from '@/runtime/RuntimeContext'
import { createTapGuard } from '@/utils/createTapGuard'
import type { Warning } from '../warnings/useWarning'
import { BannerStatus } from './BannerStatus'
import { useBannerStyles } from './bannerStyles'
import { JoinedBanner } from './JoinedBanner'
import { WarningBanner } from './WarningBanner'

interface CallBannerProps {
  hasCaption: boolean
  /** Replaces the call status, on a screen too short for a notice. */
  warning: Warning | null
}

export const CallBanner = memo(function CallBanner({
  hasCaption,
  warning,
}: CallBannerProps): ReactElement {
  const { calls } = useRuntime()
  const { call, session } = useStore(calls.store)
  // The help button replaces Join, so a repeated tap must not open it.
  const [acceptControlTap] = useState(createTapGuard)
  const acceptTap = (): boolean => acceptControlTap('banner')

  function joinDetectedCall(): void {
    if (acceptTap()) calls.joinCall()
  }

  if (call && !session) {
    return <DetectedBanner hasCaption={hasCaption} onJoin={joinDetectedCall} />
  }
  if (warning) return <WarningBanner warning={warning} acceptTap={acceptTap} />
  if (session) {
    return (
      <JoinedBanner
        key={session.id}
        startedAt={session.startedAt}
        hasCaption={hasCaption}
        acceptTap={acceptTap}
      />
    )
  }
  return <IdleBanner hasCaption={hasCaption} onJoin={calls.joinCall} />
})

interface JoinBannerProps {
  hasCaption: boolean
  onJoin: () => void
}

function IdleBanner({ hasCaption, onJoin }: JoinBannerProps): ReactElement {
  const { t } = useTranslation()
  const styles = useBannerStyles()
  const route = useStore(
    useRuntime().calls.audio.store,
    (status) => status.route
  )
  const isExternalRoute = route === 'headphones' || route === 'bluetooth'

  return (
    <View style={[styles.banner, !hasCaption && styles.compact, styles.idle]}>
      <BannerStatus
        iconProps={{
          icon: 'phone-off',
          color: 'textMuted',
          backgroundColor: 'background',
        }}
        title={t('talk.banner.idle')}
        caption={t(
          isExternalRoute ? `talk.output.${route}` : 'talk.banner.idleCaption'
        )}
        captionColor="textMuted"
        hasCaption={hasCaption}
      />
      <Button
        size="compact"
        variant="tinted"
        label={t('talk.banner.join')}
        onPress={onJoin}
      />
    </View>
  )
}

function DetectedBanner({ hasCaption, onJoin }: JoinBannerProps): ReactElement {
  const { t } = useTranslation()
  const styles = useBannerStyles()
  const title = t('talk.banner.detected')
  const caption = t('talk.banner.detectedCaption')

  return (
    <PressableSurface
      aria-label={[title, caption].join('\n')}
      color="accent"
      pressedColor="accentPressed"
      onPress={onJoin}
      style={[styles.banner, !hasCaption && styles.compact, styles.detected]}
    >
      <BannerStatus
        iconProps={{
          icon: 'phone-incoming',
          color: 'accent',
          backgroundColor: 'onAccent',
        }}
        title={title}
        titleColor="onAccent"
        caption={caption}
        hasCaption={hasCaption}
      />
      <Icon name="arrow-right" color="onAccent" />
    </PressableSurface>
  )
}
