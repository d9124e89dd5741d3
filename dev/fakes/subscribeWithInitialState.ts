import type { StoreApi } from 'zustand/vanilla'
import type { Unsubscribe } from '@/utils/subscriptions'

/** Reports the current state asynchronously, then each update. */
export function subscribeWithInitialState<State>(
  store: StoreApi<State>,
  listener: (state: State) => void
): Unsubscribe {
  let isSubscribed = true
  const unsubscribe = store.subscribe(listener)
  void Promise.resolve().then(() => {
    if (isSubscribed) listener(store.getState())
  })
  return () => {
    isSubscribed = false
    unsubscribe()
  }
}
