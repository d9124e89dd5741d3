export { createPredictor } from './createPredictor'
export { applyWordSuggestion, removeSpaceBeforePunctuation } from './editDraft'
export type { Draft, Predictor, Suggestions, UserTextSource } from './types'
export { MAX_INDEXED_HISTORY_LINES } from './userText/sourceSettings'
