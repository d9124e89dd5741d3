import { createStore, type StoreApi } from 'zustand/vanilla'
import {
  applyWordSuggestion,
  removeSpaceBeforePunctuation,
  type Draft,
} from '@/features/prediction'
import type { TextRange } from '@/utils/TextRange'
import { isAutocorrection } from './isAutocorrection'
import { rebaseEdit } from './rebaseEdit'

/** The longest time from a write to the report of an edit that raced with it. */
const WRITE_RACE_WINDOW_MS = 500

/** An edit this close to Enter came from the same key press. */
const AUTOCORRECTION_WINDOW_MS = 50

export interface DraftState extends Draft {
  /** Set only from a write until the input's next event. */
  requestedSelection: TextRange | undefined
  isFocused: boolean
}

export interface InputEdit {
  text: string
  /** The number of edits that the native input has counted. */
  eventCount: number
  /** The native time of the edit, which a busy JavaScript thread cannot shift. */
  timestampMs: number
}

/** The draft, kept consistent with a text input that edits asynchronously. */
export interface DraftEditor {
  store: StoreApi<DraftState>
  /** Returns the draft that `edit` produces. Pass the outcome to `setDraft`. */
  resolveEdit: (edit: InputEdit) => Draft
  setDraft: (draft: Draft) => void
  setCursorIndex: (cursorIndex: number) => void
  insertWord: (word: string) => void
  /** The text without an autocorrection applied by Enter at `timestampMs`. */
  getTextBeforeEnter: (timestampMs: number) => string
}

/** The input reports the cursor later. An edit keeps its distance from the end. */
function replaceText(draft: Draft, text: string): Draft {
  const suffixLength = draft.text.length - draft.cursorIndex
  return { text, cursorIndex: Math.max(0, text.length - suffixLength) }
}

export function createDraftEditor(getLanguageTag: () => string): DraftEditor {
  const store = createStore<DraftState>(() => ({
    text: '',
    cursorIndex: 0,
    requestedSelection: undefined,
    isFocused: false,
  }))
  let lastEdit: InputEdit = { text: '', eventCount: 0, timestampMs: 0 }
  let draftBeforeEdit: Draft = store.getState()
  let draftAfterSuggestion: Draft | null = null
  let lastWriteTimeMs = -Infinity
  /** What the input holds if it has applied every write. */
  let inputText = ''
  /** What it may hold instead, if it has discarded the latest writes. */
  let staleTexts: string[] = []

  function getStaleTexts(): string[] {
    const elapsedMs = Math.abs(Date.now() - lastWriteTimeMs)
    return elapsedMs < WRITE_RACE_WINDOW_MS ? staleTexts : []
  }

  function resolveEdit(edit: InputEdit): Draft {
    const draft = store.getState()
    // An input discards a write only when its event count has advanced.
    const text =
      edit.eventCount > lastEdit.eventCount
        ? rebaseEdit(getStaleTexts(), draft.text, edit.text)
        : edit.text
    const punctuatedDraft =
      draftAfterSuggestion &&
      removeSpaceBeforePunctuation(draftAfterSuggestion, text, getLanguageTag())
    if (text !== draft.text) draftBeforeEdit = draft
    lastEdit = edit
    inputText = edit.text
    staleTexts = []
    return punctuatedDraft ?? replaceText(draft, text)
  }

  function setDraft({ text, cursorIndex }: Draft): void {
    const isWrite = text !== inputText
    if (isWrite) {
      staleTexts = [...getStaleTexts(), inputText]
      inputText = text
      lastWriteTimeMs = Date.now()
    }
    draftAfterSuggestion = null
    store.setState({
      text,
      cursorIndex,
      requestedSelection: isWrite
        ? { start: cursorIndex, end: cursorIndex }
        : undefined,
    })
  }

  return {
    store,
    resolveEdit,
    setDraft,
    setCursorIndex: (cursorIndex) =>
      store.setState(({ text }) => ({
        cursorIndex: Math.min(cursorIndex, text.length),
        requestedSelection: undefined,
      })),
    insertWord: (word) => {
      setDraft(applyWordSuggestion(store.getState(), word))
      draftAfterSuggestion = store.getState()
    },
    getTextBeforeEnter: (timestampMs) => {
      const { text } = store.getState()
      const wasCorrected =
        timestampMs - lastEdit.timestampMs < AUTOCORRECTION_WINDOW_MS &&
        text === lastEdit.text &&
        isAutocorrection(draftBeforeEdit, text)
      return wasCorrected ? draftBeforeEdit.text : text
    },
  }
}
