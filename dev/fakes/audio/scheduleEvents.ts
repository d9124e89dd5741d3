export type CancelOutput = () => void

interface ScheduledEvent {
  delayMs: number
  emit: () => void
}

export function scheduleEvents(events: ScheduledEvent[]): CancelOutput {
  const timers = events.map(({ emit, delayMs }) => setTimeout(emit, delayMs))
  return () => {
    for (const timer of timers) clearTimeout(timer)
  }
}
