const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F6FA',
  surfaceRaised: '#FFFFFF',
  /** The pressed state of `background`, `surface` and `surfaceRaised`. */
  surfacePressed: '#E6E9F2',
  surfaceSelected: '#FFFFFF',
  border: '#DFE2EC',
  controlBorder: '#7E869C',
  controlThumb: '#FFFFFF',
  text: '#131829',
  textMuted: '#586079',
  accent: '#3A50DE',
  accentPressed: '#2A3CB5',
  /** Content on `accent`, `success` and `danger`. */
  onAccent: '#FFFFFF',
  accentText: '#2C40C4',
  accentTint: '#E8EBFE',
  accentTintPressed: '#D2D8FC',
  success: '#0A7146',
  successTint: '#DEF5E9',
  successTintPressed: '#C5ECD8',
  danger: '#BC132D',
  dangerPressed: '#960F24',
  dangerTint: '#FFE4E5',
  dangerTintPressed: '#FFD0D3',
  warning: '#874A00',
  warningTint: '#FFF1DD',
  warningTintPressed: '#FCE1B9',
  backdrop: 'rgba(14, 17, 26, 0.5)',
  shadow: 'rgba(19, 24, 41, 0.14)',
  transparent: 'transparent',
}

export type Colors = typeof lightColors

export type ColorName = keyof Colors

const darkColors: Colors = {
  background: '#0E111A',
  surface: '#191D2B',
  surfaceRaised: '#1F2435',
  surfacePressed: '#2D3347',
  surfaceSelected: '#373E56',
  border: '#2D3347',
  controlBorder: '#737C96',
  controlThumb: '#FFFFFF',
  text: '#F1F3F9',
  textMuted: '#A2AAC1',
  accent: '#93A3FF',
  accentPressed: '#B4BFFF',
  onAccent: '#0E111A',
  accentText: '#B4BFFF',
  accentTint: '#232A55',
  accentTintPressed: '#313A72',
  success: '#68DBA4',
  successTint: '#12301F',
  successTintPressed: '#1B452D',
  danger: '#FF9AA5',
  dangerPressed: '#FFBAC1',
  dangerTint: '#3D1820',
  dangerTintPressed: '#57222E',
  warning: '#FFC477',
  warningTint: '#35260F',
  warningTintPressed: '#4C3716',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  transparent: 'transparent',
}

export interface Theme {
  isDark: boolean
  colors: Colors
}

export const lightTheme: Theme = { isDark: false, colors: lightColors }

export const darkTheme: Theme = { isDark: true, colors: darkColors }
