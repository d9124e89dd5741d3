import { useStore } from 'zustand'
import type { VoicesState } from '@/features/voices/createVoices'
import { useRuntime } from '@/runtime/RuntimeContext'

export function useVoicesState<Name extends keyof VoicesState>(
  name: Name
): VoicesState[Name] {
  return useStore(useRuntime().voices.store, (state) => state[name])
}

export function useIsPersonalVoiceSupported(): boolean {
  return useVoicesState('personalVoiceAuthorization') !== 'unsupported'
}
