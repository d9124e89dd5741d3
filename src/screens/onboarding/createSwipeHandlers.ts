import { PanResponder, type GestureResponderHandlers } from 'react-native'

/** Large enough that a tap with tremor is not a swipe. */
const ACTIVATION_DISTANCE = 24
/** Measured from the point of activation. */
const MIN_SWIPE_DISTANCE = 24

interface SwipeCallbacks {
  onSwipeLeft: () => void
  onSwipeRight: () => void
}

/** Returns props for the view that receives the swipes. */
export function createSwipeHandlers({
  onSwipeLeft,
  onSwipeRight,
}: SwipeCallbacks): GestureResponderHandlers {
  return PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dx, dy }) =>
      Math.abs(dx) > Math.max(ACTIVATION_DISTANCE, Math.abs(dy)),
    onPanResponderRelease: (_, { dx }) => {
      if (dx <= -MIN_SWIPE_DISTANCE) onSwipeLeft()
      if (dx >= MIN_SWIPE_DISTANCE) onSwipeRight()
    },
  }).panHandlers
}
