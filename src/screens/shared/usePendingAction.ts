import { useRef, useState } from 'react'

export interface PendingAction {
  isPending: boolean
  /** Does nothing while the previous run is pending. */
  runAction: () => void
}

/** `action` must not reject. */
export function usePendingAction(action: () => Promise<void>): PendingAction {
  const [isPending, setIsPending] = useState(false)
  const isPendingRef = useRef(false)

  function updatePending(value: boolean): void {
    isPendingRef.current = value
    setIsPending(value)
  }

  return {
    isPending,
    runAction: () => {
      if (isPendingRef.current) return
      updatePending(true)
      void action().then(() => updatePending(false))
    },
  }
}
