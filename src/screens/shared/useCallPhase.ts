import { useStore } from 'zustand'
import { getCallPhase, type CallPhase } from '@/features/calls/CallState'
import { useRuntime } from '@/runtime/RuntimeContext'

export function useCallPhase(): CallPhase {
  return useStore(useRuntime().calls.store, getCallPhase)
}
