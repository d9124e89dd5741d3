import { useState, type ReactElement, type ReactNode } from 'react'
import { View, type LayoutChangeEvent } from 'react-native'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { spacing } from '@/components/theme/tokens'

const CANVAS_WIDTH = 300
const CANVAS_HEIGHT = 250
const CANVAS_MARGIN = spacing.xl
const MAX_SCALE = 1.4
const MIN_PANEL_HEIGHT = 150

/** Scales a fixed-size canvas to the available space, as an image would be. */
export function IllustrationPanel({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const styles = useStyles()
  const [scale, setScale] = useState<number | null>(null)

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(
      Math.min(
        layout.width / (CANVAS_WIDTH + 2 * CANVAS_MARGIN),
        layout.height / (CANVAS_HEIGHT + 2 * CANVAS_MARGIN),
        MAX_SCALE
      )
    )
  }

  return (
    <View aria-hidden onLayout={updateScale} style={styles.panel}>
      {scale !== null && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          {children}
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_PANEL_HEIGHT,
    overflow: 'hidden',
    borderRadius: 24,
    backgroundColor: colors.accentTint,
  },
  canvas: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
  },
}))
