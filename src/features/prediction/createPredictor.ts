import type { LanguageModel } from './model/languageModel'
import { loadEnglishModel } from './model/loadEnglishModel'
import { parseDraft } from './parseDraft'
import { rankWords } from './rankWords'
import { ShownWordLog } from './ShownWordLog'
import { StepScheduler, type Steps } from './StepScheduler'
import type { Predictor, UserTextSource } from './types'
import { findLineSuggestion } from './userText/findLineSuggestion'
import { SOURCE_SETTINGS } from './userText/sourceSettings'
import { UserTextIndex } from './userText/UserTextIndex'

const DEFAULT_SUGGESTION_COUNT = 3
// Android engines also report "en_US" and "eng-USA".
const ENGLISH_TAG_PATTERN = /^eng?(?:[-_]|$)/i

export function createPredictor(
  suggestionCount = DEFAULT_SUGGESTION_COUNT
): Predictor {
  const scheduler = new StepScheduler()
  const shownWordLog = new ShownWordLog()
  // In order of priority for the line suggestion.
  const indexBySource: Record<UserTextSource, UserTextIndex> = {
    phrases: new UserTextIndex(SOURCE_SETTINGS.phrases),
    transcript: new UserTextIndex(SOURCE_SETTINGS.transcript),
    history: new UserTextIndex(SOURCE_SETTINGS.history),
  }
  const indexes = Object.values(indexBySource)
  const indexingBySource = new Map<UserTextSource, Promise<void>>()
  let englishModel: LanguageModel | undefined
  let modelLoading: Promise<void> | undefined
  let isEnglish = true

  function* installModel(): Steps {
    englishModel = yield* loadEnglishModel()
  }

  return {
    loadModel() {
      modelLoading ??= scheduler.runTask('model', installModel())
      return modelLoading
    },

    setUserText(source, lines) {
      const steps = indexBySource[source].replaceLines(lines)
      indexingBySource.set(source, scheduler.runTask(source, steps))
    },

    async waitUntilIndexed() {
      await Promise.all(indexingBySource.values())
    },

    setLanguage(languageTag) {
      isEnglish = ENGLISH_TAG_PATTERN.test(languageTag)
    },

    getSuggestions(draft) {
      const parsedDraft = parseDraft(draft)
      const words = rankWords(parsedDraft, {
        model: isEnglish ? englishModel : undefined,
        indexes,
        skippedKeys: shownWordLog.getSkippedKeys(parsedDraft),
        suggestionCount,
      })
      shownWordLog.recordWords(
        parsedDraft,
        words.map((word) => word.key)
      )
      return {
        words: words.map((word) => word.text),
        line: findLineSuggestion(indexes, draft.text),
      }
    },

    dispose() {
      scheduler.dispose()
    },
  }
}
