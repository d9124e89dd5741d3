import { useEffect, useState } from 'react'

const TICK_INTERVAL_MS = 1000

export function useElapsedSeconds(startedAt: string): number {
  const startTimeMs = Date.parse(startedAt)
  const [nowMs, setNowMs] = useState(Date.now)

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])

  return (nowMs - startTimeMs) / TICK_INTERVAL_MS
}
