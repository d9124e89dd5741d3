import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { Icon } from './Icon'
import { createThemedStyles } from './theme/createThemedStyles'
import { spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'
import { useSwipeGesture } from './useSwipeGesture'

interface SwipeToDeleteProps {
  /** Identifies the item, so that a recycled row discards a swipe in progress. */
  itemId: string
  /** Called on release past the threshold. The row closes by itself. */
  onDelete: () => void
  onThresholdReached: () => void
  children: ReactNode
}

/**
 * A gesture shortcut: the row must also offer an accessibility action.
 * `ReanimatedSwipeable` is too slow for recycled rows, as it reconfigures two
 * gestures and renders six animated views on every render.
 */
export function SwipeToDelete({
  itemId,
  onDelete,
  onThresholdReached,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles()
  const [isSwiping, setIsSwiping] = useState(false)
  const swipedItemIdRef = useRef<string>(null)
  const offsetX = useSharedValue(0)
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }))
  const gesture = useSwipeGesture(offsetX, {
    onStart: () => {
      swipedItemIdRef.current = itemId
      setIsSwiping(true)
    },
    onThresholdReached,
    onReleasePastThreshold: () => {
      if (swipedItemIdRef.current === itemId) onDelete()
    },
    onEnd: () => setIsSwiping(false),
  })

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && <DeleteAction />}
        <Animated.View style={[styles.row, offsetStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

function DeleteAction(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={styles.action}>
        <Icon name="trash-2" color="onAccent" />
        <ThemedText variant="small" color="onAccent">
          {t('common.delete')}
        </ThemedText>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden' },
  row: { backgroundColor: colors.background },
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  action: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
  },
}))
