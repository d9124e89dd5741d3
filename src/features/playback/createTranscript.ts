import { v4 as createUuid } from 'uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { TextRange } from '@/utils/TextRange'
import type { Line, LineContent, LineProgress } from './Line'

export interface SpokenWord {
  lineId: string
  /** Indexes the line's text as it was typed. */
  range: TextRange
}

export interface TranscriptState {
  /** Oldest first. A line keeps its identity until its status changes. */
  lines: readonly Line[]
  spokenWord: SpokenWord | null
}

/** The lines shown on Talk. They are never stored. */
export interface Transcript {
  store: StoreApi<TranscriptState>
  addLine: (content: LineContent) => Line
  setLineProgress: (lineId: string, progress: LineProgress) => void
  setSpokenWord: (spokenWord: SpokenWord) => void
  removeEndedLines: () => void
}

function isLinePending({ status }: Line): boolean {
  return status === 'queued' || status === 'speaking'
}

export function createTranscript(): Transcript {
  const store = createStore<TranscriptState>(() => ({
    lines: [],
    spokenWord: null,
  }))
  return {
    store,
    addLine: (content) => {
      const line: Line = {
        id: createUuid(),
        content,
        createdAt: new Date().toISOString(),
        status: 'queued',
      }
      store.setState(({ lines }) => ({ lines: [...lines, line] }))
      return line
    },
    setLineProgress: (lineId, progress) =>
      store.setState(({ lines }) => ({
        lines: lines.map((line) =>
          line.id === lineId ? { ...line, ...progress } : line
        ),
        spokenWord: null,
      })),
    setSpokenWord: (spokenWord) => store.setState({ spokenWord }),
    removeEndedLines: () =>
      store.setState(({ lines }) => ({ lines: lines.filter(isLinePending) })),
  }
}
