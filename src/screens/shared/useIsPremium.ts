import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'

export function useIsPremium(): boolean {
  return useStore(useRuntime().premium.store, (state) => state.isPremium)
}
