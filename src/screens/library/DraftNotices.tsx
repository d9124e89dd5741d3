import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Notice } from '@/components/Notice'
import { spacing } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatClipDuration } from '@/screens/shared/library/formatRecording'

/** Offers each unsaved recording for review, whatever the plan's limits. */
export function DraftNotices(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { drafts } = useStore(useRuntime().recordings.drafts.store)
  if (drafts.length === 0) return null

  return (
    <View style={styles.notices}>
      {drafts.map(({ id, durationSec }) => (
        <Notice
          key={id}
          tone="info"
          icon="mic"
          title={t('library.draft.title', {
            duration: formatClipDuration(durationSec),
          })}
          message={t('library.draft.message')}
          onPress={() => navigation.navigate('Recorder', { draftId: id })}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  notices: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
})
