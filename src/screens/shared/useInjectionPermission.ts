import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { InjectionPermission } from '@/services/call-audio/CallAudio'

export function useInjectionPermission(): InjectionPermission {
  const { calls } = useRuntime()
  return useStore(calls.audio.store, (status) => status.injectionPermission)
}
