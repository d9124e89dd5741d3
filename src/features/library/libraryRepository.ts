import { createPlaceholders } from '@/database/createPlaceholders'
import type {
  Database,
  SqlStatement,
  SqlValue,
} from '@/services/database/Database'
import type {
  ItemType,
  LibraryItem,
  Phrase,
  Recording,
  Tombstone,
} from './LibraryItem'

/** Bounds the time that one query result occupies the JavaScript thread. */
const PAGE_SIZE = 250

const ITEM_TYPES: readonly ItemType[] = ['phrase', 'recording']

const COMMON_COLUMNS = [
  'id',
  'category',
  'favourite',
  'sortIndex',
  'createdAt',
  'updatedAt',
] as const

/** Each item type has a table of the same name, with a column per field. */
const COLUMNS = {
  phrase: [
    ...COMMON_COLUMNS,
    'label',
    'text',
    'voiceId',
  ] satisfies (keyof Phrase)[],
  recording: [
    ...COMMON_COLUMNS,
    'title',
    'audioFormat',
    'sha256',
    'durationSec',
    'source',
    'mediaState',
  ] satisfies (keyof Recording)[],
}

type ItemRow = Record<string, SqlValue>

async function queryItems(
  database: Database,
  type: ItemType,
  clauses: string,
  parameters: SqlValue[] = []
): Promise<LibraryItem[]> {
  const rows = await database.executeQuery<ItemRow>({
    sql: `SELECT * FROM ${type} ${clauses}`,
    parameters,
  })
  return rows.map(
    (row) => ({ ...row, type, favourite: row.favourite === 1 }) as LibraryItem
  )
}

export async function readFavourites(
  database: Database
): Promise<LibraryItem[]> {
  const itemsByType = await Promise.all(
    ITEM_TYPES.map((type) => queryItems(database, type, 'WHERE favourite = 1'))
  )
  return itemsByType.flat()
}

export async function readItemPages(
  database: Database,
  onPage: (page: LibraryItem[]) => void
): Promise<void> {
  for (const type of ITEM_TYPES) {
    let page: LibraryItem[] = []
    do {
      page = await queryItems(
        database,
        type,
        `WHERE id > ? ORDER BY id LIMIT ${PAGE_SIZE}`,
        [page.at(-1)?.id ?? '']
      )
      onPage(page)
    } while (page.length === PAGE_SIZE)
  }
}

export function createSaveStatements(item: LibraryItem): SqlStatement[] {
  const columns = COLUMNS[item.type]
  const row: ItemRow = { ...item, favourite: Number(item.favourite) }
  return [
    {
      sql: `INSERT OR REPLACE INTO ${item.type} (${columns.join()}) VALUES (${createPlaceholders(columns)})`,
      parameters: columns.map((column) => row[column] ?? null),
    },
    { sql: 'DELETE FROM tombstone WHERE id = ?', parameters: [item.id] },
  ]
}

export function createDeleteStatements({
  type,
  id,
  updatedAt,
}: Tombstone): SqlStatement[] {
  return [
    { sql: `DELETE FROM ${type} WHERE id = ?`, parameters: [id] },
    {
      sql: 'INSERT OR REPLACE INTO tombstone (id, type, updatedAt) VALUES (?, ?, ?)',
      parameters: [id, type, updatedAt],
    },
  ]
}
