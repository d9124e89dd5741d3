import { createStore, type StoreApi } from 'zustand/vanilla'
import type { RecorderProgress } from '@/services/microphone-recorder/MicrophoneRecorder'

export const METER_BAR_COUNT = 40

export interface MeterState {
  durationSec: number
  /** At most `METER_BAR_COUNT` values from 0 to 1, oldest first. */
  levels: readonly number[]
}

/** A store of its own, because it changes ten times a second. */
interface RecorderMeter {
  store: StoreApi<MeterState>
  resetMeter: () => void
  /** Shows the most recent levels. */
  addProgress: (progress: RecorderProgress) => void
  /** Shows the whole clip. */
  showOverview: () => void
}

function downsampleLevels(levels: readonly number[]): number[] {
  const barCount = Math.min(METER_BAR_COUNT, levels.length)
  const getOffset = (barIndex: number): number =>
    Math.floor((barIndex * levels.length) / barCount)
  return Array.from({ length: barCount }, (_, barIndex) => {
    const bucket = levels.slice(getOffset(barIndex), getOffset(barIndex + 1))
    return bucket.reduce((sum, level) => sum + level) / bucket.length
  })
}

export function createRecorderMeter(): RecorderMeter {
  const store = createStore<MeterState>(() => ({
    durationSec: 0,
    levels: [],
  }))
  let allLevels: number[] = []

  return {
    store,
    resetMeter: () => {
      allLevels = []
      store.setState({ durationSec: 0, levels: [] })
    },
    addProgress: ({ durationSec, level }) => {
      allLevels.push(level)
      store.setState({ durationSec, levels: allLevels.slice(-METER_BAR_COUNT) })
    },
    showOverview: () => store.setState({ levels: downsampleLevels(allLevels) }),
  }
}
