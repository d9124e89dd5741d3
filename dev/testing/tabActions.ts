import { fireEvent, screen } from '@testing-library/react-native'
import type { TabParamList } from '@/navigation/types'
import { advanceTime } from './libraryActions'
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp'

const TRANSITION_DELAY_MS = 100

/** Requires Jest's fake timers. */
export async function openTab(name: keyof TabParamList): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }))
  await advanceTime(TRANSITION_DELAY_MS)
}

export async function renderTab(
  name: keyof TabParamList,
  options?: RenderAppOptions
): Promise<RenderedApp> {
  const app = await renderApp(options)
  await openTab(name)
  return app
}
