import { getTalkLayout } from './getTalkLayout'

function getLayout(overrides: object) {
  return getTalkLayout({
    width: 351,
    height: 700,
    fontScale: 1,
    hasWarning: false,
    areSuggestionsEnabled: true,
    ...overrides,
  })
}

it.each([
  [375, true, true, true],
  [365, false, true, true],
  [320, false, false, true],
  [280, false, false, false],
])(
  'drops the caption, the reply row, then suggestions (height %i)',
  (height, hasBannerCaption, hasQuickReplyRow, hasSuggestions) => {
    expect(getLayout({ height })).toMatchObject({
      hasBannerCaption,
      hasQuickReplyRow,
      hasSuggestions,
    })
  }
)

it('needs more height for larger text', () => {
  expect(getLayout({ height: 375, fontScale: 2 })).toMatchObject({
    hasBannerCaption: false,
    hasSuggestions: false,
  })
})

it('merges quick replies whose labels are too wide for one row', () => {
  expect(getLayout({ fontScale: 2 })).toMatchObject({
    hasBannerCaption: true,
    hasQuickReplyRow: false,
  })
})

it('uses two columns above a landscape keyboard', () => {
  expect(getLayout({ width: 616, height: 165 })).toMatchObject({
    hasSideColumn: true,
    hasQuickReplyRow: true,
    hasCompactLines: true,
  })
})

it('makes lines compact on a small phone only for large text', () => {
  const size = { width: 296, height: 283 }

  expect(getLayout(size).hasCompactLines).toBe(false)
  expect(getLayout({ ...size, fontScale: 2 }).hasCompactLines).toBe(true)
})

it('moves a warning into the banner when nothing else makes room', () => {
  expect(getLayout({ height: 320, hasWarning: true }).hasWarningRow).toBe(true)
  expect(getLayout({ height: 280, hasWarning: true }).hasWarningRow).toBe(false)
})

it('lets the input grow only into free height', () => {
  expect(getLayout({ height: 700 }).maxInputLineCount).toBe(5)
  expect(getLayout({ height: 200 }).maxInputLineCount).toBe(1)
})
