import { createStore, type StoreApi } from 'zustand/vanilla'
import {
  applyWordSuggestion,
  removeSpaceBeforePunctuation,
  type Draft,
} from '@/features/prediction'
import type { TextRange } from '@/utils/TextRange'
import { isAutocorrection } from './isAutocorrection'
import { rebaseEdit } from './rebaseEdit'

/**
 * The longest time from the render of a write to the report of an edit that
 * raced with it. Pasting, swiping or dictating the next line takes longer.
 */
const WRITE_RACE_WINDOW_MS = 150

/** An edit this close to Enter came from the same key press. */
const AUTOCORRECTION_WINDOW_MS = 50

export interface DraftState extends Draft {
  /** Set only from a write until the input's next event. */
  requestedSelection: TextRange | undefined
  isFocused: boolean
}

export interface InputEdit {
  text: string
  /** The native input's edit counter. Absent if it applies writes synchronously. */
  eventCount?: number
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

interface Correction {
  originalText: string
  correctedText: string
  timestampMs: number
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
  let lastEventCount = 0
  let lastCorrection: Correction | null = null
  let draftAfterSuggestion: Draft | null = null
  let raceTimer: ReturnType<typeof setTimeout> | undefined
  /** What the input holds if it has applied every write. */
  let inputText = ''
  /** What it may hold instead, if it has discarded the latest writes. */
  let staleTexts: string[] = []

  function recordWrite(text: string): void {
    staleTexts = [...staleTexts, inputText]
    inputText = text
    clearTimeout(raceTimer)
    // The outer timer fires after the render, however long that takes.
    raceTimer = setTimeout(() => {
      raceTimer = setTimeout(() => {
        staleTexts = []
      }, WRITE_RACE_WINDOW_MS)
    }, 0)
  }

  function resolveEdit(edit: InputEdit): Draft {
    const draft = store.getState()
    const { eventCount = 0, timestampMs } = edit
    // Only a counted edit can discard a write or come from autocorrection.
    const isCounted = eventCount > lastEventCount
    const text = isCounted
      ? rebaseEdit(staleTexts, draft.text, edit.text)
      : edit.text
    const punctuatedDraft =
      draftAfterSuggestion &&
      removeSpaceBeforePunctuation(draftAfterSuggestion, text, getLanguageTag())
    if (isCounted && isAutocorrection(draft, text))
      lastCorrection = {
        originalText: draft.text,
        correctedText: text,
        timestampMs,
      }
    lastEventCount = eventCount
    inputText = edit.text
    staleTexts = []
    return punctuatedDraft ?? replaceText(draft, text)
  }

  function setDraft({ text, cursorIndex }: Draft): void {
    const isWrite = text !== inputText
    if (isWrite) recordWrite(text)
    if (text !== lastCorrection?.correctedText) lastCorrection = null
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
    getTextBeforeEnter: (timestampMs) =>
      lastCorrection &&
      timestampMs - lastCorrection.timestampMs < AUTOCORRECTION_WINDOW_MS
        ? lastCorrection.originalText
        : store.getState().text,
  }
}
