export type UserTextSource = 'phrases' | 'transcript' | 'history'

export interface Draft {
  text: string
  /** A UTF-16 index into `text`, as a text input reports it. */
  cursorIndex: number
}

export interface Suggestions {
  /** Completions of the word at the cursor, or next words, best first. */
  words: string[]
  /** A saved phrase or an earlier line that starts with the draft. */
  line: string | null
}

export interface Predictor {
  /** Decodes the English model in background steps. Until then, only user text is suggested. */
  loadModel(): Promise<void>
  /** Replaces the lines of `source`, newest last. The difference is indexed in the background. */
  setUserText(source: UserTextSource, lines: readonly string[]): void
  /** Resolves when suggestions reflect every earlier `setUserText` call. */
  waitUntilIndexed(): Promise<void>
  /** Takes the BCP 47 tag of the voice. Any language but English uses only user text. */
  setLanguage(languageTag: string): void
  /**
   * Records the returned words as shown: they are omitted while the same word grows, and return
   * after a backspace. Repeating a call does not change its result.
   */
  getSuggestions(draft: Draft): Suggestions
  /** Cancels all background steps, present and future, and resolves their promises. */
  dispose(): void
}
