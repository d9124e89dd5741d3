import type { i18n as I18n } from 'i18next'
import type { StoreApi } from 'zustand/vanilla'
import type { Calls } from '@/features/calls/createCalls'
import type { Suggestions } from '@/features/prediction'
import { selectLanguage } from '@/i18n/languages'
import type { Services } from '@/services/Services'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import {
  createDraftEditor,
  type DraftEditor,
  type InputEdit,
} from './draft/createDraftEditor'
import { getFinishedLength } from './getFinishedLength'
import { getQuickReplyText, type QuickReply } from './quickReplies'
import { spellWord } from './spelling/spellWord'
import { startAutoHoldMessage } from './startAutoHoldMessage'
import {
  createSuggester,
  type SuggesterDependencies,
} from './suggestions/createSuggester'

/**
 * Android submits on both the press and the release of a hardware Enter key. A
 * fast typist starts the next line between the two.
 */
const ENTER_RELEASE_WINDOW_MS = 250

export interface Composer extends Pick<
  DraftEditor,
  'store' | 'setCursorIndex' | 'insertWord'
> {
  suggestionStore: StoreApi<Suggestions>
  applyEdit: (edit: InputEdit) => void
  replaceDraft: (text: string) => void
  setFocused: (isFocused: boolean) => void
  /** Speaks the draft, then clears it. A blank draft does nothing. */
  sendDraft: () => void
  /** Like `sendDraft`, for the Enter key event at the native `timestampMs`. */
  sendDraftOnEnter: (timestampMs: number) => void
  speakQuickReply: (reply: QuickReply) => void
  /** Spells `word` in the language of the voice. */
  speakSpelling: (word: string) => void
  start: () => Unsubscribe
}

interface ComposerDependencies extends SuggesterDependencies {
  services: Pick<Services, 'device' | 'haptics'>
  calls: Calls
  i18n: I18n
}

export function createComposer(dependencies: ComposerDependencies): Composer {
  const { services, i18n, playback, settings, voices } = dependencies
  const getLanguageTag = (): string => voices.store.getState().activeLanguage
  const editor = createDraftEditor(getLanguageTag)
  const suggester = createSuggester(editor, dependencies)
  let lastEnterTimestampMs = -Infinity

  function replaceDraft(text: string): void {
    editor.setDraft({ text, cursorIndex: text.length })
  }

  function sendText(text: string, remainingText = ''): void {
    if (!/\S/.test(text)) return
    // The engine is called first, because a draft change runs the predictor.
    playback.enqueueLine({ kind: 'typed', text: text.trim() })
    services.haptics.triggerFeedback('send')
    replaceDraft(remainingText)
  }

  function applyEdit(edit: InputEdit): void {
    const draft = editor.resolveEdit(edit)
    const finishedLength = settings.store.getState().speakEachSentence
      ? getFinishedLength(editor.store.getState().text, draft.text)
      : 0
    if (finishedLength === 0) editor.setDraft(draft)
    else
      sendText(
        draft.text.slice(0, finishedLength),
        draft.text.slice(finishedLength)
      )
  }

  /** The space before `word` finishes a sentence, as a typed space does. */
  function insertWord(word: string): void {
    const { text, cursorIndex } = editor.store.getState()
    const finishesSentence =
      settings.store.getState().speakEachSentence &&
      cursorIndex === text.length &&
      getFinishedLength(text, `${text} `) > 0
    if (finishesSentence) sendText(text)
    editor.insertWord(word)
  }

  function sendDraftOnEnter(timestampMs: number): void {
    const isKeyRelease =
      services.device.platform === 'android' &&
      timestampMs - lastEnterTimestampMs < ENTER_RELEASE_WINDOW_MS
    if (isKeyRelease) return
    lastEnterTimestampMs = timestampMs
    sendText(editor.getTextBeforeEnter(timestampMs))
  }

  function speakQuickReply(reply: QuickReply): void {
    const { holdMessage } = settings.store.getState()
    const text = getQuickReplyText(reply, holdMessage, i18n)
    playback.enqueueLine({ kind: 'phrase', text }, `quickReply:${reply}`)
  }

  return {
    store: editor.store,
    suggestionStore: suggester.store,
    setCursorIndex: editor.setCursorIndex,
    insertWord,
    applyEdit,
    replaceDraft,
    setFocused: (isFocused) => editor.store.setState({ isFocused }),
    sendDraft: () => sendText(editor.store.getState().text),
    sendDraftOnEnter,
    speakQuickReply,
    speakSpelling: (word) => {
      const language = selectLanguage([getLanguageTag(), i18n.language])
      playback.enqueueLine(
        { kind: 'phrase', text: spellWord(word, language) },
        `spelling:${word}`
      )
    },
    start: () =>
      combineSubscriptions(
        suggester.start(),
        startAutoHoldMessage({
          ...dependencies,
          editor,
          speakHoldMessage: () => speakQuickReply('hold'),
        })
      ),
  }
}
