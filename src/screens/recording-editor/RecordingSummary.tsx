import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { ThemedText } from '@/components/ThemedText'
import { useFontScale } from '@/components/useFontScale'
import type { Recording } from '@/features/library/LibraryItem'
import { getItemContent } from '@/features/playback/getItemContent'
import { formatRecordingDetails } from '@/screens/shared/library/formatRecording'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'
import { PreviewButton } from '@/screens/shared/PreviewButton'

const MIN_DETAILS_WIDTH = 110

interface RecordingSummaryProps {
  recording: Recording
}

export function RecordingSummary({
  recording,
}: RecordingSummaryProps): ReactElement {
  const { t, i18n } = useTranslation()
  const fontScale = useFontScale()
  const { mediaState } = recording

  return (
    <>
      <Card style={styles.card}>
        <PreviewButton
          content={getItemContent(recording)}
          disabled={mediaState !== 'available'}
        />
        <ThemedText
          variant="caption"
          color="textMuted"
          style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}
        >
          {formatRecordingDetails(recording, i18n)}
        </ThemedText>
      </Card>
      {mediaState === 'missing' && (
        <Notice tone="warning" message={t('library.editor.audioMissing')} />
      )}
      {mediaState === 'downloading' && (
        <Notice
          tone="info"
          icon="cloud-download"
          message={t('library.editor.audioDownloading')}
        />
      )}
      <PlaybackFailureNotice />
    </>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  details: { flexGrow: 1, flexShrink: 1 },
})
