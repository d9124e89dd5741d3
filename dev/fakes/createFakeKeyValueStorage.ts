import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage'
import { createEmitter, type Emitter } from '@/utils/subscriptions'
import { createFaultInjector, type FaultControls } from './createFaultInjector'
import { createFakeDisk } from './storage/createFakeDisk'

export interface FakeKeyValueStorage
  extends KeyValueStorage, FaultControls<keyof KeyValueStorage> {
  /** Direct access to the stored values, which bypasses faults. */
  readonly items: Map<string, string>
  /** Reports the key of each write. */
  subscribeToChanges: Emitter<string>['subscribe']
}

export function createFakeKeyValueStorage(
  disk = createFakeDisk()
): FakeKeyValueStorage {
  const items = new Map<string, string>()
  const changes = createEmitter<string>()
  const { faultControls, runOperation } =
    createFaultInjector<keyof KeyValueStorage>()

  return {
    ...faultControls,
    items,
    subscribeToChanges: changes.subscribe,
    getItem: (key) => runOperation('getItem', () => items.get(key) ?? null),
    setItem: (key, value) =>
      runOperation('setItem', () => {
        disk.assertWritable()
        items.set(key, value)
        changes.emit(key)
      }),
    getAllKeys: () => runOperation('getAllKeys', () => [...items.keys()]),
  }
}
