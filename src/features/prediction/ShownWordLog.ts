import type { ParsedDraft } from './parseDraft'

interface LogEntry {
  draft: ParsedDraft
  wordKeys: readonly string[]
}

function isEarlierKeystroke(
  earlier: ParsedDraft,
  current: ParsedDraft
): boolean {
  return (
    earlier.contextText === current.contextText &&
    earlier.searchKey !== current.searchKey &&
    current.searchKey.startsWith(earlier.searchKey)
  )
}

/** The suggestions shown at each keystroke of the current word. */
export class ShownWordLog {
  private entries: LogEntry[] = []

  /** Returns the words shown for shorter prefixes of the current word, which the user declined. */
  getSkippedKeys(draft: ParsedDraft): Set<string> {
    return new Set(
      this.getEarlierEntries(draft).flatMap((entry) => entry.wordKeys)
    )
  }

  recordWords(draft: ParsedDraft, wordKeys: readonly string[]): void {
    this.entries = this.getEarlierEntries(draft)
    if (wordKeys.length > 0) {
      this.entries.push({ draft, wordKeys })
    }
  }

  private getEarlierEntries(draft: ParsedDraft): LogEntry[] {
    return this.entries.filter((entry) =>
      isEarlierKeystroke(entry.draft, draft)
    )
  }
}
