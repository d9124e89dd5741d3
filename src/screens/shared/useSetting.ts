import { useStore } from 'zustand'
import type { SettingsState } from '@/features/settings/createSettings'
import { useRuntime } from '@/runtime/RuntimeContext'

export function useSetting<Name extends keyof SettingsState>(
  name: Name
): SettingsState[Name] {
  return useStore(useRuntime().settings.store, (state) => state[name])
}
