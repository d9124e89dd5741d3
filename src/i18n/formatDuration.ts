const SECONDS_PER_MINUTE = 60
const SECONDS_PER_HOUR = 3600

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0')
}

/** Rounds down to whole seconds. From one hour, the result is `h:mm:ss`. */
export function formatDuration(
  durationSec: number,
  pattern: 'm:ss' | 'mm:ss' = 'm:ss'
): string {
  const totalSeconds = Math.max(0, Math.floor(durationSec))
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR)
  const minutes = Math.floor(
    (totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE
  )
  const paddedSeconds = padToTwoDigits(totalSeconds % SECONDS_PER_MINUTE)

  if (hours > 0) {
    return `${hours}:${padToTwoDigits(minutes)}:${paddedSeconds}`
  }
  return `${pattern === 'mm:ss' ? padToTwoDigits(minutes) : minutes}:${paddedSeconds}`
}
