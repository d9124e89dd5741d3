import { pressButton, renderTab } from './appActions'
import type { RenderAppOptions, RenderedApp } from './renderApp'

export async function renderTyping(
  options?: RenderAppOptions
): Promise<RenderedApp> {
  const app = await renderTab('Settings', options)
  await pressButton('Typing and pronunciation')
  return app
}
