// These actions, and those built on them, require Jest's fake timers.
import { act, fireEvent, screen } from '@testing-library/react-native'
import type { FakeServices } from '@dev/fakes/FakeServices'
import type { TabParamList } from '@/navigation/types'
import { REPEAT_INTERVAL_MS } from '@/utils/createTapGuard'
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp'

const TAB_TRANSITION_DELAY_MS = 100

/** After it, a dialog has been dismissed and the same control accepts a tap. */
const ACTION_DELAY_MS = REPEAT_INTERVAL_MS

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Presses the last match, which is the one in a dialog when one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = screen.getAllByRole('button', { name })
  fireEvent.press(buttons[buttons.length - 1]!)
  await advanceTime(ACTION_DELAY_MS)
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }))
  await advanceTime(ACTION_DELAY_MS)
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value)
  await advanceTime(0)
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

export async function openTab(name: keyof TabParamList): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }))
  await advanceTime(TAB_TRANSITION_DELAY_MS)
}

export async function renderTab(
  name: keyof TabParamList,
  options?: RenderAppOptions
): Promise<RenderedApp> {
  const app = await renderApp(options)
  await openTab(name)
  return app
}

export async function returnToForeground({
  appLifecycle,
}: FakeServices): Promise<void> {
  appLifecycle.enterBackground()
  appLifecycle.enterForeground()
  await advanceTime(ACTION_DELAY_MS)
}
