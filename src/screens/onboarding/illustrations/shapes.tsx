import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { IconCircle } from '@/components/IconCircle'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import type { ColorName } from '@/components/theme/themes'
import { iconSizes, radii, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'

const WAVEFORM_BAR_HEIGHTS = [
  8, 14, 26, 42, 30, 54, 68, 46, 24, 14, 32, 58, 44, 64, 36, 18, 10, 28, 50, 62,
  40, 22, 32, 16, 8,
]

/** Ignores the system text size, because the canvas is scaled as a whole. */
export function CanvasText(
  props: ComponentProps<typeof ThemedText>
): ReactElement {
  return (
    <ThemedText
      allowFontScaling={false}
      selectable={false}
      numberOfLines={1}
      {...props}
    />
  )
}

export function Waveform({
  heightScale = 1,
}: {
  heightScale?: number
}): ReactElement {
  const styles = useStyles()

  return (
    <View style={styles.waveform}>
      {WAVEFORM_BAR_HEIGHTS.map((height, index) => (
        <View
          key={index}
          style={[styles.waveformBar, { height: height * heightScale }]}
        />
      ))}
    </View>
  )
}

export function ComposerCard({ text }: { text: string }): ReactElement {
  const styles = useStyles()

  return (
    <View style={[styles.raised, styles.card]}>
      <View style={styles.input}>
        <CanvasText variant="speech">{text}</CanvasText>
        <View style={styles.caret} />
      </View>
      <ButtonShape>
        <Icon name="send-horizontal" color="onAccent" />
      </ButtonShape>
    </View>
  )
}

export function ButtonShape({
  children,
}: {
  children: ReactNode
}): ReactElement {
  return <View style={useStyles().button}>{children}</View>
}

interface StatusCardProps {
  icon: IconName
  color: ColorName
  title: string
  overline?: string
  children?: ReactNode
}

export function StatusCard({
  icon,
  color,
  title,
  overline,
  children,
}: StatusCardProps): ReactElement {
  const styles = useStyles()

  return (
    <View style={[styles.raised, styles.card]}>
      <IconCircle
        icon={icon}
        size={44}
        color="onAccent"
        backgroundColor={color}
      />
      <View style={styles.cardText}>
        {overline ? (
          <CanvasText variant="caption" color="textMuted">
            {overline}
          </CanvasText>
        ) : null}
        <CanvasText variant="bodyStrong">{title}</CanvasText>
      </View>
      {children}
    </View>
  )
}

export function ChipRow({
  chips,
}: {
  chips: { icon: IconName; label: string }[]
}): ReactElement {
  const styles = useStyles()

  return (
    <View style={styles.chipRow}>
      {chips.map(({ icon, label }) => (
        <View key={icon} style={[styles.raised, styles.chip]}>
          <Icon name={icon} size={iconSizes.sm} color="accentText" />
          <CanvasText variant="label">{label}</CanvasText>
        </View>
      ))}
    </View>
  )
}

export function RingedIcon({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={useStyles().ring}>
      <IconCircle
        icon={icon}
        size={88}
        color="onAccent"
        backgroundColor="accent"
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  raised: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.background,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  card: {
    alignSelf: 'stretch',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  cardText: { flex: 1 },
  input: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.xs,
  },
  caret: { width: 2, height: 24, backgroundColor: colors.accent },
  button: {
    justifyContent: 'center',
    height: 44,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
  chipRow: { flexDirection: 'row', gap: spacing.sm },
  chip: {
    gap: spacing.xs,
    height: 42,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  ring: {
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.accentTintPressed,
  },
  waveform: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  waveformBar: {
    width: 4,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}))
