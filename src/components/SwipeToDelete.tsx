import {
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { createThemedStyles } from './theme/createThemedStyles'
import { spacing } from './theme/tokens'

const DELETE_THRESHOLD = 72
/** Larger than the default of 10, so that a tap with tremor stays a tap. */
const DRAG_ACTIVATION_OFFSET = 24

interface SwipeToDeleteProps {
  /** Identifies the item, so that a recycled row discards a swipe in progress. */
  itemId: string
  /** Called on release past the threshold. The row closes by itself. */
  onDelete: () => void
  onThresholdReached: () => void
  children: ReactNode
}

/** A gesture shortcut: the row must also offer an accessibility action. */
export function SwipeToDelete({
  itemId,
  onDelete,
  onThresholdReached,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const swipedItemIdRef = useRef<string>(null)

  useLayoutEffect(() => {
    if (swipedItemIdRef.current !== null) {
      swipedItemIdRef.current = null
      swipeableRef.current?.reset()
    }
  }, [itemId])

  function handleRelease(): void {
    swipeableRef.current?.close()
    if (swipedItemIdRef.current === itemId) {
      onDelete()
    }
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      dragOffsetFromLeft={DRAG_ACTIVATION_OFFSET}
      dragOffsetFromRight={-DRAG_ACTIVATION_OFFSET}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        swipedItemIdRef.current = itemId
      }}
      onSwipeableWillOpen={handleRelease}
      renderRightActions={(_progress, translation) => (
        <DeleteAction
          translation={translation}
          onThresholdReached={onThresholdReached}
        />
      )}
      childrenContainerStyle={styles.row}
    >
      {children}
    </ReanimatedSwipeable>
  )
}

interface DeleteActionProps {
  translation: SharedValue<number>
  onThresholdReached: () => void
}

function DeleteAction({
  translation,
  onThresholdReached,
}: DeleteActionProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()

  useAnimatedReaction(
    () => translation.get() < -DELETE_THRESHOLD,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold && !wasPastThreshold) {
        scheduleOnRN(onThresholdReached)
      }
    }
  )
  // At fractional row heights, the action would show at the closed row's edge.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: translation.get() < 0 ? 1 : 0,
  }))

  return (
    <Animated.View aria-hidden style={[styles.action, visibilityStyle]}>
      <Icon name="trash-2" color="onAccent" />
      <AppText variant="small" color="onAccent">
        {t('common.delete')}
      </AppText>
    </Animated.View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.background },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: 104,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.danger,
  },
}))
