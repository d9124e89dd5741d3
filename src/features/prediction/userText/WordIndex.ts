import { getSearchKey, getWordKey, normalizeSpelling } from '../words'
import { PrefixIndex } from './PrefixIndex'

export interface UserWord {
  readonly key: string
  readonly searchKey: string
  /** Oldest first. */
  readonly occurrences: Occurrence[]
  /** The occurrences that directly follow this word, oldest first. */
  readonly successors: Occurrence[]
}

/** What precedes a word: another word, the start of a sentence, or a word that is not indexed. */
export type Predecessor = Occurrence | 'sentenceStart' | 'omitted'

export interface Occurrence {
  readonly word: UserWord
  readonly spelling: string
  readonly predecessor: Predecessor
  readonly line: { readonly repeatCount: number }
}

function removeElement<Element>(elements: Element[], element: Element): void {
  elements.splice(elements.indexOf(element), 1)
}

/** An inverted index of word occurrences. A word is removed with its last occurrence. */
export class WordIndex {
  readonly wordByKey = new Map<string, UserWord>()
  readonly wordsByPrefix = new PrefixIndex<UserWord>()
  /** The first word of each sentence, oldest first. */
  readonly sentenceStarts: Occurrence[] = []
  occurrenceCount = 0

  addOccurrence(
    text: string,
    predecessor: Predecessor,
    line: Occurrence['line']
  ): Occurrence {
    const word = this.getOrCreateWord(getWordKey(text))
    const occurrence = {
      word,
      spelling: normalizeSpelling(text),
      predecessor,
      line,
    }
    word.occurrences.push(occurrence)
    this.getSuccessors(predecessor).push(occurrence)
    this.occurrenceCount++
    return occurrence
  }

  removeOccurrence(occurrence: Occurrence): void {
    const { word, predecessor } = occurrence
    removeElement(word.occurrences, occurrence)
    removeElement(this.getSuccessors(predecessor), occurrence)
    this.occurrenceCount--
    if (word.occurrences.length === 0) {
      this.wordByKey.delete(word.key)
      this.wordsByPrefix.removeItem(word)
    }
  }

  private getSuccessors(predecessor: Predecessor): Occurrence[] {
    switch (predecessor) {
      case 'omitted':
        return []
      case 'sentenceStart':
        return this.sentenceStarts
      default:
        return predecessor.word.successors
    }
  }

  private getOrCreateWord(key: string): UserWord {
    let word = this.wordByKey.get(key)
    if (!word) {
      word = {
        key,
        searchKey: getSearchKey(key),
        occurrences: [],
        successors: [],
      }
      this.wordByKey.set(key, word)
      this.wordsByPrefix.addItem(word)
    }
    return word
  }
}
