import { useState } from 'react'

/**
 * A stray tap on a second row, while an editor opens, replaces the route's
 * params. The form would then be saved over that other item.
 */
export function useInitialParams<Route extends { params?: unknown }>(
  route: Route
): Route['params'] {
  const [initialParams] = useState<Route['params']>(route.params)
  return initialParams
}
