import type { LineContent } from '@/features/playback/Line'
import { useRuntime } from '@/runtime/RuntimeContext'

/** Like `playback.enqueueLine`, with the haptic feedback of Send. */
export function useSpeakLine(): (
  content: LineContent,
  sourceId: string
) => void {
  const { playback, services } = useRuntime()
  return (content, sourceId) => {
    playback.enqueueLine(content, sourceId)
    services.haptics.triggerFeedback('send')
  }
}
