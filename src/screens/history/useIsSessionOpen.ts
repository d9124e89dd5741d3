import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'

export function useIsSessionOpen(sessionId: string): boolean {
  return useStore(
    useRuntime().calls.store,
    ({ session }) => session?.id === sessionId
  )
}
