import { darkTheme, lightTheme } from './themes'

const MIN_TEXT_CONTRAST = 4.5

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['lightTheme', lightTheme],
  ['darkTheme', darkTheme],
])('%s', (_name, { colors }) => {
  it.each([
    ['textMuted', 'surfacePressed'],
    ['danger', 'surfacePressed'],
    ['onAccent', 'accentPressed'],
    ['onAccent', 'dangerPressed'],
    ['accentText', 'accentTintPressed'],
    ['success', 'successTintPressed'],
    ['danger', 'dangerTintPressed'],
    ['warning', 'warningTintPressed'],
  ])('has WCAG AA contrast for %s on %s', (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background])
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })
})
