import type { ColorName } from './themes'

export interface ControlColors {
  background: ColorName
  pressed: ColorName
  content: ColorName
}

const CONTROL_COLORS = {
  primary: {
    background: 'accent',
    pressed: 'accentPressed',
    content: 'onAccent',
  },
  tinted: {
    background: 'accentTint',
    pressed: 'accentTintPressed',
    content: 'accentText',
  },
  neutral: {
    background: 'surface',
    pressed: 'surfacePressed',
    content: 'text',
  },
  raised: {
    background: 'background',
    pressed: 'surfacePressed',
    content: 'text',
  },
  plain: {
    background: 'transparent',
    pressed: 'surfacePressed',
    content: 'textMuted',
  },
  text: {
    background: 'transparent',
    pressed: 'accentTintPressed',
    content: 'accentText',
  },
  danger: {
    background: 'danger',
    pressed: 'dangerPressed',
    content: 'onAccent',
  },
  dangerTinted: {
    background: 'dangerTint',
    pressed: 'dangerTintPressed',
    content: 'danger',
  },
  dangerText: {
    background: 'transparent',
    pressed: 'dangerTint',
    content: 'danger',
  },
} satisfies Record<string, ControlColors>

export type ControlVariant = keyof typeof CONTROL_COLORS

export function getControlColors(
  variant: ControlVariant,
  isDisabled: boolean
): ControlColors {
  const controlColors = CONTROL_COLORS[variant]
  if (!isDisabled) {
    return controlColors
  }
  const background =
    controlColors.background === 'transparent' ? 'transparent' : 'surface'
  return { background, pressed: background, content: 'controlBorder' }
}
