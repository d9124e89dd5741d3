import Slider from '@react-native-community/slider'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { IconButton } from './IconButton'
import { sizes, spacing } from './theme/tokens'
import { useTheme } from './theme/useTheme'
import { ThemedText } from './ThemedText'

const MIN_LABEL_WIDTH = 72
const VALUE_FRACTION_DIGIT_COUNT = 4
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface SliderRowProps {
  label: string
  value: number
  minimumValue: number
  maximumValue: number
  step: number
  formatValue: (value: number) => string
  /** Called after each step and at the end of a drag. */
  onValueChange: (value: number) => void
}

export function SliderRow({
  label,
  value,
  minimumValue,
  maximumValue,
  step,
  formatValue,
  onValueChange,
}: SliderRowProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const [dragValue, setDragValue] = useState<number | null>(null)

  function getStepIndex(sliderValue: number): number {
    return Math.round((sliderValue - minimumValue) / step)
  }

  function updateDragValue(sliderValue: number): void {
    setDragValue((current) => (current === null ? null : sliderValue))
  }

  function commitValue(rawValue: number): void {
    const steppedValue = minimumValue + getStepIndex(rawValue) * step
    const roundedValue = Number(
      steppedValue.toFixed(VALUE_FRACTION_DIGIT_COUNT)
    )
    setDragValue(null)
    onValueChange(Math.min(maximumValue, Math.max(minimumValue, roundedValue)))
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={{ minWidth: MIN_LABEL_WIDTH * fontScale }}>
        <ThemedText variant="bodyStrong">{label}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {formatValue(dragValue ?? value)}
        </ThemedText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          variant="text"
          shape="round"
          disabled={value <= minimumValue}
          onPress={() => commitValue(value - step)}
        />
        <View
          accessible
          // iOS derives no adjustable trait from `role="slider"`.
          accessibilityRole="adjustable"
          aria-label={label}
          // The native value props accept integers only.
          aria-valuemin={0}
          aria-valuemax={getStepIndex(maximumValue)}
          aria-valuenow={getStepIndex(value)}
          aria-valuetext={formatValue(value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            commitValue(
              nativeEvent.actionName === 'increment'
                ? value + step
                : value - step
            )
          }
          style={styles.track}
        >
          <View aria-hidden>
            <Slider
              tapToSeek
              value={value}
              minimumValue={minimumValue}
              maximumValue={maximumValue}
              step={step}
              onSlidingStart={setDragValue}
              onValueChange={updateDragValue}
              onSlidingComplete={commitValue}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.border}
              thumbTintColor={colors.accent}
              style={styles.slider}
            />
          </View>
        </View>
        <IconButton
          icon="plus"
          label={t('common.increase', { label })}
          variant="text"
          shape="round"
          disabled={value >= maximumValue}
          onPress={() => commitValue(value + step)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: sizes.cardPadding,
    paddingRight: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 190,
  },
  track: { flex: 1 },
  slider: { height: sizes.minTouchTarget },
})
