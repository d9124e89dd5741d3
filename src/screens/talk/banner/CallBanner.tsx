import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { PressableSurface } from '@/components/PressableSurface'
import { useRuntime } from '@/runtime/RuntimeContext'
import { createTapGuard } from '@/utils/createTapGuard'
import { BannerStatus } from './BannerStatus'
import { useBannerStyles } from './bannerStyles'
import { JoinedBanner } from './JoinedBanner'

interface CallBannerProps {
  hasCaption: boolean
}

export const CallBanner = memo(function CallBanner({
  hasCaption,
}: CallBannerProps): ReactElement {
  const { calls } = useRuntime()
  const { call, session } = useStore(calls.store)
  // The help button replaces Join, so a repeated tap must not open it.
  const [acceptControlTap] = useState(createTapGuard)
  const acceptTap = (): boolean => acceptControlTap('banner')

  function joinDetectedCall(): void {
    if (acceptTap()) calls.joinCall()
  }

  if (session)
    return (
      <JoinedBanner
        startedAt={session.startedAt}
        hasCaption={hasCaption}
        acceptTap={acceptTap}
      />
    )
  if (call)
    return <DetectedBanner hasCaption={hasCaption} onJoin={joinDetectedCall} />
  return <IdleBanner hasCaption={hasCaption} onJoin={calls.joinCall} />
})

interface JoinBannerProps extends CallBannerProps {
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

  return (
    <PressableSurface
      aria-label={t('talk.banner.detected')}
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
        title={t('talk.banner.detected')}
        titleColor="onAccent"
        caption={t('talk.banner.detectedCaption')}
        hasCaption={hasCaption}
      />
      <Icon name="arrow-right" color="onAccent" />
    </PressableSurface>
  )
}
