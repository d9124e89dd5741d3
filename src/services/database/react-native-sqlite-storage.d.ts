/** The callback API, as far as the app uses it. The package has no types. */
declare module 'react-native-sqlite-storage' {
  type Parameter = string | number | null

  /** A plain object, not an `Error`. */
  export interface SqliteError {
    message?: string
  }

  export interface SqliteConnection {
    executeSql(
      sql: string,
      parameters: Parameter[],
      onSuccess: (result: { rows: { raw(): unknown[] } }) => void,
      onError: (error: SqliteError) => void
    ): void
    sqlBatch(
      statements: [sql: string, parameters: Parameter[]][],
      onSuccess: () => void,
      onError: (error: SqliteError) => void
    ): void
    close(onSuccess: () => void, onError: () => void): void
  }

  /** On iOS, `default` is excluded from backups. Android ignores it. */
  type SqliteLocation = 'default' | 'Library'

  export interface SqliteFile {
    name: string
    location: SqliteLocation
  }

  const sqlite: {
    openDatabase(
      file: SqliteFile,
      onSuccess: (connection: SqliteConnection) => void,
      onError: (error: SqliteError) => void
    ): void
    deleteDatabase(
      file: SqliteFile,
      onSuccess: () => void,
      onError: () => void
    ): void
  }
  export default sqlite
}
