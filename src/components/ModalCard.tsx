import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Modal, ScrollView, StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { REPEAT_INTERVAL_MS } from '@/utils/createTapGuard'
import { createThemedStyles } from './theme/createThemedStyles'
import { ANIMATION_DURATION_MS, radii, sizes, spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'
import type { ModalState } from './useModal'

export const DIALOG_PADDING = 20
const ENTRANCE_OFFSET = 24

interface ModalCardProps {
  modal: ModalState
  title: string
  position: 'bottom' | 'center'
  /** Stays visible while `children` scroll. */
  footer?: ReactNode
  children: ReactNode
}

/** The backdrop and card that `Sheet` and `ConfirmDialog` share. */
export function ModalCard({
  modal,
  title,
  position,
  footer,
  children,
}: ModalCardProps): ReactElement {
  const styles = useStyles()

  return (
    <Modal
      aria-label={title}
      visible={modal.isOpen}
      // A native transition would outlast the dismissal timeout of `useModal`.
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={modal.close}
      onDismiss={modal.handleDismiss}
    >
      <AnimatedCard modal={modal} position={position}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={
            position === 'bottom' ? styles.bottomContent : styles.centerContent
          }
        >
          <ThemedText
            role="heading"
            aria-level={2}
            variant="title"
            numberOfLines={4}
          >
            {title}
          </ThemedText>
          {children}
        </ScrollView>
        {footer}
      </AnimatedCard>
    </Modal>
  )
}

function AnimatedCard({
  modal,
  position,
  children,
}: Omit<ModalCardProps, 'title' | 'footer'>): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const progress = useSharedValue(0)
  const [openedAtMs] = useState(Date.now)

  useEffect(() => {
    // Under Reduce Motion, `withTiming` sets the final value immediately.
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }))
  }, [progress])

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_OFFSET }],
  }))
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingHorizontal: Math.max(insets.left, insets.right, spacing.md),
  }

  function handleBackdropPress(): void {
    // A repeated tap on the control that opened the modal hits the backdrop.
    if (Math.abs(Date.now() - openedAtMs) >= REPEAT_INTERVAL_MS) modal.close()
  }

  return (
    <View
      onAccessibilityEscape={modal.close}
      style={[styles.overlay, safeAreaPadding]}
    >
      <Animated.View
        // A Pressable would receive keyboard focus before the card does.
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleBackdropPress}
        style={[styles.backdrop, backdropStyle]}
      />
      <Animated.View style={[styles.card, styles[position], cardStyle]}>
        {children}
      </Animated.View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, alignItems: 'center' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  card: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  bottom: { maxWidth: sizes.maxContentWidth, marginTop: 'auto' },
  bottomContent: {
    gap: spacing.sm,
    paddingHorizontal: sizes.cardPadding,
    paddingTop: spacing.lg,
  },
  center: { maxWidth: 342, marginVertical: 'auto' },
  centerContent: { gap: spacing.sm, padding: DIALOG_PADDING },
}))
