import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import type { ColorName } from './theme/themes'
import { sizes, spacing } from './theme/tokens'
import { ThemedText } from './ThemedText'

export interface RowContentProps {
  title: string
  /** An icon name, or a non-interactive element such as `IconCircle`. */
  icon?: IconName | ReactElement
  badge?: ReactNode
  caption?: string
  value?: string
  /** A non-interactive element after the text, such as a check mark. */
  accessory?: ReactNode
  /** Overrides the color of `title` and of a named `icon`. */
  color?: ColorName
  /** Truncates `title` and `caption`, which otherwise wrap. */
  numberOfLines?: number
}

/** The layout that `ListRow` and `SwitchRow` share. */
export function RowContent({
  title,
  icon,
  badge,
  caption,
  value,
  accessory,
  color,
  numberOfLines,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.content}>
      {typeof icon === 'string' ? (
        <Icon name={icon} color={color ?? 'accentText'} />
      ) : (
        icon
      )}
      <View style={styles.textColumn}>
        <View style={styles.wrappingRow}>
          <View style={[styles.wrappingRow, styles.titleGroup]}>
            <ThemedText
              variant="bodyStrong"
              color={color}
              numberOfLines={numberOfLines}
              style={styles.text}
            >
              {title}
            </ThemedText>
            {badge}
          </View>
          {value ? (
            <ThemedText
              variant={caption ? 'caption' : 'body'}
              color="textMuted"
              style={styles.text}
            >
              {value}
            </ThemedText>
          ) : null}
        </View>
        {caption ? (
          <ThemedText
            variant="caption"
            color="textMuted"
            numberOfLines={numberOfLines}
          >
            {caption}
          </ThemedText>
        ) : null}
      </View>
      {accessory}
    </View>
  )
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.minRowHeight,
    paddingVertical: 10,
  },
  textColumn: { flex: 1 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  titleGroup: { flexGrow: 1, maxWidth: '100%' },
  text: { maxWidth: '100%' },
})
