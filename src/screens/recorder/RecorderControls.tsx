import { useId, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useIsLargeFontScale } from '@/components/useFontScale'
import type { Recorder } from '@/features/recordings/recorder/Recorder'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useCallPhase } from '@/screens/shared/useCallPhase'
import { usePreview } from '@/screens/shared/usePreview'
import { createTapGuard } from '@/utils/createTapGuard'
import { RecorderButton } from './RecorderButton'

/** These share a position, so a repeated tap must not undo the first. */
const PRIMARY_ACTIONS = {
  record: { icon: 'mic', variant: 'danger' },
  stopRecording: { icon: 'stop-filled', variant: 'danger' },
  recordAgain: { icon: 'rotate-ccw', variant: 'dangerTinted' },
} as const

export interface RecorderControlsProps {
  recorder: Recorder
  isRecording: boolean
  disabled: boolean
  onRecordAgain: () => void
  onDiscard: () => void
}

export function RecorderControls({
  recorder,
  isRecording,
  disabled,
  onRecordAgain,
  onDiscard,
}: RecorderControlsProps): ReactElement {
  const { t } = useTranslation()
  const isLargeFontScale = useIsLargeFontScale()
  const { playback, services } = useRuntime()
  const { phase, draft } = useStore(recorder.store)
  const isInCall = useCallPhase() !== 'idle'
  const [acceptTap] = useState(createTapGuard)
  const sourceId = useId()
  const preview = usePreview(sourceId, previewDraft)

  const canReview = phase === 'idle' && draft !== null && !disabled
  const idleAction = draft ? 'recordAgain' : 'record'
  const primaryAction = isRecording ? 'stopRecording' : idleAction

  function previewDraft(): void {
    if (!draft) return
    const { id: recordingId, path, durationSec } = draft
    playback.previewContent(
      { kind: 'recording', recordingId, title: '', path, durationSec },
      sourceId
    )
  }

  function runPrimaryAction(): void {
    if (!acceptTap('primaryAction')) return
    services.haptics.triggerFeedback(isRecording ? 'stop' : 'selection')
    if (isRecording) void recorder.stopRecording('user')
    else if (draft) onRecordAgain()
    else void recorder.startRecording()
  }

  const primaryButton = (
    <RecorderButton
      {...PRIMARY_ACTIONS[primaryAction]}
      isPrimary
      label={t(`recorder.${primaryAction}`)}
      disabled={disabled || isInCall}
      onPress={runPrimaryAction}
    />
  )

  return (
    <>
      {/* Three enlarged labels do not fit on one row. */}
      {isLargeFontScale && <View style={styles.controls}>{primaryButton}</View>}
      <View style={styles.controls}>
        <RecorderButton
          icon="trash-2"
          variant="neutral"
          label={t('recorder.discardDialog.confirm')}
          disabled={!canReview}
          onPress={onDiscard}
        />
        {!isLargeFontScale && primaryButton}
        <RecorderButton
          icon={preview.isPlaying ? 'stop-filled' : 'play-filled'}
          variant={preview.isPlaying ? 'dangerTinted' : 'tinted'}
          label={t(preview.isPlaying ? 'common.stop' : 'recorder.play')}
          disabled={!canReview || !preview.canPreview}
          onPress={preview.togglePreview}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', width: '100%', maxWidth: 330 },
})
