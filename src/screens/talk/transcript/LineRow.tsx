import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/components/theme/tokens'
import { useIsLargeFontScale } from '@/components/useFontScale'
import type { Line } from '@/features/playback/Line'
import { getExcerpt } from '@/screens/shared/textPages'
import { SECTION_GAP } from '../getTalkLayout'
import { useSpeakLine } from '../useSpeakLine'
import { getLineText } from './getLineText'
import { LineCaption, LineStatusIcon } from './LineCaption'
import { LineText } from './LineText'

/** Shared by all rows: a repeat scrolls another row under a repeated tap. */
const REPEAT_SOURCE_ID = 'transcript:repeat'
const ICON_SIZE = 20

interface LineRowProps {
  line: Line
  isCompact: boolean
  onOpenMenu: (line: Line) => void
}

export const LineRow = memo(function LineRow({
  line,
  isCompact,
  onOpenMenu,
}: LineRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const speakLine = useSpeakLine()
  const hasFailed = line.status === 'failed'
  const hasCaption = !isCompact || hasFailed
  const isStacked = useIsLargeFontScale() && hasCaption
  const text = getExcerpt(getLineText(line))
  const repeatLine = (): void => speakLine(line.content, REPEAT_SOURCE_ID)

  return (
    <View
      testID="transcript-line"
      style={[
        styles.card,
        !isStacked && styles.row,
        hasCaption && styles.captionedCard,
        styles[line.status],
      ]}
    >
      <Pressable
        // The buttons beside it serve a hardware keyboard.
        tabIndex={-1}
        accessibilityActions={[
          { name: 'repeat', label: t('talk.menu.repeat') },
        ]}
        onAccessibilityAction={repeatLine}
        onLongPress={repeatLine}
        style={({ pressed }) => [
          styles.content,
          !isStacked && styles.rowContent,
          pressed && styles.pressed,
        ]}
      >
        <LineText line={line} />
        {hasCaption && !isStacked && <LineCaption line={line} />}
      </Pressable>
      <View style={styles.controls}>
        {isStacked && (
          <View style={styles.fill}>
            <LineCaption line={line} />
          </View>
        )}
        {!hasCaption && <LineStatusIcon line={line} />}
        {hasFailed && (
          <Button
            size="compact"
            variant="raised"
            label={t('common.retry')}
            aria-label={t('talk.line.retry', { text })}
            onPress={repeatLine}
          />
        )}
        {hasCaption && !hasFailed && (
          <IconButton
            icon="rotate-ccw"
            iconSize={ICON_SIZE}
            label={t('talk.line.repeat', { text })}
            onPress={repeatLine}
          />
        )}
        <IconButton
          icon="ellipsis"
          iconSize={ICON_SIZE}
          label={t('talk.line.more', { text })}
          onPress={() => onOpenMenu(line)}
        />
      </View>
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    // The end of a tall line is the part that stays on screen.
    alignItems: 'flex-end',
  },
  card: {
    marginTop: SECTION_GAP,
    paddingLeft: sizes.cardPadding,
    paddingRight: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  captionedCard: { paddingVertical: spacing.sm - 1 },
  queued: { borderColor: colors.controlBorder, borderStyle: 'dashed' },
  speaking: { backgroundColor: colors.accentTint },
  spoken: { backgroundColor: colors.surface },
  stopped: { backgroundColor: colors.surface },
  failed: { backgroundColor: colors.dangerTint },
  content: { paddingRight: spacing.xxs },
  rowContent: { flex: 1, alignSelf: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  pressed: { opacity: 0.6 },
}))
