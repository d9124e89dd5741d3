import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { IconCircle } from './IconCircle'
import { createThemedStyles } from './theme/createThemedStyles'
import { radii, sizes, spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'

const MARKER_SIZE = 28

interface StepRowProps {
  stepNumber: number
  title: string
  caption?: string
  /** Replaces the number with a check mark. `caption` should say so too. */
  isComplete?: boolean
  /** A button that performs the step. */
  children?: ReactNode
}

/** One numbered instruction in a `RowGroup`. */
export function StepRow({
  stepNumber,
  title,
  caption,
  isComplete = false,
  children,
}: StepRowProps): ReactElement {
  const styles = useStyles()

  return (
    <View style={styles.row}>
      {isComplete ? (
        <IconCircle
          icon="check"
          size={MARKER_SIZE}
          color="onAccent"
          backgroundColor="success"
        />
      ) : (
        <View style={styles.marker}>
          <ThemedText variant="label" color="accentText">
            {stepNumber}
          </ThemedText>
        </View>
      )}
      <View style={styles.body}>
        <View accessible>
          <ThemedText variant={caption ? 'bodyStrong' : 'body'}>
            {title}
          </ThemedText>
          {caption ? (
            <ThemedText variant="caption" color="textMuted">
              {caption}
            </ThemedText>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  body: { flex: 1, gap: spacing.sm, paddingTop: 2 },
}))
