import initSqlJs from 'sql.js'
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url'

/** sql.js caches its first initialization, which the fake database then reuses. */
export async function loadSqlJs(): Promise<void> {
  await initSqlJs({ locateFile: () => wasmUrl })
}
