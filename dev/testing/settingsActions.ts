import { fireEvent, screen } from '@testing-library/react-native'
import { advanceTime, pressButton } from './libraryActions'
import type { RenderAppOptions, RenderedApp } from './renderApp'
import { renderTab } from './tabActions'

/** Like every function in this file, requires Jest's fake timers. */
export async function renderTyping(
  options?: RenderAppOptions
): Promise<RenderedApp> {
  const app = await renderTab('Settings', options)
  await pressButton('Typing and pronunciation')
  return app
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value)
  await advanceTime(0)
}
