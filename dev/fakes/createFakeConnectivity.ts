import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Connectivity } from '@/services/connectivity/Connectivity'
import { subscribeWithInitialState } from './subscribeWithInitialState'

export interface ConnectivityState {
  isOnline: boolean
}

export type FakeConnectivity = Connectivity & StoreApi<ConnectivityState>

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore<ConnectivityState>(() => ({ isOnline: true }))

  return {
    ...store,
    subscribeToConnectivity: (listener) =>
      subscribeWithInitialState(store, ({ isOnline }) => listener(isOnline)),
  }
}
