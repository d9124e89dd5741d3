import {
  clear,
  createStore,
  del,
  entries,
  get,
  set,
  type UseStore,
} from 'idb-keyval'
import type { StoreApi } from 'zustand/vanilla'
import type { FakeServices } from '@dev/fakes/FakeServices'
import type { DatabaseName } from '@/services/database/Database'
import {
  combineSubscriptions,
  type Emitter,
  type Unsubscribe,
} from '@/utils/subscriptions'

/** Stores each entry of `map` under `keyPrefix` followed by its key. */
async function persistMap<Key extends string, Value>(
  storage: UseStore,
  keyPrefix: string,
  map: Map<Key, Value>,
  subscribeToChanges: Emitter<Key>['subscribe']
): Promise<Unsubscribe> {
  for (const [key, value] of await entries<string, Value>(storage)) {
    if (key.startsWith(keyPrefix))
      map.set(key.slice(keyPrefix.length) as Key, value)
  }
  return subscribeToChanges((key) => {
    if (map.has(key)) void set(keyPrefix + key, map.get(key), storage)
    else void del(keyPrefix + key, storage)
  })
}

async function persistDatabase(
  storage: UseStore,
  { databaseProvider }: FakeServices,
  name: DatabaseName
): Promise<Unsubscribe> {
  const key = `database:${name}`
  const file = databaseProvider[name]
  const bytes = await get<Uint8Array>(key, storage)
  if (bytes) file.setFileBytes(bytes)
  return file.subscribeToChanges(
    () => void set(key, file.getFileBytes(), storage)
  )
}

async function persistField<State>(
  storage: UseStore,
  store: StoreApi<State>,
  field: keyof State & string
): Promise<Unsubscribe> {
  const key = `state:${field}`
  const saveField = (): void =>
    void set(key, { [field]: store.getState()[field] }, storage)
  const storedState = await get<Partial<State>>(key, storage)
  if (storedState) store.setState(storedState)
  else saveField()
  return store.subscribe(saveField)
}

/** Restores the device's storage and permissions from IndexedDB, and saves each change. */
export async function persistDevice(
  services: FakeServices,
  deviceId: string
): Promise<{ eraseStorage: () => Promise<void> }> {
  const { keyValueStorage, fileStorage } = services
  const storage = createStore(`sayline-device-${deviceId}`, 'storage')
  const subscriptions = await Promise.all([
    persistMap(
      storage,
      'item:',
      keyValueStorage.items,
      keyValueStorage.subscribeToChanges
    ),
    persistMap(
      storage,
      'file:',
      fileStorage.files,
      fileStorage.subscribeToChanges
    ),
    persistDatabase(storage, services, 'library'),
    persistDatabase(storage, services, 'history'),
    persistField(storage, services.device, 'installId'),
    persistField(storage, services.permissions, 'microphonePermission'),
    persistField(storage, services.personalVoice, 'authorization'),
    persistField(storage, services.callAudio, 'injectionPermission'),
  ])
  const stopSaving = combineSubscriptions(...subscriptions)

  return {
    eraseStorage: () => {
      stopSaving()
      return clear(storage)
    },
  }
}
