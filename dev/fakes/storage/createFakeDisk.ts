import { createStore, type StoreApi } from 'zustand/vanilla'
import { StorageFullError } from '@/services/StorageFullError'

export interface DiskState {
  isFull: boolean
}

/** Shared by the fakes of one device that write to storage. */
export interface FakeDisk extends StoreApi<DiskState> {
  assertWritable: () => void
}

export function createFakeDisk(): FakeDisk {
  const store = createStore<DiskState>(() => ({ isFull: false }))

  return {
    ...store,
    assertWritable: () => {
      if (store.getState().isFull) throw new StorageFullError()
    },
  }
}
