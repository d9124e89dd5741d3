import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { useStore } from 'zustand'
import { radii } from '@/components/theme/tokens'
import { useTheme } from '@/components/theme/useTheme'
import { METER_BAR_COUNT } from '@/features/recordings/recorder/createRecorderMeter'
import type { Recorder } from '@/features/recordings/recorder/Recorder'

const BAR_WIDTH = 4

interface LevelMeterProps {
  recorder: Recorder
  isRecording: boolean
  height: number
}

export function LevelMeter({
  recorder,
  isRecording,
  height,
}: LevelMeterProps): ReactElement {
  const { colors } = useTheme()
  const levels = useStore(recorder.meterStore, (state) => state.levels)

  function getBarStyle(level: number | undefined): ViewStyle {
    if (level === undefined) return { backgroundColor: colors.border }
    return {
      height: level * height,
      backgroundColor: isRecording ? colors.danger : colors.accent,
    }
  }

  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {Array.from({ length: METER_BAR_COUNT }, (_, index) => (
        <View key={index} style={[styles.bar, getBarStyle(levels[index])]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: METER_BAR_COUNT * BAR_WIDTH * 2,
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radii.full },
})
