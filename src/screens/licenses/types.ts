export type LicenseGroup = 'design' | 'corpora' | 'native' | 'packages'

export interface LicenseEntry {
  group: LicenseGroup
  name: string
  license: string
  /** The entry's text, as indexes into `LicenseCatalog.paragraphs`. */
  paragraphIndexes: number[]
}

/** The output of `npm run generate:licenses`. */
export interface LicenseCatalog {
  /** Entries of one group are consecutive. */
  entries: LicenseEntry[]
  /** Each distinct paragraph, once. */
  paragraphs: string[]
}
