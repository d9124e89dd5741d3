const METER_RANGE_DB = 60

/** Maps the RMS level from -60..0 dBFS to 0..1. */
export function computeInputLevel(samples: Float32Array): number {
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample ** 2, 0)
  if (sumOfSquares === 0) return 0
  const decibels = 10 * Math.log10(sumOfSquares / samples.length)
  return Math.max(0, Math.min(1, 1 + decibels / METER_RANGE_DB))
}
