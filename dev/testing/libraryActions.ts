import { act, fireEvent, screen } from '@testing-library/react-native'
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp'

/** Longer than a dialog's dismissal and than the repeated-tap interval. */
const PRESS_DELAY_MS = 500

/** Like every function in this file, requires Jest's fake timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Presses the last match, which is the one in a dialog when one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = screen.getAllByRole('button', { name })
  fireEvent.press(buttons[buttons.length - 1]!)
  await advanceTime(PRESS_DELAY_MS)
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

export async function renderLibrary(
  options?: RenderAppOptions,
  segment: 'Phrases' | 'Recordings' = 'Phrases'
): Promise<RenderedApp> {
  const app = await renderApp(options)
  fireEvent.press(screen.getByRole('tab', { name: 'Library' }))
  fireEvent.press(screen.getByRole('radio', { name: segment }))
  await advanceTime(PRESS_DELAY_MS)
  return app
}
