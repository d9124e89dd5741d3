import type { Steps } from '../StepScheduler'
import { getSearchKey, splitContexts, splitWords } from '../words'
import { PrefixIndex } from './PrefixIndex'
import { countDigits, isSensitiveLine } from './privacy'
import {
  MAX_INDEXED_CHARACTERS,
  MAX_LINE_LENGTH,
  type SourceSettings,
} from './sourceSettings'
import { WordIndex, type Occurrence, type Predecessor } from './WordIndex'

const MAX_WORD_LENGTH = 40

interface LineUsage {
  repeatCount: number
  /** The number of lines after the latest use. */
  age: number
}

export interface IndexedLine extends LineUsage {
  readonly text: string
  readonly searchKey: string
  readonly occurrences: Occurrence[]
  /** False while the line is partly added or removed, which is how an abandoned update leaves it. */
  isComplete: boolean
}

export function getLineSearchKey(text: string): string {
  return getSearchKey(text.trimStart().replace(/\s+/g, ' '))
}

/** Returns the distinct lines that fit `MAX_INDEXED_CHARACTERS`, newest first. */
function* countLineUsage(
  lines: readonly string[]
): Steps<Map<string, LineUsage>> {
  const usageByText = new Map<string, LineUsage>()
  let characterCount = 0
  for (
    let age = 0;
    age < lines.length && characterCount < MAX_INDEXED_CHARACTERS;
    age++
  ) {
    const text = lines[lines.length - 1 - age]!.trim()
    const usage = usageByText.get(text)
    if (usage) {
      usage.repeatCount++
    } else if (text.length <= MAX_LINE_LENGTH) {
      usageByText.set(text, { repeatCount: 1, age })
      characterCount += text.length
    }
    yield
  }
  return usageByText
}

/** The recent lines of one source, and their words. */
export class UserTextIndex {
  readonly settings: SourceSettings
  readonly words = new WordIndex()
  /** Excludes sensitive lines. */
  readonly suggestibleLines = new PrefixIndex<IndexedLine>()
  private readonly lineByText = new Map<string, IndexedLine>()

  constructor(settings: SourceSettings) {
    this.settings = settings
  }

  /** Returns the steps of the update. They may be abandoned at any point for a newer update. */
  replaceLines(lines: readonly string[]): Steps {
    return this.applyDifference(lines.slice(-this.settings.maxLineCount))
  }

  private *applyDifference(lines: readonly string[]): Steps {
    const usageByText = yield* countLineUsage(lines)
    for (const line of this.lineByText.values()) {
      if (!line.isComplete || !usageByText.has(line.text)) {
        yield* this.removeLine(line)
      }
      yield
    }
    for (const text of Array.from(usageByText.keys()).reverse()) {
      const usage = usageByText.get(text)!
      const line = this.lineByText.get(text)
      if (line) {
        Object.assign(line, usage)
      } else {
        yield* this.addLine(text, usage)
      }
      yield
    }
  }

  private *addLine(text: string, { repeatCount, age }: LineUsage): Steps {
    const searchKey = getLineSearchKey(text)
    const line: IndexedLine = {
      text,
      searchKey,
      repeatCount,
      age,
      occurrences: [],
      isComplete: false,
    }
    const isSensitive =
      this.settings.omitsSensitiveLines && isSensitiveLine(text)
    this.lineByText.set(text, line)
    if (!isSensitive) {
      this.suggestibleLines.addItem(line)
    }
    for (const sentence of splitContexts(text)) {
      yield* this.addSentence(sentence, line, isSensitive)
    }
    line.isComplete = true
  }

  private *addSentence(
    sentence: string,
    line: IndexedLine,
    isSensitive: boolean
  ): Steps {
    let predecessor: Predecessor = 'sentenceStart'
    for (const word of splitWords(sentence)) {
      if (
        word.length > MAX_WORD_LENGTH ||
        (isSensitive && countDigits(word) > 0)
      ) {
        predecessor = 'omitted'
      } else {
        predecessor = this.words.addOccurrence(word, predecessor, line)
        line.occurrences.push(predecessor)
      }
      yield
    }
  }

  private *removeLine(line: IndexedLine): Steps {
    line.isComplete = false
    this.suggestibleLines.removeItem(line)
    while (line.occurrences.length > 0) {
      this.words.removeOccurrence(line.occurrences.pop()!)
      yield
    }
    this.lineByText.delete(line.text)
  }
}
