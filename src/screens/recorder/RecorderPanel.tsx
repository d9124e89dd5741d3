import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { spacing } from '@/components/theme/tokens'
import { LevelMeter } from './LevelMeter'
import {
  RecorderControls,
  type RecorderControlsProps,
} from './RecorderControls'
import { RecorderTimer } from './RecorderTimer'

const MIN_REGULAR_LAYOUT_HEIGHT = 740

/** The timer, the level meter and the controls. */
export function RecorderPanel(
  props: Omit<RecorderControlsProps, 'isRecording'>
): ReactElement {
  const { recorder } = props
  const { height, fontScale } = useWindowDimensions()
  const isCompact = height / fontScale < MIN_REGULAR_LAYOUT_HEIGHT
  const isRecording = useStore(
    recorder.store,
    ({ phase }) => phase === 'recording' || phase === 'stopping'
  )

  return (
    <View style={[styles.panel, isCompact && styles.compact]}>
      <RecorderTimer recorder={recorder} isRecording={isRecording} />
      <LevelMeter
        recorder={recorder}
        isRecording={isRecording}
        height={isCompact ? 36 : 88}
      />
      <RecorderControls {...props} isRecording={isRecording} />
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  compact: { gap: spacing.sm },
})
