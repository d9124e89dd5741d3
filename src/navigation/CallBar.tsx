import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { ContentColumn } from '@/components/ContentColumn'
import { Icon } from '@/components/Icon'
import { IconCircle } from '@/components/IconCircle'
import { PressableSurface } from '@/components/PressableSurface'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { iconSizes, radii, sizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useIsLargeFontScale } from '@/components/useFontScale'
import { formatDuration } from '@/i18n/formatDuration'
import { useRuntime } from '@/runtime/RuntimeContext'
import { StopButton } from '@/screens/shared/StopButton'
import { useElapsedSeconds } from '@/screens/shared/useElapsedSeconds'

/** A component of its own, so that a tick renders nothing else. */
function CallTimer({ startedAt }: { startedAt: string }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const duration = formatDuration(useElapsedSeconds(startedAt), 'mm:ss')

  return (
    <ThemedText
      variant="label"
      color="success"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.timer}
    >
      {t('talk.banner.joined', { duration })}
    </ThemedText>
  )
}

/** Shown above the tab bar while a call is joined, on every tab but Talk. */
export function CallBar(): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const isLargeFontScale = useIsLargeFontScale()
  const session = useStore(useRuntime().calls.store, (state) => state.session)
  if (!session) return null

  return (
    <View style={styles.bar}>
      <ContentColumn style={styles.controls}>
        <PressableSurface
          color="successTint"
          pressedColor="successTintPressed"
          onPress={() => navigation.navigate('Tabs', { screen: 'Talk' })}
          style={styles.talkButton}
        >
          {!isLargeFontScale && (
            <IconCircle
              icon="phone-call"
              size={34}
              color="onAccent"
              backgroundColor="success"
            />
          )}
          <View style={styles.text}>
            <CallTimer startedAt={session.startedAt} />
            <ThemedText
              variant="caption"
              color="success"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t('common.backToTalk')}
            </ThemedText>
          </View>
          <Icon name="chevron-right" size={iconSizes.sm} color="success" />
        </PressableSurface>
        <StopButton size={sizes.largeControl} />
      </ContentColumn>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingVertical: spacing.xs, backgroundColor: colors.background },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  talkButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.largeControl,
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
  timer: { fontVariant: ['tabular-nums'] },
}))
