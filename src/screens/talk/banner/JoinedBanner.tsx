import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { PressableSurface } from '@/components/PressableSurface'
import { formatDuration } from '@/i18n/formatDuration'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useElapsedSeconds } from '@/screens/shared/useElapsedSeconds'
import { BannerStatus } from './BannerStatus'
import { useBannerStyles } from './bannerStyles'
import { useCallOutput } from './useCallOutput'

interface JoinedBannerProps {
  startedAt: string
  hasCaption: boolean
  acceptTap: () => boolean
}

export function JoinedBanner({
  startedAt,
  hasCaption,
  acceptTap,
}: JoinedBannerProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { calls } = useRuntime()
  const styles = useBannerStyles()
  const duration = formatDuration(useElapsedSeconds(startedAt), 'mm:ss')
  const title = t('talk.banner.joined', { duration })
  const caption = t(`talk.output.${useCallOutput()}`)

  function openHelp(): void {
    if (acceptTap()) navigation.navigate('CallAudio')
  }

  return (
    <View
      testID="call-banner"
      style={[styles.banner, !hasCaption && styles.compact, styles.joined]}
    >
      <PressableSurface
        aria-label={[title, caption, t('talk.banner.help')].join('\n')}
        pressedColor="successTintPressed"
        onPress={openHelp}
        style={styles.helpButton}
      >
        <BannerStatus
          iconProps={{
            icon: 'phone-call',
            color: 'onAccent',
            backgroundColor: 'success',
          }}
          title={title}
          titleColor="success"
          titleIcon="circle-question-mark"
          caption={caption}
          hasCaption={hasCaption}
        />
      </PressableSurface>
      <Button
        size="compact"
        variant="raised"
        label={t('talk.banner.leave')}
        onPress={calls.leaveCall}
      />
    </View>
  )
}
