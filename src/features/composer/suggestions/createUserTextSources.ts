import type { i18n as I18n } from 'i18next'
import type { History } from '@/features/history/createHistory'
import type { Library } from '@/features/library/createLibrary'
import type { Playback } from '@/features/playback/createPlayback'
import {
  MAX_INDEXED_HISTORY_LINES,
  type UserTextSource,
} from '@/features/prediction'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import { getBuiltInReplies } from '../quickReplies'
import { isSpelling } from '../spelling/spellWord'

export interface UserTextDependencies {
  history: History
  i18n: I18n
  library: Library
  playback: Playback
}

/** The text that the user wrote, without the app's own wording. */
export interface UserTextSources {
  /** Oldest first. Never rejects. */
  readLines: (source: UserTextSource) => Promise<string[]>
  subscribeToChanges: (
    listener: (source: UserTextSource) => void
  ) => Unsubscribe
}

export function createUserTextSources({
  history,
  i18n,
  library,
  playback,
}: UserTextDependencies): UserTextSources {
  const transcriptStore = playback.transcript.store
  // The transcript outlives its call, so it may hold what History has deleted.
  let excludedLineIds = new Set<string>()

  function omitBuiltInTexts(texts: string[]): string[] {
    const replies = Object.values(getBuiltInReplies(i18n))
    return texts.filter((text) => !replies.includes(text) && !isSpelling(text))
  }

  /** Omits spoken phrases, whose suggestions must end when they are deleted. */
  function getTypedTexts(): string[] {
    return transcriptStore
      .getState()
      .lines.flatMap(({ id, content }) =>
        content.kind === 'typed' && !excludedLineIds.has(id) ? content.text : []
      )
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
          return omitBuiltInTexts(getTypedTexts())
        case 'history':
          return omitBuiltInTexts(
            await history
              .readRecentTexts(MAX_INDEXED_HISTORY_LINES)
              .catch(() => [])
          )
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
        history.subscribeToChanges((change) => {
          // The transcript supplies the lines of the open session.
          if (change === 'lineAdded') return
          listener('history')
          if (change === 'sessionsDeleted') {
            excludedLineIds = new Set(
              transcriptStore.getState().lines.map(({ id }) => id)
            )
            listener('transcript')
          }
        })
      ),
  }
}
