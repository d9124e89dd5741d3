import { sizes, spacing, typography } from '@/components/theme/tokens'

export const SECTION_GAP = spacing.xs
export const COMPOSER_BUTTON_SIZE = 48
export const SIDE_COLUMN_WIDTH = 302

/** These widths are for a font scale of 1. */
const MIN_QUICK_REPLY_ROW_WIDTH = 280
const SINGLE_LINE_MESSAGE_WIDTH = 350

/** Together, these select a phone in landscape. */
const MIN_TWO_COLUMN_WIDTH = 540
const MAX_TWO_COLUMN_HEIGHT = 380

const MAX_INPUT_LINE_COUNT = 5

interface LayoutConstraints {
  /** The size of the content area, above the keyboard or the tab bar. */
  width: number
  height: number
  fontScale: number
  hasWarning: boolean
  areSuggestionsEnabled: boolean
}

interface LayoutOptions {
  /** The banner and the shortcuts are beside the transcript and the composer. */
  hasSideColumn: boolean
  hasBannerCaption: boolean
  /** When false, the quick replies start the favourites strip. */
  hasQuickReplyRow: boolean
  hasSuggestions: boolean
  /** When false, a warning is shortened and shown in the banner. */
  hasWarningRow: boolean
  /** Transcript lines show their state as an icon, and Repeat only in the menu. */
  hasCompactLines: boolean
}

interface TalkLayout extends LayoutOptions {
  maxInputLineCount: number
}

/** Ways to make room, in order, with the column that each one shortens. */
const REDUCTIONS = [
  ['side', { hasBannerCaption: false }],
  ['side', { hasQuickReplyRow: false }],
  ['main', { hasSuggestions: false }],
  ['side', { hasWarningRow: false }],
  ['main', { hasCompactLines: true }],
] as const

/** The height of the favourites strip and of the suggestion row. */
export function getRowHeight(fontScale: number): number {
  return Math.max(
    sizes.minTouchTarget,
    typography.bodyStrong.lineHeight * fontScale
  )
}

function getColumnHeight(sectionHeights: Record<string, number>): number {
  return Object.values(sectionHeights)
    .filter((height) => height > 0)
    .reduce((total, height) => total + SECTION_GAP + height)
}

/**
 * Estimates the height that each column has left with one line of input and
 * two lines of transcript. A single column has the same value for both.
 */
function getFreeHeights(
  options: LayoutOptions,
  { width, height, fontScale, hasWarning }: LayoutConstraints
): Record<'side' | 'main', number> {
  const getTextHeight = (
    variant: keyof typeof typography,
    lineCount = 1
  ): number => typography[variant].lineHeight * fontScale * lineCount
  const messageLineCount = Math.ceil(
    (SINGLE_LINE_MESSAGE_WIDTH * fontScale) /
      (options.hasSideColumn ? SIDE_COLUMN_WIDTH : width)
  )
  const rowHeight = getRowHeight(fontScale)
  const lineCardHeight =
    getTextHeight('speech') + getTextHeight('caption') + spacing.lg

  const sideHeights = {
    banner: options.hasBannerCaption
      ? getTextHeight('bodyStrong') +
        getTextHeight('caption', messageLineCount) +
        spacing.lg
      : rowHeight + spacing.xxs,
    warning:
      hasWarning && options.hasWarningRow
        ? getTextHeight('callout', messageLineCount) + spacing.xl
        : 0,
    quickReplies: options.hasQuickReplyRow
      ? getTextHeight('small') + spacing.xxl + spacing.xxs
      : 0,
    strip: rowHeight,
  }
  const mainHeights = {
    transcript: options.hasSideColumn
      ? 2 * lineCardHeight
      : lineCardHeight + getTextHeight('speech'),
    composer:
      Math.max(getTextHeight('speech'), COMPOSER_BUTTON_SIZE) +
      spacing.md +
      (options.hasSuggestions ? rowHeight : 0),
  }
  if (options.hasSideColumn) {
    return {
      side: height - getColumnHeight(sideHeights),
      main: height - getColumnHeight(mainHeights),
    }
  }
  const freeHeight =
    height - getColumnHeight({ ...sideHeights, ...mainHeights })
  return { side: freeHeight, main: freeHeight }
}

function fitOptions(
  constraints: LayoutConstraints,
  hasSideColumn: boolean
): LayoutOptions {
  const { width, fontScale, areSuggestionsEnabled } = constraints
  const shortcutsWidth = hasSideColumn ? SIDE_COLUMN_WIDTH : width
  let options: LayoutOptions = {
    hasSideColumn,
    hasBannerCaption: true,
    hasQuickReplyRow: shortcutsWidth >= MIN_QUICK_REPLY_ROW_WIDTH * fontScale,
    hasSuggestions: areSuggestionsEnabled,
    hasWarningRow: true,
    hasCompactLines: false,
  }
  for (const [column, reduction] of REDUCTIONS) {
    if (getFreeHeights(options, constraints)[column] < 0)
      options = { ...options, ...reduction }
  }
  return options
}

export function getTalkLayout(constraints: LayoutConstraints): TalkLayout {
  const { width, height, fontScale } = constraints
  const hasSideColumn =
    width >= MIN_TWO_COLUMN_WIDTH && height <= MAX_TWO_COLUMN_HEIGHT
  const options = fitOptions(constraints, hasSideColumn)
  const extraLineCount = Math.round(
    Math.max(0, getFreeHeights(options, constraints).main) /
      (typography.speech.lineHeight * fontScale)
  )
  return {
    ...options,
    maxInputLineCount: Math.min(1 + extraLineCount, MAX_INPUT_LINE_COUNT),
  }
}
