import { sizes, spacing, typography } from '@/components/theme/tokens'

export const SECTION_GAP = spacing.xs
export const COMPOSER_BUTTON_SIZE = 48

/** The widths below are for a font scale of 1. */
const MIN_QUICK_REPLY_ROW_WIDTH = 280
const SINGLE_LINE_MESSAGE_WIDTH = 350
const MIN_SIDE_BY_SIDE_WIDTH = 520

const MAX_INPUT_LINE_COUNT = 5

export interface LayoutConstraints {
  /** The size of the content area, above the keyboard or the tab bar. */
  width: number
  height: number
  fontScale: number
  hasWarning: boolean
  areSuggestionsEnabled: boolean
}

export interface TalkLayout {
  hasBannerCaption: boolean
  /** When false, the quick replies start the favourites strip. */
  hasQuickReplyRow: boolean
  hasSuggestions: boolean
  /** When false, a warning is shortened and shown in the banner. */
  hasWarningRow: boolean
  /** The favourites strip is beside the banner. */
  isSideBySide: boolean
  maxInputLineCount: number
}

type Sections = Omit<TalkLayout, 'maxInputLineCount'>

/** The height of the favourites strip and of the suggestion row. */
export function getRowHeight(fontScale: number): number {
  return Math.max(
    sizes.minTouchTarget,
    typography.bodyStrong.lineHeight * fontScale
  )
}

/** Estimates the height with one line of input and two lines of transcript. */
function getRequiredHeight(
  sections: Sections,
  { width, fontScale, hasWarning }: LayoutConstraints
): number {
  const getTextHeight = (
    variant: keyof typeof typography,
    lineCount = 1
  ): number => typography[variant].lineHeight * fontScale * lineCount
  const messageLineCount = Math.ceil(
    (SINGLE_LINE_MESSAGE_WIDTH * fontScale) / width
  )
  const rowHeight = getRowHeight(fontScale)

  const heights = {
    banner: sections.hasBannerCaption
      ? getTextHeight('bodyStrong') +
        getTextHeight('caption', messageLineCount) +
        spacing.lg
      : rowHeight + spacing.xxs,
    warning:
      hasWarning && sections.hasWarningRow
        ? getTextHeight('callout', messageLineCount) + spacing.xl
        : 0,
    transcript:
      getTextHeight('speech', 2) + getTextHeight('caption') + spacing.lg,
    quickReplies: sections.hasQuickReplyRow
      ? getTextHeight('small') + spacing.xxl + spacing.xxs
      : 0,
    strip: sections.isSideBySide ? 0 : rowHeight,
    composer:
      Math.max(getTextHeight('speech'), COMPOSER_BUTTON_SIZE) +
      spacing.md +
      (sections.hasSuggestions ? rowHeight : 0),
  }
  return Object.values(heights)
    .filter((height) => height > 0)
    .reduce((total, height) => total + SECTION_GAP + height)
}

/** Applies each reduction in turn until the sections fit. */
export function getTalkLayout(constraints: LayoutConstraints): TalkLayout {
  const { width, height, fontScale, areSuggestionsEnabled } = constraints
  const reductions: Partial<Sections>[] = [
    { hasBannerCaption: false },
    { hasQuickReplyRow: false },
    { isSideBySide: width >= MIN_SIDE_BY_SIDE_WIDTH },
    { hasSuggestions: false },
    { hasWarningRow: false },
  ]
  let sections: Sections = {
    hasBannerCaption: true,
    hasQuickReplyRow: width >= MIN_QUICK_REPLY_ROW_WIDTH * fontScale,
    hasSuggestions: areSuggestionsEnabled,
    hasWarningRow: true,
    isSideBySide: false,
  }
  for (const reduction of reductions) {
    if (getRequiredHeight(sections, constraints) <= height) break
    sections = { ...sections, ...reduction }
  }

  const freeHeight = Math.max(
    0,
    height - getRequiredHeight(sections, constraints)
  )
  const extraLineCount = Math.round(
    freeHeight / (typography.speech.lineHeight * fontScale)
  )
  return {
    ...sections,
    maxInputLineCount: Math.min(1 + extraLineCount, MAX_INPUT_LINE_COUNT),
  }
}
