import { useKeyboardState } from 'react-native-keyboard-controller'
import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useCallPhase } from '@/screens/shared/useCallPhase'

/**
 * Premium can start without a tap, as when a pending purchase is approved. Its
 * confirmation is modal, so it is deferred during a call, speech or typing.
 */
export function useIsConfirmationDue(): boolean {
  const { playback, premium } = useRuntime()
  const isUnconfirmed = useStore(
    premium.store,
    (state) => state.isPremium && state.isUpgradeUnconfirmed
  )
  const hasCall = useCallPhase() !== 'idle'
  const isPlaying = useStore(playback.store, (state) => state.isPlaying)
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)

  return isUnconfirmed && !hasCall && !isPlaying && !isKeyboardVisible
}
