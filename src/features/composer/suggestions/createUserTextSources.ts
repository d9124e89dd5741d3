import type { History } from '@/features/history/createHistory'
import type { Library } from '@/features/library/createLibrary'
import type { Playback } from '@/features/playback/createPlayback'
import {
  isPossibleCodeFragment,
  MAX_INDEXED_HISTORY_LINES,
  type UserTextSource,
} from '@/features/prediction'
import type { Premium } from '@/features/premium/createPremium'
import type { Settings } from '@/features/settings/createSettings'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'

export interface UserTextDependencies {
  history: History
  library: Library
  playback: Playback
  premium: Premium
  settings: Settings
}

/**
 * Saved phrases and typed lines. Other spoken lines are the app's own wording,
 * or phrases, whose suggestions must end when they are deleted.
 */
interface UserTextSources {
  /** Oldest first. Never rejects. */
  readLines: (source: UserTextSource) => Promise<string[]>
  subscribeToChanges: (
    listener: (source: UserTextSource) => void
  ) => Unsubscribe
}

export function createUserTextSources({
  history,
  library,
  playback,
  premium,
  settings,
}: UserTextDependencies): UserTextSources {
  const transcriptStore = playback.transcript.store
  // The transcript outlives its call, so it may hold what History has deleted.
  let excludedLineIds = new Set<string>()

  function getTypedTexts(): string[] {
    return transcriptStore
      .getState()
      .lines.flatMap(({ id, content }) =>
        content.kind === 'typed' && !excludedLineIds.has(id) ? content.text : []
      )
  }

  /** `speakEachSentence` can spread the digits of one draft over several lines. */
  function omitCodeFragments(texts: string[]): string[] {
    return settings.store.getState().speakEachSentence
      ? texts.filter((text) => !isPossibleCodeFragment(text))
      : texts
  }

  return {
    readLines: async (source) => {
      switch (source) {
        case 'phrases':
          return library.store
            .getState()
            .phrases.map(({ text }) => text)
            .reverse()
        case 'transcript':
          return omitCodeFragments(getTypedTexts())
        case 'history':
          return history
            .readRecentTexts(MAX_INDEXED_HISTORY_LINES)
            .then(omitCodeFragments, () => [])
      }
    },
    subscribeToChanges: (listener) =>
      combineSubscriptions(
        library.store.subscribe(({ phrases }, previousState) => {
          if (phrases !== previousState.phrases) listener('phrases')
        }),
        transcriptStore.subscribe(({ lines }, previousState) => {
          if (lines.length !== previousState.lines.length)
            listener('transcript')
        }),
        premium.store.subscribe(({ isPremium }, previousState) => {
          if (isPremium !== previousState.isPremium) listener('history')
        }),
        history.subscribeToChanges((change) => {
          // Until a session ends, the transcript supplies its lines.
          if (change === 'sessionEnded') listener('history')
          if (change === 'sessionsDeleted') {
            excludedLineIds = new Set(
              transcriptStore.getState().lines.map(({ id }) => id)
            )
            listener('history')
            listener('transcript')
          }
        })
      ),
  }
}
