import { createStore, type StoreApi } from 'zustand/vanilla'
import { LIBRARY_MIGRATIONS } from '@/database/libraryMigrations'
import { openMigratedDatabase } from '@/database/openMigratedDatabase'
import type { Database, SqlStatement } from '@/services/database/Database'
import type { Services } from '@/services/Services'
import { createMutex } from '@/utils/createMutex'
import { indexItems, type ItemIndex } from './indexItems'
import { getRecordingPath } from './itemProperties'
import type { LibraryItem, Tombstone } from './LibraryItem'
import {
  createDeleteStatements,
  createSaveStatements,
  readAllItems,
  readFavourites,
} from './libraryRepository'

export interface LibraryState extends ItemIndex {
  /** Favourites appear first, while the status is still `loading`. */
  status: 'loading' | 'ready' | 'error'
}

export interface LibraryChange {
  savedItems?: LibraryItem[]
  tombstones?: Tombstone[]
  /** Further statements for the same transaction. */
  statements?: SqlStatement[]
}

export interface LibraryWriter {
  database: Database
  /** Commits the change, updates the store, then removes deleted audio. */
  commitChange: (change: LibraryChange) => Promise<void>
}

/** The library database and its mirror in memory. */
export interface LibraryStorage {
  store: StoreApi<LibraryState>
  /** Never rejects. Call it again to retry after an error. */
  loadItems: () => Promise<void>
  /**
   * Runs `operation` once every item is loaded, with no other writer, so what it
   * reads from the store or the database still holds when it commits. Not
   * reentrant; never wait for the network inside it.
   */
  runWrite: <Result>(
    operation: (writer: LibraryWriter) => Promise<Result>
  ) => Promise<Result>
}

export type LibraryServices = Pick<Services, 'databaseProvider' | 'fileStorage'>

export function createLibraryStorage({
  databaseProvider,
  fileStorage,
}: LibraryServices): LibraryStorage {
  const store = createStore<LibraryState>(() => ({
    status: 'loading',
    ...indexItems([]),
  }))
  const runExclusive = createMutex()
  let loadedDatabase: Database | null = null

  async function getLoadedDatabase(): Promise<Database> {
    if (loadedDatabase) return loadedDatabase
    store.setState({ status: 'loading' })
    try {
      const database = await openMigratedDatabase(
        databaseProvider,
        'library',
        LIBRARY_MIGRATIONS
      )
      store.setState(indexItems(await readFavourites(database)))
      store.setState({
        ...indexItems(await readAllItems(database)),
        status: 'ready',
      })
      loadedDatabase = database
      return database
    } catch (error) {
      store.setState({ status: 'error' })
      throw error
    }
  }

  async function commitChange(
    database: Database,
    { savedItems = [], tombstones = [], statements = [] }: LibraryChange
  ): Promise<void> {
    await database.executeBatch([
      ...savedItems.flatMap(createSaveStatements),
      ...tombstones.flatMap(createDeleteStatements),
      ...statements,
    ])
    const changedIds = new Set(
      [...savedItems, ...tombstones].map(({ id }) => id)
    )
    if (changedIds.size === 0) return

    const { itemsById } = store.getState()
    const unchangedItems = [...itemsById.values()].filter(
      ({ id }) => !changedIds.has(id)
    )
    store.setState(indexItems([...savedItems, ...unchangedItems]))

    // A file that cannot be removed now is removed at the next launch.
    await Promise.allSettled(
      tombstones
        .map(({ id }) => itemsById.get(id))
        .filter((item) => item?.type === 'recording')
        .map((recording) => fileStorage.deleteFile(getRecordingPath(recording)))
    )
  }

  return {
    store,
    loadItems: async () => {
      await runExclusive(getLoadedDatabase).catch(() => undefined)
    },
    runWrite: (operation) =>
      runExclusive(async () => {
        const database = await getLoadedDatabase()
        return operation({
          database,
          commitChange: (change) => commitChange(database, change),
        })
      }),
  }
}
