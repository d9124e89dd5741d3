import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import {
  createPredictor,
  type Suggestions,
  type UserTextSource,
} from '@/features/prediction'
import type { Voices } from '@/features/voices/createVoices'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import type { DraftEditor, DraftState } from '../draft/createDraftEditor'
import {
  createUserTextSources,
  type UserTextDependencies,
} from './createUserTextSources'

const NO_SUGGESTIONS: Suggestions = { words: [], line: null }

export interface SuggesterDependencies extends UserTextDependencies {
  voices: Voices
}

interface Suggester {
  store: StoreApi<Suggestions>
  start: () => Unsubscribe
}

function isSameInput(first: DraftState, second: DraftState): boolean {
  return (
    first.text === second.text &&
    first.cursorIndex === second.cursorIndex &&
    first.isFocused === second.isFocused
  )
}

function connectPredictor(
  store: StoreApi<Suggestions>,
  editor: DraftEditor,
  dependencies: SuggesterDependencies
): Unsubscribe {
  const { settings, voices } = dependencies
  const predictor = createPredictor()
  const sources = createUserTextSources(dependencies)
  const staleSources = new Set<UserTextSource>([
    'phrases',
    'transcript',
    'history',
  ])
  let timer: ReturnType<typeof setTimeout> | undefined
  let hasBeenActive = false

  function isActive(): boolean {
    return (
      editor.store.getState().isFocused &&
      settings.store.getState().showSuggestions
    )
  }

  function updateSuggestions(): void {
    predictor.setLanguage(voices.store.getState().activeLanguage)
    const { words, line } = isActive()
      ? predictor.getSuggestions(editor.store.getState())
      : NO_SUGGESTIONS
    const current = store.getState()
    if (line !== current.line || !shallow(words, current.words))
      store.setState({ words, line })
  }

  async function indexSource(source: UserTextSource): Promise<void> {
    predictor.setUserText(source, await sources.readLines(source))
    await predictor.waitUntilIndexed()
    updateSuggestions()
  }

  function loadStaleData(): void {
    timer = undefined
    for (const source of staleSources) void indexSource(source)
    staleSources.clear()
    void predictor.loadModel().then(updateSuggestions)
  }

  function scheduleLoad(): void {
    // Deleted text must leave the index before the input regains focus.
    hasBeenActive ||= isActive()
    // The transcript changes just before the engine call, which must not wait.
    if (hasBeenActive && staleSources.size > 0)
      timer ??= setTimeout(loadStaleData, 0)
  }

  function handleInputChange(): void {
    scheduleLoad()
    updateSuggestions()
  }

  return combineSubscriptions(
    editor.store.subscribe((state, previousState) => {
      if (!isSameInput(state, previousState)) handleInputChange()
    }),
    settings.store.subscribe(handleInputChange),
    voices.store.subscribe(({ activeLanguage }, previousState) => {
      if (activeLanguage !== previousState.activeLanguage) updateSuggestions()
    }),
    sources.subscribeToChanges((source) => {
      staleSources.add(source)
      scheduleLoad()
    }),
    () => clearTimeout(timer),
    () => predictor.dispose()
  )
}

/**
 * Suggestions for the draft. Nothing is loaded or indexed until the input has
 * focus with suggestions on, so prediction costs nothing at launch.
 */
export function createSuggester(
  editor: DraftEditor,
  dependencies: SuggesterDependencies
): Suggester {
  const store = createStore<Suggestions>(() => NO_SUGGESTIONS)
  return { store, start: () => connectPredictor(store, editor, dependencies) }
}
