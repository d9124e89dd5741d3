import { useLayoutEffect, useMemo, useRef } from 'react'
import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler'
import { withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { ANIMATION_DURATION_MS } from './theme/tokens'

const THRESHOLD_OFFSET = -72
/** Further than the default of 10, so that a tap with tremor stays a tap. */
const ACTIVATION_OFFSET = -24

interface SwipeListener {
  onStart: () => void
  onThresholdReached: () => void
  onReleasePastThreshold: () => void
  /** The offset is back at 0. */
  onEnd: () => void
}

/** A swipe to the left that sets `offsetX`, and resets it on release. */
export function useSwipeGesture(
  offsetX: SharedValue<number>,
  listener: SwipeListener
): PanGesture {
  const listenerRef = useRef(listener)
  useLayoutEffect(() => {
    listenerRef.current = listener
  })

  // A new config would be sent to the native side for each recycled row.
  const config = useMemo((): PanGestureConfig => {
    const emitEvent = (name: keyof SwipeListener): void =>
      listenerRef.current[name]()
    return {
      activeOffsetX: ACTIVATION_OFFSET,
      onActivate: () => {
        'worklet'
        scheduleOnRN(emitEvent, 'onStart')
      },
      onUpdate: ({ translationX }) => {
        'worklet'
        const wasPastThreshold = offsetX.get() < THRESHOLD_OFFSET
        offsetX.set(Math.min(translationX, 0))
        if (translationX < THRESHOLD_OFFSET && !wasPastThreshold) {
          scheduleOnRN(emitEvent, 'onThresholdReached')
        }
      },
      onDeactivate: ({ canceled }) => {
        'worklet'
        if (offsetX.get() < THRESHOLD_OFFSET && !canceled) {
          scheduleOnRN(emitEvent, 'onReleasePastThreshold')
        }
        offsetX.set(
          withTiming(0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
            if (isFinished) scheduleOnRN(emitEvent, 'onEnd')
          })
        )
      },
    }
  }, [offsetX])

  return usePanGesture(config)
}
