import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Settings } from '@/features/settings/createSettings'
import type { Voices } from '@/features/voices/createVoices'
import type { AudioDelivery } from '@/services/audio-output/AudioOutput'
import type { Services } from '@/services/Services'
import { createTapGuard } from '@/utils/createTapGuard'
import {
  combineSubscriptions,
  createEmitter,
  type Unsubscribe,
} from '@/utils/subscriptions'
import { createPlaybackQueue } from './createPlaybackQueue'
import { createSteps, type StepContext } from './createSteps'
import { createTranscript, type Transcript } from './createTranscript'
import type { Line, LineContent, LineOutcome } from './Line'

export interface PlaybackState {
  /** True while any line or preview is queued or audible. */
  isPlaying: boolean
  /** The `sourceId` of each of those lines and previews. */
  activeSourceIds: string[]
  /** False during a call, where the other party would hear a preview. */
  canPreview: boolean
}

export type PlaybackEvent =
  /** Before a line is queued, so that a detected call can be joined first. */
  | { type: 'lineRequested' }
  | { type: 'lineQueued'; line: Line }
  | { type: 'lineStarted'; line: Line; voiceId: string | null }
  | { type: 'stepEnded' }
  | { type: 'itemEnded'; outcome: LineOutcome }
  | { type: 'stopRequested' }

export interface CallOutput {
  isInCall: boolean
  delivery: AudioDelivery
}

export interface Playback {
  store: StoreApi<PlaybackState>
  transcript: Pick<Transcript, 'store' | 'removeEndedLines'>
  /**
   * Adds a line to the transcript and the queue; an idle queue calls the engine
   * before this returns. Blank text is ignored, and so is a repeated tap on the
   * control `sourceId`. Send passes no `sourceId`, so it always acts.
   */
  enqueueLine: (content: LineContent, sourceId?: string) => void
  /** Plays locally, outside the transcript, replacing any other preview. */
  previewContent: (content: LineContent, sourceId: string) => void
  /** Like `previewContent`, but a locked voice is allowed. */
  previewVoice: (voiceId: string | null, text: string, sourceId: string) => void
  stopPreview: () => void
  stopPlayback: () => void
  setCallOutput: (output: CallOutput) => void
  subscribeToEvents: (listener: (event: PlaybackEvent) => void) => Unsubscribe
  start: () => Unsubscribe
}

interface PlaybackDependencies {
  services: Pick<Services, 'audioPlayer' | 'callAudio' | 'speechSynthesizer'>
  settings: Settings
  voices: Voices
}

export function createPlayback({
  services,
  settings,
  voices,
}: PlaybackDependencies): Playback {
  const store = createStore<PlaybackState>(() => ({
    isPlaying: false,
    activeSourceIds: [],
    canPreview: true,
  }))
  const transcript = createTranscript()
  const events = createEmitter<PlaybackEvent>()
  const acceptTap = createTapGuard()
  const queue = createPlaybackQueue({
    onItemsChange: (items) =>
      store.setState({
        isPlaying: items.length > 0,
        activeSourceIds: items.flatMap(({ sourceId }) => sourceId ?? []),
      }),
    onStepEnd: () => events.emit({ type: 'stepEnded' }),
  })
  let delivery: AudioDelivery = 'local'
  const stepContext: StepContext = {
    services,
    settings,
    getDelivery: () => delivery,
    resolveVoiceId: voices.resolveVoiceId,
  }

  const stopAllItems = (): void => queue.stopItems(() => true)
  const stopPreview = (): void => queue.stopItems(({ isPreview }) => isPreview)

  function enqueueLine(content: LineContent, sourceId?: string): void {
    if (content.kind !== 'recording' && !/\S/.test(content.text)) return
    if (sourceId !== undefined && !acceptTap(sourceId)) return

    events.emit({ type: 'lineRequested' })
    stopPreview()
    const line = transcript.addLine(content)
    queue.enqueueItem({
      sourceId,
      isPreview: false,
      steps: createSteps(content, stepContext),
      onStart: (voiceId) => {
        transcript.setLineProgress(line.id, { status: 'speaking' })
        events.emit({ type: 'lineStarted', line, voiceId })
      },
      onWord: (range) => transcript.setSpokenWord({ lineId: line.id, range }),
      onEnd: (outcome) => {
        transcript.setLineProgress(line.id, outcome)
        events.emit({ type: 'itemEnded', outcome })
      },
    })
    events.emit({ type: 'lineQueued', line })
  }

  function enqueuePreview(
    content: LineContent,
    sourceId: string,
    context: StepContext
  ): void {
    if (!store.getState().canPreview) return

    stopPreview()
    queue.enqueueItem({
      sourceId,
      isPreview: true,
      steps: createSteps(content, context),
      onEnd: (outcome) => events.emit({ type: 'itemEnded', outcome }),
    })
  }

  return {
    store,
    transcript,
    enqueueLine,
    previewContent: (content, sourceId) =>
      enqueuePreview(content, sourceId, stepContext),
    previewVoice: (voiceId, text, sourceId) =>
      enqueuePreview({ kind: 'typed', text }, sourceId, {
        ...stepContext,
        resolveVoiceId: () => voiceId,
      }),
    stopPreview,
    stopPlayback: () => {
      stopAllItems()
      events.emit({ type: 'stopRequested' })
    },
    setCallOutput: (output) => {
      if (output.isInCall) stopPreview()
      delivery = output.delivery
      store.setState({ canPreview: !output.isInCall })
    },
    subscribeToEvents: events.subscribe,
    start: () =>
      combineSubscriptions(
        services.callAudio.subscribeToInterruptions(stopAllItems),
        stopAllItems
      ),
  }
}
