import type { ReactElement } from 'react'
import { View } from 'react-native'
import { IconButton, type IconButtonProps } from '@/components/IconButton'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { radii, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'

const PRIMARY_SIZE = 80
const SECONDARY_SIZE = 56
const RING_SIZE = PRIMARY_SIZE + spacing.lg

interface RecorderButtonProps extends IconButtonProps {
  isPrimary?: boolean
}

/** A round button with its label below. */
export function RecorderButton({
  isPrimary = false,
  ...buttonProps
}: RecorderButtonProps): ReactElement {
  const styles = useStyles()
  const hasRing = buttonProps.variant === 'danger' && !buttonProps.disabled

  return (
    <View style={styles.control}>
      <View style={[styles.frame, hasRing && styles.ring]}>
        <IconButton
          shape="round"
          size={isPrimary ? PRIMARY_SIZE : SECONDARY_SIZE}
          iconSize={isPrimary ? 32 : undefined}
          {...buttonProps}
        />
      </View>
      <ThemedText
        aria-hidden
        variant="caption"
        color="textMuted"
        align="center"
      >
        {buttonProps.label}
      </ThemedText>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  control: { flex: 1, alignItems: 'center', gap: spacing.xs },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.full,
  },
  ring: { backgroundColor: colors.dangerTint },
}))
