import { pressRadio, renderTab } from './appActions'
import type { RenderAppOptions, RenderedApp } from './renderApp'

export async function renderLibrary(
  options?: RenderAppOptions,
  segment: 'Phrases' | 'Recordings' = 'Phrases'
): Promise<RenderedApp> {
  const app = await renderTab('Library', options)
  await pressRadio(segment)
  return app
}
