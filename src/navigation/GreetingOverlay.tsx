import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { ContentColumn } from '@/components/ContentColumn'
import { Notice } from '@/components/Notice'
import { spacing } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PendingGreeting } from '@/screens/shared/PendingGreeting'

/**
 * Offers Cancel, then Stop, when Auto-Join stays on a screen with unsaved work.
 * As an overlay, it moves no control that the user is about to tap.
 */
export function GreetingOverlay(): ReactElement {
  return (
    <View style={styles.overlay}>
      <ContentColumn>
        <PendingGreeting />
        <PlayingGreeting />
      </ContentColumn>
    </View>
  )
}

function PlayingGreeting(): ReactElement | null {
  const { t } = useTranslation()
  const { greetings, playback } = useRuntime()
  const greeting = useStore(greetings.store, (state) => state.greeting)
  const isPlayingInCall = useStore(
    playback.store,
    ({ activeSourceIds, canPreview }) =>
      !canPreview && greeting !== null && activeSourceIds.includes(greeting.id)
  )

  if (!isPlayingInCall) return null
  return (
    <Notice
      tone="info"
      icon="hand"
      message={t('talk.playingGreeting')}
      action={{ label: t('common.stop'), onPress: playback.stopPlayback }}
    />
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: spacing.xxs, left: 0, right: 0 },
})
