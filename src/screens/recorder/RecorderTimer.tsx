import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { radii, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { FREE_LIMITS } from '@/features/premium/limits'
import type { Recorder } from '@/features/recordings/recorder/Recorder'
import { formatDuration } from '@/i18n/formatDuration'
import { formatClipDuration } from '@/screens/shared/library/formatRecording'
import { useIsPremium } from '@/screens/shared/useIsPremium'

/** A larger timer would push the controls off a small screen. */
const MAX_TIMER_FONT_SCALE = 1.2

interface RecorderTimerProps {
  recorder: Recorder
  isRecording: boolean
}

export function RecorderTimer({
  recorder,
  isRecording,
}: RecorderTimerProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const isPremium = useIsPremium()
  const draft = useStore(recorder.store, (state) => state.draft)
  const elapsedSec = useStore(recorder.meterStore, ({ durationSec }) =>
    Math.floor(durationSec)
  )
  const limit = FREE_LIMITS.recordingDurationSec
  const remainingSec = Math.max(limit - elapsedSec, 0)
  const idleStatus = draft ? 'unsaved' : 'ready'

  return (
    <View accessible style={styles.timer}>
      <View style={styles.status}>
        {isRecording && <View style={styles.indicator} />}
        <ThemedText
          variant="bodyStrong"
          color={isRecording ? 'danger' : 'textMuted'}
        >
          {t(`recorder.status.${isRecording ? 'recording' : idleStatus}`)}
        </ThemedText>
      </View>
      <ThemedText
        role="timer"
        variant="timer"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TIMER_FONT_SCALE}
      >
        {isRecording
          ? formatDuration(elapsedSec)
          : formatClipDuration(draft?.durationSec ?? 0)}
      </ThemedText>
      {!isPremium && (
        <ThemedText variant="caption" color="textMuted" align="center">
          {isRecording
            ? t('recorder.remaining', { count: remainingSec })
            : t('recorder.freeLimit', { limit })}
        </ThemedText>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  timer: { alignItems: 'center', gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  indicator: {
    width: 11,
    height: 11,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}))
