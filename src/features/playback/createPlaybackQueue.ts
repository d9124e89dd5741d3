import type { TextRange } from '@/utils/TextRange'
import type { LineOutcome } from './Line'
import { runStep, type CancelStep, type PlaybackStep } from './runStep'

interface QueueItem {
  /** Identifies the control that requested the item. */
  sourceId?: string
  isPreview: boolean
  steps: Iterator<PlaybackStep, void>
  /** Called once, when the item becomes audible. */
  onStart?: (voiceId: string | null) => void
  onWord?: (range: TextRange) => void
  onEnd: (outcome: LineOutcome) => void
}

interface QueueListener {
  onItemsChange: (items: readonly QueueItem[]) => void
  onStepEnd: () => void
}

interface PlaybackQueue {
  enqueueItem: (item: QueueItem) => void
  /** Ends the matching items as `stopped`. The others continue. */
  stopItems: (predicate: (item: QueueItem) => boolean) => void
}

/** Plays items first in, first out, one step at a time. */
export function createPlaybackQueue(listener: QueueListener): PlaybackQueue {
  const startedItems = new WeakSet<QueueItem>()
  let items: readonly QueueItem[] = []
  let cancelActiveStep: CancelStep | null = null

  function setItems(nextItems: readonly QueueItem[]): void {
    items = nextItems
    listener.onItemsChange(items)
  }

  function endItem(item: QueueItem, outcome: LineOutcome): void {
    setItems(items.filter((queuedItem) => queuedItem !== item))
    item.onEnd(outcome)
  }

  function playStep(item: QueueItem, step: PlaybackStep): CancelStep {
    function reportStart(): void {
      if (startedItems.has(item)) return
      startedItems.add(item)
      item.onStart?.(step.voiceId)
    }

    return runStep(step, {
      onStart: reportStart,
      onWord: (range) => item.onWord?.(range),
      onEnd: (failure) => {
        cancelActiveStep = null
        if (failure) endItem(item, { status: 'failed', failure })
        // An engine may finish a short utterance without reporting its start.
        else reportStart()
        playNextStep()
        listener.onStepEnd()
      },
    })
  }

  function playNextStep(): void {
    while (!cancelActiveStep && items[0]) {
      const item = items[0]
      const nextStep = item.steps.next()
      if (nextStep.done) endItem(item, { status: 'spoken' })
      else cancelActiveStep = playStep(item, nextStep.value)
    }
  }

  return {
    enqueueItem: (item) => {
      setItems([...items, item])
      playNextStep()
    },
    stopItems: (predicate) => {
      const [activeItem] = items
      const stoppedItems = items.filter(predicate)
      if (stoppedItems.length === 0) return

      // The queue is cleared before the engine stops, so that nothing follows.
      setItems(items.filter((item) => !predicate(item)))
      if (stoppedItems[0] === activeItem) {
        cancelActiveStep?.()
        cancelActiveStep = null
      }
      for (const item of stoppedItems) item.onEnd({ status: 'stopped' })
      playNextStep()
    },
  }
}
