import { createContext, useContext } from 'react'

export const UnsavedWorkContext = createContext<Set<string> | null>(null)

/** Returns the keys of the routes that hold unsaved work. */
export function useUnsavedWork(): Set<string> {
  const routeKeys = useContext(UnsavedWorkContext)
  if (!routeKeys) throw new Error('useUnsavedWork requires an AppNavigation')
  return routeKeys
}
