import { createStore, type StoreApi } from 'zustand/vanilla'
import { LIBRARY_MIGRATIONS } from '@/database/libraryMigrations'
import { openMigratedDatabase } from '@/database/openMigratedDatabase'
import type { Database, SqlStatement } from '@/services/database/Database'
import type { Services } from '@/services/Services'
import { createMutex } from '@/utils/createMutex'
import { EMPTY_INDEX, updateIndex, type ItemIndex } from './itemIndex'
import { getRecordingPath } from './itemProperties'
import type { LibraryItem, Tombstone } from './LibraryItem'
import {
  createDeleteStatements,
  createSaveStatements,
  readFavourites,
  readItemPages,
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

async function readIndex(database: Database): Promise<ItemIndex> {
  let index = EMPTY_INDEX
  await readItemPages(database, (page) => {
    index = updateIndex(index, page)
  })
  return index
}

export function createLibraryStorage({
  databaseProvider,
  fileStorage,
}: LibraryServices): LibraryStorage {
  const store = createStore<LibraryState>(() => ({
    status: 'loading',
    ...EMPTY_INDEX,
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
      store.setState(updateIndex(EMPTY_INDEX, await readFavourites(database)))
      store.setState({ ...(await readIndex(database)), status: 'ready' })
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
    if (savedItems.length === 0 && tombstones.length === 0) return

    const previousIndex = store.getState()
    const deletedIds = tombstones.map(({ id }) => id)
    store.setState(updateIndex(previousIndex, savedItems, deletedIds))

    // A file that cannot be removed now is removed at the next launch.
    await Promise.allSettled(
      deletedIds
        .map((id) => previousIndex.itemsById.get(id))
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
